import { buildCategory, buildEntry } from '../../../test/builders/directory';
import { createDeferred } from '../../../test/createDeferred';
import { createPhone } from '../../../test/createPhone';
import { Reply } from '../../../test/servers/createHttpServer';
import { serveDirectory } from '../../../test/servers/serveDirectory';

const categories = [buildCategory()];
const bakery = buildEntry({ name: 'Bakery Sun' });
const butcher = buildEntry({ name: 'Butcher Engel' });

async function launchSynced() {
  const phone = createPhone();
  serveDirectory(phone.server, { categories, entries: [bakery, butcher] });
  const { directory } = await phone.launch();
  await directory.refresh();
  return { phone, directory };
}

it('has the directory after an offline restart', async () => {
  const { phone } = await launchSynced();
  phone.setOnline(false);
  const { directory } = await phone.launch();
  await directory.restore();
  expect(directory.store.getState()).toMatchObject({ categories, entries: [bakery, butcher] });
});

it('launches without reading the persisted entries', async () => {
  const { phone } = await launchSynced();
  phone.server.on('GET /directory', () => createDeferred().promise);
  const { directory } = await phone.launch();
  expect(directory.store.getState()).toMatchObject({ isRestored: false, entries: [] });
});

it('removes a deleted entry from the persisted copy', async () => {
  const { phone, directory } = await launchSynced();
  serveDirectory(phone.server, { categories, entries: [butcher] });
  await directory.refresh();
  phone.setOnline(false);
  const restartedDirectory = (await phone.launch()).directory;
  await restartedDirectory.restore();
  expect(restartedDirectory.store.getState().entries).toEqual([butcher]);
});

it('keeps the reference of an unchanged directory', async () => {
  const { directory } = await launchSynced();
  const expected = directory.store.getState().entries;
  await directory.refresh();
  expect(directory.store.getState().entries).toBe(expected);
});

it('keeps the entries when a captive portal answers', async () => {
  const { phone, directory } = await launchSynced();
  phone.server.on('GET /directory', new Reply(200, '<html></html>', 'text/html'));
  await directory.refresh();
  expect(directory.store.getState()).toMatchObject({
    entries: [bakery, butcher],
    error: { kind: 'unavailable' },
  });
});
