import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../test/builders/buildPage';
import { buildNewsItem } from '../../../test/builders/news';
import { createDeferred } from '../../../test/createDeferred';
import { createPhone } from '../../../test/createPhone';
import { launchApp } from '../../../test/launchApp';
import { buildErrorReply, Reply } from '../../../test/servers/createHttpServer';
import { serveNews } from '../../../test/servers/serveNews';

const market = buildNewsItem({ title: 'Spring market', body: 'The café opens at noon.' });
const bridge = buildNewsItem({ title: 'Mill Bridge closed', villageIds: ['millfield'] });

const findCard = (title: string) => screen.findByRole('button', { name: new RegExp(title) });
const queryCard = (title: string) => screen.queryByRole('button', { name: new RegExp(title) });

async function createSyncedPhone() {
  const phone = createPhone();
  serveNews(phone.server, [market, bridge]);
  await phone.buildContainer().runBackgroundSync();
  return phone;
}

it('says that there is no news yet', async () => {
  const phone = createPhone();
  serveNews(phone.server, []);
  await launchApp(phone);
  expect(await screen.findByText('No news yet')).toBeVisible();
});

it('says that it is offline when nothing is cached', async () => {
  const phone = createPhone();
  phone.setOnline(false);
  await launchApp(phone);
  expect(await screen.findByText('You are offline')).toBeVisible();
});

it('shows cached news while the server hangs', async () => {
  const phone = await createSyncedPhone();
  phone.server.on('GET /news', () => createDeferred().promise);
  await launchApp(phone);
  expect(await findCard('Spring market')).toBeVisible();
});

it.each([
  ['a server error', buildErrorReply(500)],
  ["a captive portal's page", new Reply(200, '<html>Log in</html>', 'text/html')],
])('shows cached news under the Offline banner after %s', async (_, reply) => {
  const phone = await createSyncedPhone();
  phone.server.on('GET /news', reply);
  await launchApp(phone);
  expect(await screen.findByText('Showing news saved today at 09:00')).toBeVisible();
  expect(queryCard('Spring market')).toBeVisible();
});

it('recovers without a tap when the server answers again', async () => {
  const phone = await createSyncedPhone();
  phone.server.setReachable(false);
  await launchApp(phone);
  await screen.findByText('Offline');

  serveNews(phone.server, [buildNewsItem({ title: 'Water is back' })]);
  phone.server.setReachable(true);

  expect(await findCard('Water is back')).toBeVisible();
  expect(screen.queryByText('Offline')).toBeNull();
});

it('refreshes on returning to the app', async () => {
  const phone = await createSyncedPhone();
  await launchApp(phone);
  act(() => phone.adapters.appState.setForeground(false));
  serveNews(phone.server, [buildNewsItem({ title: 'Water is back' })]);
  act(() => phone.adapters.appState.setForeground(true));
  expect(await findCard('Water is back')).toBeVisible();
});

it('searches the cache offline, ignoring case and accents', async () => {
  const phone = await createSyncedPhone();
  phone.setOnline(false);
  await launchApp(phone);
  fireEvent.changeText(await screen.findByLabelText('Search the news'), 'CAFE');
  expect(await findCard('Spring market')).toBeVisible();
  expect(queryCard('Mill Bridge')).toBeNull();
});

it('searches the archive online', async () => {
  const phone = await createSyncedPhone();
  const archivedItem = buildNewsItem({ title: 'Flood of 2019' });
  await launchApp(phone);
  phone.server.on('GET /news', ({ query }) => buildPage(query.q === 'flood' ? [archivedItem] : []));
  fireEvent.changeText(await screen.findByLabelText('Search the news'), 'flood');
  expect(await findCard('Flood of 2019')).toBeVisible();
});

it("filters by the resident's village, with a way to see all", async () => {
  const { settings } = await launchApp(await createSyncedPhone());
  act(() => settings.setState({ villageId: 'ashgrove' }));
  await waitFor(() => expect(queryCard('Mill Bridge')).toBeNull());
  await userEvent.press(await screen.findByRole('radio', { name: 'All villages' }));
  expect(await findCard('Mill Bridge')).toBeVisible();
});

it('stops marking an item once it has been read', async () => {
  const phone = await createSyncedPhone();
  await launchApp(phone);
  expect(await findCard('Spring market')).toHaveTextContent(/New/);
  await userEvent.press(await findCard('Spring market'));
  await launchApp(phone);
  expect(await findCard('Spring market')).not.toHaveTextContent(/New/);
});
