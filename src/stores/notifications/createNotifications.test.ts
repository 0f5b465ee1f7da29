import { waitFor } from '@testing-library/react-native';

import { buildNewsItem } from '../../../test/builders/news';
import { buildNewsNotification, buildReplyNotification } from '../../../test/builders/notification';
import { createPhone } from '../../../test/createPhone';
import { createFakePushGateway } from '../../../test/fakes/fakePushGateway';
import { serveNews } from '../../../test/servers/serveNews';
import { selectUnreadCount } from './createInboxStore';

async function launchWithFakeGateway() {
  const gateway = createFakePushGateway();
  const phone = createPhone({ pushGateway: gateway });
  const container = await phone.launch();
  await container.lifecycle.sync.emit();
  return { ...container, gateway, phone };
}

it('subscribes only to the topic that the resident turns on first', async () => {
  const { gateway, notifications } = await launchWithFakeGateway();
  await notifications.setTopicEnabled('replies', true);
  await waitFor(() => expect(gateway.registrations).toEqual([['replies']]));
});

it('refreshes the news when a news push arrives', async () => {
  const { gateway, news, phone } = await launchWithFakeGateway();
  const expected = buildNewsItem();
  serveNews(phone.server, [expected]);

  gateway.receive([buildNewsNotification({ newsId: expected.id })]);

  await waitFor(() => expect(news.store.getState().items[expected.id]).toEqual(expected));
});

it('keeps the list across a restart', async () => {
  const { gateway, phone } = await launchWithFakeGateway();
  const expected = buildNewsNotification();
  gateway.receive([expected]);

  const { notifications } = await phone.launch();

  expect(notifications.inbox.getState().entries).toMatchObject([expected]);
});

it('marks a notification read when its item is read', async () => {
  const { gateway, news, notifications } = await launchWithFakeGateway();
  const { id } = buildNewsItem();
  gateway.receive([buildNewsNotification({ newsId: id }), buildNewsNotification()]);

  news.store.getState().markRead(id);

  expect(selectUnreadCount(notifications.inbox.getState())).toBe(1);
});

it('keeps only public notifications after sign-out', async () => {
  const { account, gateway, notifications } = await launchWithFakeGateway();
  const expected = buildNewsNotification();
  gateway.receive([expected, buildReplyNotification()]);

  await account.signOut();

  expect(notifications.inbox.getState().entries).toMatchObject([expected]);
});

it("removes private notifications from the system's tray at sign-out", async () => {
  const { account, gateway, phone } = await launchWithFakeGateway();
  const reply = buildReplyNotification();
  gateway.receive([buildNewsNotification(), reply]);

  await account.signOut();

  expect(phone.adapters.notifier.dismissedIds).toEqual([reply.id, 'summary']);
});
