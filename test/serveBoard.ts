import { waitFor } from '@testing-library/react-native';

import type { Container } from '../src/container';
import type { Post } from '../src/services/api/generated';
import { buildPage } from './builders/buildPage';
import type { Phone } from './createPhone';

/** Serves `posts` by id, and in the feed of their category. */
export function serveBoard({ server }: Phone, posts: Post[]): void {
  server.on('GET /posts', ({ query: { category } }) =>
    buildPage(posts.filter(post => !category || post.category === category)),
  );
  server.on('GET /reports/open', buildPage(posts.filter(post => post.report)));
  posts.forEach(post => server.on(`GET /posts/${post.id}`, post));
}

/** Launches without screens, with `posts` loaded into "All" and the socket connected. */
export async function launchWithPosts(phone: Phone, posts: Post[]): Promise<Container> {
  serveBoard(phone, posts);
  const container = await phone.launch();
  await waitFor(() => expect(phone.sockets.receivedEvents).not.toEqual([]), { interval: 1 });
  await container.board.refreshList({ source: 'feed' });
  return container;
}
