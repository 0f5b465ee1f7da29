import { waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../test/builders/buildPage';
import { buildPost } from '../../../test/builders/post';
import { createPhone, type Phone } from '../../../test/createPhone';
import { launchWithPosts, serveBoard } from '../../../test/serveBoard';
import { openReportsQuery, ownPostsQuery } from '../../domain/postQuery';
import { getCacheLimit, listPosts } from './postLists';

const feedQuery = { source: 'feed' } as const;

function getStoredPostIds({ adapters }: Phone): string[] {
  const keys = [...adapters.storage.values.keys()];
  return keys.filter(key => key.startsWith('posts/')).map(key => key.replace('posts/', ''));
}

async function restartOffline(phone: Phone) {
  phone.setOnline(false);
  return (await phone.launch()).board.posts.getState();
}

it('has the feed after a restart without a connection', async () => {
  const phone = createPhone();
  const expected = [buildPost(), buildPost()];
  await launchWithPosts(phone, expected);

  const actual = listPosts(await restartOffline(phone), feedQuery);

  expect(actual).toEqual(expected);
});

it.each([
  ['the feed', feedQuery],
  ['the open reports', openReportsQuery],
])('stores %s before the Board has been opened', async (_, query) => {
  const phone = createPhone();
  const expected = [buildPost({ category: 'defect' })];
  phone.server.on('GET /posts', buildPage(expected));
  phone.server.on('GET /reports/open', buildPage(expected));
  const { board } = await phone.launch();
  await waitFor(() => expect(board.posts.getState().getList(query).syncedAt).toBeDefined());

  const actual = listPosts(await restartOffline(phone), query);

  expect(actual).toEqual(expected);
});

it('stores only the start of a feed of 2,000 posts', async () => {
  const phone = createPhone();
  const { persistence } = await launchWithPosts(
    phone,
    Array.from({ length: 2000 }, () => buildPost()),
  );

  await persistence.flush();

  expect(getStoredPostIds(phone)).toHaveLength(getCacheLimit(feedQuery));
});

it('writes one key for a heart event', async () => {
  const phone = createPhone();
  const post = buildPost();
  const { persistence } = await launchWithPosts(phone, [buildPost(), post, buildPost()]);
  await persistence.flush();
  const { setMany } = phone.adapters.storage;
  setMany.mockClear();

  phone.sockets.emit('heart:count', { postId: post.id, count: 5 });

  await waitFor(() => expect(setMany).toHaveBeenCalled());
  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
    `posts/${post.id}`,
  ]);
});

it('forgets a post that the server no longer lists', async () => {
  const phone = createPhone();
  const remaining = buildPost();
  const { board, persistence } = await launchWithPosts(phone, [buildPost(), remaining]);

  serveBoard(phone, [remaining]);
  await board.refreshList(feedQuery);
  await persistence.flush();

  expect(getStoredPostIds(phone)).toEqual([remaining.id]);
});

it('drops an unreadable post and keeps the others', async () => {
  const phone = createPhone();
  const [unreadable, readable] = [buildPost(), buildPost()];
  await (await launchWithPosts(phone, [unreadable, readable])).persistence.flush();
  phone.adapters.storage.values.set(`posts/${unreadable.id}`, '{"version":1,"value":');

  const actual = (await restartOffline(phone)).getList(feedQuery).ids;

  expect(actual).toEqual([readable.id]);
});

it('forgets hearts and hidden posts on signing out', async () => {
  const phone = createPhone();
  const hiddenPost = buildPost({ authorId: phone.storeSession().id, visibility: 'hidden' });
  const heartedPost = buildPost({ hearted: true });
  phone.server.on('GET /me/posts', { ...buildPage([hiddenPost]), totalCount: 1 });
  const { board, account } = await launchWithPosts(phone, [heartedPost]);
  await board.refreshList(ownPostsQuery);

  await account.signOut();

  const actual = Object.values((await restartOffline(phone)).items);
  expect(actual).toEqual([{ ...heartedPost, hearted: false }]);
});
