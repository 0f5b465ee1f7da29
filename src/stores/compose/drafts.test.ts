import { buildSession } from '../../../test/builders/account';
import { createComposePhone, getDraft } from '../../../test/createComposePhone';
import { createDeferred } from '../../../test/createDeferred';
import type { Phone } from '../../../test/createPhone';
import type { PositionResult } from '../../platform/Location';

const schoolLane = { lat: 49.6184, lng: 10.4172 };

function listDraftFiles(phone: Phone): Promise<unknown[]> {
  return phone.adapters.files.list('drafts');
}

it('keeps the text, file, pin and idempotency key over a restart', async () => {
  const { phone, user, container } = await createComposePhone();
  const pin = { position: schoolLane, source: 'manual' } as const;
  container.compose.drafts.getState().updateDraft(user.id, { pin });
  const expected = getDraft(container);

  const actual = getDraft(await phone.launch());

  expect(actual).toEqual(expected);
});

it('keeps the category of a draft with content when Compose opens from another one', async () => {
  const { container } = await createComposePhone();

  container.compose.openDraft('jobs');

  expect(getDraft(container)).toMatchObject({ category: 'defect', text: 'Deep pothole' });
});

it('forgets the category of a draft without content', async () => {
  const { container } = await createComposePhone();
  await container.compose.discardDraft();
  container.compose.openDraft('jobs');

  container.compose.openDraft(undefined);

  expect(getDraft(container)).toHaveProperty('category', undefined);
});

it('removes a discarded draft and its file', async () => {
  const { phone, container } = await createComposePhone();

  await container.compose.discardDraft();

  expect(await listDraftFiles(phone)).toEqual([]);
  expect(getDraft(await phone.launch())).toBeUndefined();
});

it('removes a file that no draft uses on launch', async () => {
  const { phone } = await createComposePhone();
  const expected = await listDraftFiles(phone);
  phone.adapters.files.storedSizes.set('drafts/orphan.mp4', 1000);

  await phone.launch();

  expect(await listDraftFiles(phone)).toEqual(expected);
});

it('keeps the text of a draft whose file is missing', async () => {
  const { phone } = await createComposePhone();
  phone.adapters.files.storedSizes.clear();

  const actual = getDraft(await phone.launch());

  expect(actual).toMatchObject({ text: 'Deep pothole', media: undefined });
});

describe('after the session has ended', () => {
  it('returns the draft to its author', async () => {
    const { user, container } = await createComposePhone();
    const expected = getDraft(container);
    await container.session.getState().endSession();

    await container.session.getState().setSession(buildSession({ user }));

    expect(getDraft(container)).toEqual(expected);
  });

  it('gives another account an empty draft', async () => {
    const { container } = await createComposePhone();
    await container.session.getState().endSession();
    await container.session.getState().setSession(buildSession());

    container.compose.openDraft(undefined);

    expect(getDraft(container)?.text).toBe('');
  });

  it('removes the draft and its file if the resident has signed out', async () => {
    const { phone, container } = await createComposePhone();

    await container.account.signOut();

    expect(container.compose.drafts.getState().drafts).toEqual({});
    expect(await listDraftFiles(phone)).toEqual([]);
  });
});

describe('locatePin', () => {
  it('leaves the pin unplaced for a position outside the map', async () => {
    const { phone, user, container } = await createComposePhone();
    const position = { lat: 52.52, lng: 13.4 };
    phone.adapters.location.getCurrentPosition.mockResolvedValue({ status: 'located', position });

    const actual = await container.compose.drafts.getState().locatePin(user.id);

    expect(actual).toBe('outsideMap');
    expect(getDraft(container)?.pin).toBeUndefined();
  });

  it('ignores a position that arrives after "No location" was chosen', async () => {
    const { phone, user, container } = await createComposePhone();
    const { locatePin, updateDraft } = container.compose.drafts.getState();
    const fix = createDeferred<PositionResult>();
    phone.adapters.location.getCurrentPosition.mockReturnValue(fix.promise);

    const locating = locatePin(user.id);
    updateDraft(user.id, { pin: null });
    fix.resolve({ status: 'located', position: schoolLane });
    await locating;

    expect(getDraft(container)?.pin).toBeNull();
  });
});
