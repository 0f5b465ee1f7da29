import { buildSession } from '../../../test/builders/account';
import { buildId } from '../../../test/builders/buildId';
import { buildPage } from '../../../test/builders/buildPage';
import { buildNewsItem } from '../../../test/builders/news';
import { buildNewsForm } from '../../../test/builders/newsForm';
import { buildPostMedia } from '../../../test/builders/post';
import { createPhone } from '../../../test/createPhone';
import { buildErrorReply } from '../../../test/servers/createHttpServer';
import type { Container } from '../../container';
import type { NewsForm } from '../../domain/newsForm/NewsForm';
import type { NewsItem } from '../../services/api/generated';
import { NEW_ITEM_KEY, type NewsDraft } from './createNewsDraftStore';

const { title, body } = buildNewsForm();
const pickedFile = {
  uri: 'file:///a.jpg',
  fileName: 'a.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 9,
};

async function launchAsEditor() {
  const phone = createPhone();
  const user = phone.storeSession({ role: 'editor' });
  return { phone, user, app: await phone.launch() };
}

function buildDraft(form: Partial<NewsForm> = {}, base?: NewsItem): NewsDraft {
  return { form: buildNewsForm(form), base, idempotencyKey: buildId() };
}

async function putDraftWithImage({ manage }: Container): Promise<NewsDraft> {
  const { importFile, putDraft } = manage.news.drafts.getState();
  const file = await importFile(pickedFile, 'jpg');
  const draft = buildDraft({ images: [{ ...file, width: 4, height: 3, description: '' }] });
  putDraft(NEW_ITEM_KEY, draft);
  return draft;
}

function getDrafts({ manage }: Container): Record<string, NewsDraft> {
  return manage.news.drafts.getState().drafts;
}

describe('unsaved work', () => {
  it('survives a restart', async () => {
    const { phone, app } = await launchAsEditor();
    const expected = await putDraftWithImage(app);

    const restartedApp = await phone.launch();

    expect(getDrafts(restartedApp)[NEW_ITEM_KEY]).toEqual(expected);
  });

  it('survives an expired session', async () => {
    const { app, user } = await launchAsEditor();
    const expected = await putDraftWithImage(app);

    await app.session.getState().endSession();
    await app.session.getState().setSession(buildSession({ user }));

    expect(getDrafts(app)[NEW_ITEM_KEY]).toEqual(expected);
  });

  it('is cleared when another account signs in', async () => {
    const { app } = await launchAsEditor();
    await putDraftWithImage(app);

    await app.session.getState().endSession();
    await app.session.getState().setSession(buildSession());

    expect(getDrafts(app)).toEqual({});
  });

  it('is cleared with its files by a sign-out', async () => {
    const { phone, app } = await launchAsEditor();
    await putDraftWithImage(app);

    await app.account.signOut();

    expect(getDrafts(await phone.launch())).toEqual({});
    expect(await phone.adapters.files.list('news-drafts')).toEqual([]);
  });

  it('survives a failed upload', async () => {
    const { phone, app } = await launchAsEditor();
    const expected = await putDraftWithImage(app);
    phone.server.on('POST /media', buildErrorReply(500));

    await expect(app.manage.news.saveDraft(NEW_ITEM_KEY, expected, 'draft')).rejects.toThrow();

    expect(getDrafts(app)[NEW_ITEM_KEY]).toEqual(expected);
    expect(await phone.adapters.files.list('news-drafts')).toHaveLength(1);
  });

  it('is removed once it is saved', async () => {
    const { phone, app } = await launchAsEditor();
    phone.server.on('POST /news', buildNewsItem({ title, body }));

    await app.manage.news.saveDraft(NEW_ITEM_KEY, buildDraft(), 'published');

    expect(getDrafts(app)).toEqual({});
  });
});

describe('a repeated save', () => {
  async function failTwice() {
    const { phone, app } = await launchAsEditor();
    const draft = await putDraftWithImage(app);
    phone.server.on('POST /media', buildPostMedia());
    phone.server.on('POST /news', buildErrorReply(500));
    await Promise.allSettled([app.manage.news.saveDraft(NEW_ITEM_KEY, draft, 'published')]);
    await Promise.allSettled([app.manage.news.saveDraft(NEW_ITEM_KEY, draft, 'published')]);
    return { server: phone.server, draft };
  }

  it('uploads each file once', async () => {
    const { server } = await failTwice();

    expect(server.getRequests('POST /media')).toHaveLength(1);
  });

  it('reuses the idempotency key of the draft', async () => {
    const { server, draft } = await failTwice();

    const actual = server
      .getRequests('POST /news')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(new Set(actual)).toEqual(new Set([draft.idempotencyKey]));
  });

  it('applies later edits to the item that a lost response had created', async () => {
    const { phone, app } = await launchAsEditor();
    const item = buildNewsItem({ title, body });
    const expected = { ...item, body: 'At seven.', version: 2 };
    phone.server.on('POST /news', item);
    phone.server.on(`PUT /news/${item.id}`, expected);

    const draft = buildDraft({ body: 'At seven.' });
    const actual = await app.manage.news.saveDraft(NEW_ITEM_KEY, draft, 'published');

    expect(actual).toEqual({ outcome: 'saved', item: expected });
  });
});

describe('a version conflict', () => {
  async function saveAgainst(storedBody: string) {
    const { phone, app } = await launchAsEditor();
    const base = buildNewsItem({ title, body });
    const storedItem = { ...base, body: storedBody, version: 2 };
    phone.server.on(`PUT /news/${base.id}`, buildErrorReply(409, 'version_conflict'));
    phone.server.on(`GET /manage/news/${base.id}`, storedItem);
    const draft = buildDraft({ body: 'In the gym.' }, base);
    const result = await app.manage.news.saveDraft(base.id, draft, 'published');
    return { app, draft, result, storedItem };
  }

  it('returns the version of the colleague and keeps the draft', async () => {
    const { app, draft, result, storedItem } = await saveAgainst('At seven.');

    expect(result).toEqual({ outcome: 'changed', item: storedItem });
    expect(getDrafts(app)[storedItem.id]).toEqual(draft);
  });

  it('counts as saved when the stored version is the same', async () => {
    const { result } = await saveAgainst('In the gym.');

    expect(result.outcome).toBe('saved');
  });

  it('keeps the draft of an item that a colleague deleted', async () => {
    const { app } = await launchAsEditor();
    const base = buildNewsItem();
    const draft = buildDraft({}, base);

    const actual = await app.manage.news.saveDraft(base.id, draft, 'published');

    expect(actual).toEqual({ outcome: 'deleted' });
    expect(getDrafts(app)[base.id]).toEqual(draft);
  });
});

describe('the list of managed news', () => {
  async function loadList() {
    const launch = await launchAsEditor();
    const item = buildNewsItem({ status: 'draft', title: 'Confidential' });
    launch.phone.server.on('GET /manage/news', buildPage([item]));
    await launch.app.manage.news.list.getState().refresh('draft');
    expect(launch.app.manage.news.list.getState().items).toHaveProperty([item.id]);
    return launch;
  }

  it('is never written to storage', async () => {
    const { phone, app } = await loadList();

    await app.persistence.flush();

    const { storage } = phone.adapters;
    const actual = await storage.getMany(await storage.getAllKeys());
    expect(JSON.stringify(actual)).not.toContain('Confidential');
  });

  it('is cleared when the role is revoked', async () => {
    const { phone, app, user } = await loadList();
    phone.server.on('GET /manage/summary', buildErrorReply(403, 'forbidden'));
    phone.server.on('GET /me', { ...user, role: 'resident' });

    await app.manage.summary.getState().refresh();

    expect(app.manage.news.list.getState().items).toEqual({});
  });
});
