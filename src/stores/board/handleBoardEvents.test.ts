import { waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../test/builders/buildPage';
import { buildPost, buildReport, buildReportPost } from '../../../test/builders/post';
import { createDeferred } from '../../../test/createDeferred';
import { createPhone } from '../../../test/createPhone';
import { launchWithPosts } from '../../../test/serveBoard';
import { openReportsQuery, ownPostsQuery, type PostQuery } from '../../domain/postQuery';
import type { Board } from './createBoard';

function getIds({ posts }: Board, query: PostQuery = { source: 'feed' }): string[] {
  return posts.getState().getList(query).ids;
}

it('adds a new post to "All" and to its own topic only', async () => {
  const phone = createPhone();
  const { board } = await launchWithPosts(phone, []);
  await board.syncTopics();
  const post = buildPost({ category: 'jobs' });

  phone.sockets.emit('post:new', post);

  await waitFor(() => expect(getIds(board)).toEqual([post.id]));
  expect(getIds(board, { source: 'feed', category: 'jobs' })).toEqual([post.id]);
  expect(getIds(board, { source: 'feed', category: 'help' })).toEqual([]);
});

it('keeps a new post that overtakes the page being loaded', async () => {
  const phone = createPhone();
  const { board } = await launchWithPosts(phone, []);
  const page = createDeferred();
  const post = buildPost();
  phone.server.on('GET /posts', () => page.promise);
  const refresh = board.refreshList({ source: 'feed' });

  phone.sockets.emit('post:new', post);
  await waitFor(() => expect(getIds(board)).toEqual([post.id]));
  page.resolve(buildPage([]));
  await refresh;

  expect(getIds(board)).toEqual([post.id]);
});

it('puts a restored post back in the order of creation', async () => {
  const phone = createPhone();
  const newer = buildPost({ createdAt: '2027-01-10T12:00:00Z' });
  const restored = buildPost({ createdAt: '2027-01-09T12:00:00Z' });
  const older = buildPost({ createdAt: '2027-01-08T12:00:00Z' });
  const { board } = await launchWithPosts(phone, [newer, older]);

  phone.sockets.emit('post:update', restored);

  await waitFor(() => expect(getIds(board)).toEqual([newer.id, restored.id, older.id]));
});

it("keeps the resident's heart when a post is updated", async () => {
  const phone = createPhone();
  const post = buildPost({ hearted: true });
  const { board } = await launchWithPosts(phone, [post]);

  phone.sockets.emit('post:update', { ...post, text: 'Edited', hearted: false });

  await waitFor(() =>
    expect(board.posts.getState().items[post.id]).toMatchObject({ text: 'Edited', hearted: true }),
  );
});

it('removes a deleted post', async () => {
  const phone = createPhone();
  const post = buildPost();
  const { board } = await launchWithPosts(phone, [post]);

  phone.sockets.emit('post:delete', { postId: post.id });

  await waitFor(() => expect(getIds(board)).toEqual([]));
});

it('keeps a hidden post among the own posts of its author', async () => {
  const phone = createPhone();
  const post = buildPost({ authorId: phone.storeSession().id });
  phone.server.on('GET /me/posts', { ...buildPage([post]), totalCount: 1 });
  const { board } = await launchWithPosts(phone, [post]);
  await board.refreshList(ownPostsQuery);
  phone.server.on(`GET /posts/${post.id}`, { ...post, visibility: 'hidden' });

  phone.sockets.emit('post:delete', { postId: post.id });

  await waitFor(() => expect(getIds(board)).toEqual([]));
  expect(getIds(board, ownPostsQuery)).toEqual([post.id]);
});

it('takes a report that is done out of the open reports', async () => {
  const phone = createPhone();
  const post = buildReportPost();
  const { board } = await launchWithPosts(phone, [post]);
  await board.refreshList(openReportsQuery);

  phone.sockets.emit('report:status', { postId: post.id, report: buildReport({ status: 'done' }) });

  await waitFor(() => expect(getIds(board, openReportsQuery)).toEqual([]));
  expect(getIds(board)).toEqual([post.id]);
});
