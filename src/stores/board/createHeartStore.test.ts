import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { buildSession } from '../../../test/builders/account';
import { buildPage } from '../../../test/builders/buildPage';
import { buildPost } from '../../../test/builders/post';
import { createDeferred } from '../../../test/createDeferred';
import { createPhone, type Phone } from '../../../test/createPhone';
import { launchWithPosts } from '../../../test/serveBoard';
import { buildErrorReply } from '../../../test/servers/createHttpServer';
import type { Post } from '../../services/api/generated';

/** Serves the hearts of `posts`, and returns the ids of those that have one. */
function serveHearts(phone: Phone, posts: Post[], beforeReply: () => unknown = () => {}) {
  const heartedIds = new Set<string>();
  for (const { id } of posts) {
    for (const hearted of [true, false]) {
      phone.server.on(`${hearted ? 'PUT' : 'DELETE'} /posts/${id}/heart`, async () => {
        heartedIds[hearted ? 'add' : 'delete'](id);
        await beforeReply();
        return { postId: id, hearted, heartCount: Number(hearted) };
      });
    }
  }
  return heartedIds;
}

async function launchSignedIn() {
  const phone = createPhone();
  const post = buildPost();
  phone.storeSession();
  const container = await launchWithPosts(phone, [post]);
  return { phone, post, container, ...container.board };
}

it("takes the server's count once a heart is confirmed", async () => {
  const { phone, post, hearts, posts } = await launchSignedIn();
  phone.server.on(`PUT /posts/${post.id}/heart`, { postId: post.id, hearted: true, heartCount: 7 });

  hearts.getState().setHeart(post.id, true);
  await hearts.getState().sendQueue();

  expect(posts.getState().items[post.id]).toMatchObject({ hearted: true, heartCount: 7 });
});

it('keeps a queued heart after a restart', async () => {
  const { phone, post, hearts } = await launchSignedIn();
  const heartedIds = serveHearts(phone, [post]);
  phone.setOnline(false);
  hearts.getState().setHeart(post.id, true);

  await phone.launch();
  phone.setOnline(true);

  await waitFor(() => expect([...heartedIds]).toEqual([post.id]));
});

it('sends a queued heart once an expired session is renewed', async () => {
  const { phone, post, hearts, container } = await launchSignedIn();
  const { user, endSession, setSession } = container.session.getState();
  const heartedIds = serveHearts(phone, [post]);
  phone.setOnline(false);
  hearts.getState().setHeart(post.id, true);
  await endSession();
  phone.setOnline(true);

  await setSession(buildSession({ user }));

  await waitFor(() => expect([...heartedIds]).toEqual([post.id]));
});

it('never replays a queued heart under another account', async () => {
  const { phone, post, hearts } = await launchSignedIn();
  const heartedIds = serveHearts(phone, [post]);
  phone.setOnline(false);
  hearts.getState().setHeart(post.id, true);

  phone.storeSession();
  const { board } = await phone.launch();
  phone.setOnline(true);
  await board.hearts.getState().sendQueue();

  expect([...heartedIds]).toEqual([]);
});

it("does not show the previous account's heart when its response arrives late", async () => {
  const { phone, post, hearts, posts, container } = await launchSignedIn();
  const reply = createDeferred<void>();
  const heartedIds = serveHearts(phone, [post], () => reply.promise);
  hearts.getState().setHeart(post.id, true);
  await waitFor(() => expect(heartedIds.size).toBe(1));

  await container.session.getState().endSession();
  await container.session.getState().setSession(buildSession());
  reply.resolve();
  await hearts.getState().sendQueue();

  expect(posts.getState().items[post.id]?.hearted).toBe(false);
});

it('keeps a heart queued while the server fails', async () => {
  const { phone, post, hearts } = await launchSignedIn();
  phone.server.on(`PUT /posts/${post.id}/heart`, buildErrorReply(500));

  hearts.getState().setHeart(post.id, true);
  await hearts.getState().sendQueue();

  expect(hearts.getState().pending).toEqual({ [post.id]: true });
});

it("drops a refused heart and shows the server's message", async () => {
  const { phone, post, hearts, container } = await launchSignedIn();
  const expected = 'This report was withdrawn.';
  phone.server.on(`PUT /posts/${post.id}/heart`, buildErrorReply(422, 'post_withdrawn', expected));

  hearts.getState().setHeart(post.id, true);
  await hearts.getState().sendQueue();

  expect(hearts.getState().pending).toEqual({});
  expect(container.toasts.getState().toast?.message).toBe(expected);
});

it('keeps a confirmed heart when an older page arrives after it', async () => {
  const { phone, post, hearts, posts, refreshList } = await launchSignedIn();
  const page = createDeferred();
  serveHearts(phone, [post]);
  phone.server.on('GET /posts', () => page.promise);
  const refresh = refreshList({ source: 'feed' });

  hearts.getState().setHeart(post.id, true);
  await hearts.getState().sendQueue();
  page.resolve(buildPage([post]));
  await refresh;

  expect(posts.getState().items[post.id]).toMatchObject({ hearted: true, heartCount: 1 });
});

it('ends with the last tap on each post, however taps, replies and outages interleave', async () => {
  const allPosts = [buildPost(), buildPost()];
  const step = fc.oneof(
    fc.record({ post: fc.constantFrom(...allPosts), hearted: fc.boolean() }),
    fc.constantFrom('reply' as const, 'lostReply' as const, 'offline' as const, 'online' as const),
  );

  const property = fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async steps => {
    const phone = createPhone();
    phone.storeSession();
    const container = await launchWithPosts(phone, allPosts);
    const { hearts, posts } = container.board;
    const heldReplies: ReturnType<typeof createDeferred<'reply' | 'lostReply'>>[] = [];
    let isSettling = false;
    const heartedIds = serveHearts(phone, allPosts, async () => {
      const reply = createDeferred<'reply' | 'lostReply'>();
      heldReplies.push(reply);
      if (!isSettling && (await reply.promise) === 'lostReply') {
        throw new Error('The connection was reset');
      }
    });
    const lastTaps = new Map<string, boolean>();

    for (const action of steps) {
      if (action === 'offline' || action === 'online') {
        phone.setOnline(action === 'online');
      } else if (typeof action === 'string') {
        heldReplies.shift()?.resolve(action);
      } else {
        hearts.getState().setHeart(action.post.id, action.hearted);
        lastTaps.set(action.post.id, action.hearted);
      }
      await new Promise(resolve => setImmediate(() => resolve(undefined)));
    }
    isSettling = true;
    heldReplies.forEach(reply => reply.resolve('reply'));
    phone.setOnline(true);
    await hearts.getState().sendQueue();
    container.stop();

    const expected = allPosts.map(({ id }) => lastTaps.get(id) ?? false);
    expect(allPosts.map(({ id }) => heartedIds.has(id))).toEqual(expected);
    expect(allPosts.map(({ id }) => posts.getState().items[id]?.hearted)).toEqual(expected);
    expect(hearts.getState().pending).toEqual({});
  });

  await fc.assert(property, { seed: 20270111, numRuns: 100 });
}, 60_000);
