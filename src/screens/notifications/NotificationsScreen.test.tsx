import { act, screen, userEvent } from '@testing-library/react-native';

import { buildNewsItem } from '../../../test/builders/news';
import { buildNewsNotification } from '../../../test/builders/notification';
import { createPhone } from '../../../test/createPhone';
import { createFakePushGateway } from '../../../test/fakes/fakePushGateway';
import { launchApp } from '../../../test/launchApp';
import { serveNews } from '../../../test/servers/serveNews';

const item = buildNewsItem({ title: 'Spring market' });
const notification = buildNewsNotification({ newsId: item.id, title: 'Market on Saturday' });

function createPhoneWithFakeGateway() {
  const gateway = createFakePushGateway();
  const phone = createPhone({ pushGateway: gateway });
  serveNews(phone.server, [item]);
  return { gateway, phone };
}

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('opens the item of a tap that launched the app', async () => {
  const { gateway, phone } = createPhoneWithFakeGateway();
  gateway.open({ newsId: item.id });
  await launchApp(phone);
  expect(await screen.findByRole('heading', { name: item.title })).toBeVisible();
});

it('opens the waste calendar from a reminder', async () => {
  const phone = createPhone();
  phone.adapters.notifier.press({ screen: 'waste' });
  await launchApp(phone);
  expect(await screen.findByRole('heading', { name: 'Waste disposal' })).toBeVisible();
});

it('opens an item from the list behind the bell', async () => {
  const { gateway, phone } = createPhoneWithFakeGateway();
  await launchApp(phone);
  act(() => gateway.receive([notification]));

  await pressButton('Notifications, 1 new');
  await pressButton(/Market on Saturday/);

  expect(await screen.findByRole('heading', { name: item.title })).toBeVisible();
});

it('marks all as read', async () => {
  const { gateway, phone } = createPhoneWithFakeGateway();
  await launchApp(phone, 'belfry://notifications');
  act(() => gateway.receive([notification, buildNewsNotification()]));

  await pressButton('Mark all as read');

  expect(screen.queryByText('New')).toBeNull();
});

it('makes no offer before an item has been read', async () => {
  await launchApp(createPhoneWithFakeGateway().phone);
  await screen.findByText(item.title);
  expect(screen.queryByRole('button', { name: 'Notify me' })).toBeNull();
});

it('does not repeat a dismissed offer or show the system prompt', async () => {
  const { phone } = createPhoneWithFakeGateway();
  const { news } = await launchApp(phone);
  act(() => news.store.getState().markRead(item.id));

  await pressButton('Not now');
  await launchApp(phone);
  await screen.findByText(item.title);

  expect(screen.queryByRole('button', { name: 'Notify me' })).toBeNull();
  expect(phone.adapters.notifier.promptCount).toBe(0);
});
