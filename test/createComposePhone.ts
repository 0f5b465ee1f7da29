import type { Container } from '../src/container';
import { isComplete, type Draft } from '../src/domain/draft';
import type { PostInput } from '../src/services/api/generated';
import { buildPickedImage } from './builders/draft';
import { buildPost, buildPostMedia } from './builders/post';
import { createPhone } from './createPhone';
import type { ReceivedRequest } from './servers/createHttpServer';

/** The post that a server creates from a `POST /posts` request. */
export function buildCreatedPost({ body }: ReceivedRequest) {
  const { mediaId, ...input } = body as PostInput;
  return buildPost({ ...input, media: buildPostMedia({ id: mediaId }) });
}

export function getDraft({ compose, session }: Container): Draft | undefined {
  return compose.drafts.getState().drafts[session.getState().user?.id ?? ''];
}

export function submitDraft(container: Container): Promise<void> {
  const draft = getDraft(container);
  if (!draft || !isComplete(draft)) {
    throw new Error('The signed-in user has no complete draft');
  }
  return container.compose.submissions.getState().submit(draft);
}

/** A running app with a signed-in user, a complete draft and a server that accepts it. */
export async function createComposePhone() {
  const phone = createPhone();
  const user = phone.storeSession();
  phone.server.on('POST /media', () => buildPostMedia());
  phone.server.on('POST /posts', buildCreatedPost);

  const container = await phone.launch();
  container.compose.openDraft('defect');
  container.compose.drafts.getState().updateDraft(user.id, { text: 'Deep pothole' });
  await container.compose.drafts.getState().attachMedia(user.id, buildPickedImage());
  return { phone, user, container };
}
