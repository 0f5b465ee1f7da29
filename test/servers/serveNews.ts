import type { NewsItem } from '../../src/services/api/generated';
import { buildPage } from '../builders/buildPage';
import type { HttpServer } from './createHttpServer';

const PAGE_SIZE = 20;
const MANIFEST_SIZE = 50;

/** Serves `items` in the given order, whatever the search or village. */
export function serveNews(server: HttpServer, items: NewsItem[]): void {
  const pickItems = (ids: string) => items.filter(item => ids.includes(item.id));

  server.on('GET /news', ({ query: { ids, cursor } }) => {
    const start = Number(cursor ?? 0);
    const end = start + PAGE_SIZE;
    return ids
      ? buildPage(pickItems(ids))
      : buildPage(items.slice(start, end), end < items.length ? String(end) : null);
  });
  server.on('GET /news/manifest', ({ query: { ids } }) => {
    const listedItems = ids ? pickItems(ids) : items.slice(0, MANIFEST_SIZE);
    return buildPage(listedItems.map(({ id, version }) => ({ id, version })));
  });
  items.forEach(item => server.on(`GET /news/${item.id}`, item));
}
