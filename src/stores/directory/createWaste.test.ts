import { buildWasteCollection } from '../../../test/builders/directory';
import { createPhone } from '../../../test/createPhone';
import { serveDirectory } from '../../../test/servers/serveDirectory';

it('persists the dates that a background run has fetched', async () => {
  const phone = createPhone();
  const expected = [buildWasteCollection()];
  serveDirectory(phone.server, { collections: expected });
  await phone.buildContainer().runBackgroundSync();

  const { waste } = phone.buildContainer();
  await waste.restore();

  expect(waste.store.getState().collections).toEqual(expected);
});
