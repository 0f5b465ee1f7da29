import {
  buildAttachment,
  buildNewsImage,
  buildNewsItem,
  buildNewsItems,
} from '../../../test/builders/news';
import { createPhone } from '../../../test/createPhone';
import { buildErrorReply } from '../../../test/servers/createHttpServer';
import { serveNews } from '../../../test/servers/serveNews';
import type { NewsItem } from '../../services/api/generated';

const MB = 1000 * 1000;

/** A background run resolves only once items and files are in sync. */
async function setUpSynced(
  items: NewsItem[],
  prepare?: (phone: ReturnType<typeof createPhone>) => void,
) {
  const phone = createPhone();
  prepare?.(phone);
  const container = phone.buildContainer();

  async function sync(currentItems: NewsItem[]) {
    serveNews(phone.server, currentItems);
    await container.runBackgroundSync();
  }

  async function listTitlesAfterOfflineRestart() {
    phone.setOnline(false);
    const { items: cachedItems } = (await phone.launch()).news.store.getState();
    return Object.values(cachedItems).map(item => item.title);
  }

  await sync(items);
  const isStored = (file: { url: string }) =>
    container.news.files.getState().findName(file.url) !== undefined;
  return { phone, news: container.news, sync, isStored, listTitlesAfterOfflineRestart };
}

describe('items', () => {
  it('keeps the newest 50 across a restart', async () => {
    const items = buildNewsItems(70);
    const { listTitlesAfterOfflineRestart } = await setUpSynced(items);
    const expected = items.slice(0, 50).map(item => item.title);
    expect((await listTitlesAfterOfflineRestart()).sort()).toEqual(expected.sort());
  });

  it('keeps the first page when the rest of the first sync fails', async () => {
    const phone = createPhone();
    serveNews(phone.server, buildNewsItems(70));
    phone.server.on('GET /news/manifest', buildErrorReply(500));
    await phone.buildContainer().runBackgroundSync();
    phone.setOnline(false);
    expect(Object.keys((await phone.launch()).news.store.getState().items)).toHaveLength(20);
  });

  it('keeps a saved item after 50 newer ones', async () => {
    const savedItem = buildNewsItem({ title: 'Saved' });
    const { news, sync, listTitlesAfterOfflineRestart } = await setUpSynced([savedItem]);
    news.toggleSaved(savedItem.id);
    await sync([...buildNewsItems(60), savedItem]);
    expect(await listTitlesAfterOfflineRestart()).toContain('Saved');
  });

  it('applies an edit beyond the first page', async () => {
    const item = buildNewsItem({ title: 'Original' });
    const newerItems = buildNewsItems(30);
    const { sync, listTitlesAfterOfflineRestart } = await setUpSynced([...newerItems, item]);
    await sync([...newerItems, { ...item, title: 'Corrected', version: 2 }]);
    expect(await listTitlesAfterOfflineRestart()).toContain('Corrected');
  });

  it('removes a deleted item, saved or not', async () => {
    const item = buildNewsItem();
    const { news, sync, listTitlesAfterOfflineRestart } = await setUpSynced([item]);
    news.toggleSaved(item.id);
    await sync([]);
    expect(await listTitlesAfterOfflineRestart()).toEqual([]);
  });

  it('writes only the edited item', async () => {
    const item = buildNewsItem();
    const otherItems = buildNewsItems(30);
    const { phone, sync } = await setUpSynced([item, ...otherItems]);
    phone.adapters.storage.setMany.mockClear();
    await sync([{ ...item, version: 2 }, ...otherItems]);
    const keys = phone.adapters.storage.setMany.mock.calls.flatMap(([entries]) =>
      Object.keys(entries),
    );
    expect(keys.filter(key => key.startsWith('news/'))).toEqual([`news/${item.id}`]);
  });
});

describe('files', () => {
  it('stores the pictures of an item that was never opened', async () => {
    const image = buildNewsImage();
    const { isStored } = await setUpSynced([buildNewsItem({ images: [image] })]);
    expect([image.url, image.thumbUrl, image.squareThumbUrl].map(url => isStored({ url }))).toEqual(
      [true, true, true],
    );
  });

  it('removes the files of a deleted item', async () => {
    const { phone, sync } = await setUpSynced([buildNewsItem({ images: [buildNewsImage()] })]);
    await sync([]);
    expect(phone.adapters.files.storedSizes.size).toBe(0);
  });

  it('fetches attachments of up to 5 MB ahead', async () => {
    const attachments = [buildAttachment({ size: 5 * MB }), buildAttachment({ size: 6 * MB })];
    const { isStored } = await setUpSynced([buildNewsItem({ attachments })]);
    expect(attachments.map(isStored)).toEqual([true, false]);
  });

  it('fetches no attachment ahead on a metered network', async () => {
    const attachment = buildAttachment();
    const { isStored } = await setUpSynced([buildNewsItem({ attachments: [attachment] })], phone =>
      phone.adapters.network.setState({ isMetered: true }),
    );
    expect(isStored(attachment)).toBe(false);
  });

  it('keeps a large attachment once it has been opened', async () => {
    const attachment = buildAttachment({ size: 15 * MB });
    const items = [buildNewsItem({ attachments: [attachment] })];
    const { news, sync, isStored } = await setUpSynced(items);
    await news.files.getState().fetchFile(attachment);
    await sync(items);
    expect(isStored(attachment)).toBe(true);
  });

  it('evicts attachments and then the oldest pictures beyond 100 MB, but not those of a saved item', async () => {
    const images = [buildNewsImage(), buildNewsImage(), buildNewsImage()];
    const attachment = buildAttachment({ size: 4 * MB });
    const items = images.map(image => buildNewsItem({ images: [image] }));
    items[0]?.attachments.push(attachment);
    const { news, sync, isStored } = await setUpSynced(items.slice(1), phone =>
      images.forEach(image => phone.adapters.files.remoteSizes.set(image.url, 49 * MB)),
    );
    news.toggleSaved(items[2]!.id);

    await sync(items);

    expect([...images, attachment].map(isStored)).toEqual([true, false, true, false]);
  });
});
