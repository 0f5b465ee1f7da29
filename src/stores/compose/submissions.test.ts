import { buildSession } from '../../../test/builders/account';
import { buildId } from '../../../test/builders/buildId';
import { buildDraft } from '../../../test/builders/draft';
import {
  buildCreatedPost,
  createComposePhone,
  getDraft,
  submitDraft,
} from '../../../test/createComposePhone';
import { createDeferred } from '../../../test/createDeferred';
import type { Phone } from '../../../test/createPhone';
import {
  buildErrorReply,
  Reply,
  type ReceivedRequest,
} from '../../../test/servers/createHttpServer';

const gatewayTimeout = new Reply(504);

/** Never answers `POST /media`. Resolves once that request has arrived. */
function stallUpload(phone: Phone): Promise<ReceivedRequest> {
  const arrival = createDeferred<ReceivedRequest>();
  phone.server.on('POST /media', (request: ReceivedRequest) => {
    arrival.resolve(request);
    return createDeferred().promise;
  });
  return arrival.promise;
}

function getPostRequests(phone: Phone): ReceivedRequest[] {
  return phone.server.getRequests('POST /posts');
}

it('shows the created post, and removes the draft and its file', async () => {
  const { phone, container } = await createComposePhone();

  await submitDraft(container);

  const posts = Object.values(container.board.posts.getState().items);
  expect(posts).toMatchObject([{ text: 'Deep pothole' }]);
  expect(getDraft(container)).toBeUndefined();
  expect(await phone.adapters.files.list('drafts')).toEqual([]);
});

it('sends one post on a double tap', async () => {
  const { phone, container } = await createComposePhone();

  await Promise.all([submitDraft(container), submitDraft(container)]);

  expect(getPostRequests(phone)).toHaveLength(1);
});

it('reports the progress of the upload', async () => {
  const { phone, container } = await createComposePhone();
  const upload = stallUpload(phone);
  const sending = submitDraft(container);

  const event = { progress: 0.4, loaded: 4, bytes: 4, lengthComputable: true };
  (await upload).config.onUploadProgress?.(event);

  expect(container.compose.submissions.getState().submission?.progress).toBe(0.4);
  container.compose.submissions.getState().cancel();
  await sending;
});

it('keeps the draft and reports no failure when the upload is cancelled', async () => {
  const { phone, container } = await createComposePhone();
  const expected = getDraft(container);
  const upload = stallUpload(phone);
  const sending = submitDraft(container);
  await upload;

  container.compose.submissions.getState().cancel();
  await sending;

  expect(getDraft(container)).toEqual(expected);
  expect(container.compose.submissions.getState()).toMatchObject({
    submission: undefined,
    failure: undefined,
  });
});

it('retries a failed upload three times, then keeps the draft and shows an error', async () => {
  const { phone, container } = await createComposePhone();
  const expected = getDraft(container);
  phone.server.on('POST /media', gatewayTimeout);

  await submitDraft(container);

  expect(phone.server.getRequests('POST /media')).toHaveLength(4);
  expect(getDraft(container)).toEqual(expected);
  expect(container.toasts.getState().toast?.kind).toBe('error');
});

describe('after an attempt without a response', () => {
  async function failFirstAttempt(): ReturnType<typeof createComposePhone> {
    const { phone, user, container } = await createComposePhone();
    phone.server.on('POST /posts', gatewayTimeout);
    await submitDraft(container);
    phone.server.on('POST /posts', buildCreatedPost);
    return { phone, user, container: await phone.launch() };
  }

  it('repeats the idempotency key', async () => {
    const { phone, container } = await failFirstAttempt();

    await submitDraft(container);

    const keys = getPostRequests(phone).map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toHaveLength(5);
    expect(new Set(keys).size).toBe(1);
  });

  it('does not upload the file again', async () => {
    const { phone, container } = await failFirstAttempt();

    await submitDraft(container);

    expect(phone.server.getRequests('POST /media')).toHaveLength(1);
  });

  it.each([
    ['the server has removed the upload', buildErrorReply(422, 'media_not_attachable')],
    ['the author has deleted the post of that attempt', buildErrorReply(404, 'not_found')],
  ])('uploads the file again if %s', async (_name, refusal) => {
    const { phone, container } = await failFirstAttempt();
    const replies = [refusal];
    phone.server.on(
      'POST /posts',
      (request: ReceivedRequest) => replies.shift() ?? buildCreatedPost(request),
    );

    await submitDraft(container);

    expect(phone.server.getRequests('POST /media')).toHaveLength(2);
    expect(container.compose.submissions.getState().submission?.stage).toBe('published');
  });

  it('keeps later changes if that attempt has created the post', async () => {
    const { phone, user, container } = await failFirstAttempt();
    const [firstPost] = getPostRequests(phone).map(buildCreatedPost);
    phone.server.on('POST /posts', () => firstPost);
    container.compose.drafts.getState().updateDraft(user.id, { text: 'Two deep potholes' });

    await submitDraft(container);

    expect(getDraft(container)?.text).toBe('Two deep potholes');
    expect(container.compose.submissions.getState().failure?.kind).toBe('earlierVersionPublished');
  });
});

it('sends nothing for the draft of another account', async () => {
  const { phone, container } = await createComposePhone();
  const { media } = buildDraft();
  const draft = buildDraft({ media: { ...media, uploadedId: buildId() } });

  await container.compose.submissions.getState().submit(draft);

  expect(getPostRequests(phone)).toEqual([]);
});

it('aborts the submission when another account signs in', async () => {
  const { phone, container } = await createComposePhone();
  const upload = stallUpload(phone);
  const sending = submitDraft(container);
  await upload;

  await container.session.getState().setSession(buildSession());
  await sending;

  expect(getPostRequests(phone)).toEqual([]);
});
