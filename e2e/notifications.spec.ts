import { selectTab } from './support/controls';
import { openProfileRow } from './support/profile';
import { getBanners, launchWithNotifications, waitForTopics } from './support/push';
import { expect, test } from './support/test';
import type { TestData } from './support/TestData';
import { getRunVariable } from './support/testRun';

const title = 'Mill Bridge closed';

async function waitForAcknowledgements(data: TestData): Promise<void> {
  await expect.poll(() => data.runSql('SELECT id FROM pending_deliveries')).toEqual([]);
}

test('a scheduled item is pushed at its time, and a tap opens it', async ({ app, data }) => {
  await launchWithNotifications(app, data);
  const publishAt = new Date(Date.now() + 3_600_000).toISOString();
  await data.createNews({ title, status: 'scheduled', publishAt, sendPush: true });

  await data.runSql("UPDATE news_items SET publish_at = now() - interval '1 second'");

  await getBanners(app).filter({ hasText: title }).click({ timeout: 30_000 });
  await expect(app.getByRole('heading', title)).toBeVisible();
});

test('editing a pushed item sends no second push', async ({ app, data }) => {
  const { api } = await data.getAccount('editor');
  await launchWithNotifications(app, data);
  const { id, body, version } = await data.createNews({ title, sendPush: true });
  await getBanners(app).click();

  await api.updateNews({
    path: { id },
    body: { title: 'Mill Bridge open', body, version, status: 'published', sendPush: true },
  });
  await data.createNews({ title: 'Spring market', sendPush: true });

  await expect(getBanners(app)).toHaveText([/Spring market/]);
});

test('a tap opens the item from a cold start, above the tabs', async ({ app, data }) => {
  const { id } = await data.createNews({ title });
  await launchWithNotifications(app, data);

  const query = new URLSearchParams({ notification: JSON.stringify({ newsId: id }) });
  await app.page.goto(`${getRunVariable('E2E_PREVIEW_URL')}/?${query.toString()}`);

  await expect(app.getByRole('heading', title)).toBeVisible();
  await app.getByRole('button', 'Back').click();
  await expect(app.getByRole('tab', 'News')).toBeVisible();
});

test('the offer follows a first read item, and a yes subscribes', async ({ app, data }) => {
  await data.createNews({ title });
  await app.launch();
  await app.getByRole('button', title).click();
  await app.getByRole('button', 'Back').click();

  await app.getByRole('button', 'Notify me').click();
  await app.page.getByRole('button', { name: 'Allow', exact: true }).click();
  await waitForTopics(data, ['news', 'waste', 'replies']);
  await data.createNews({ title: 'Spring market', sendPush: true });

  await expect(getBanners(app)).toHaveText([/Spring market/]);
  await expect(app.getByRole('button', 'Notifications, 1 new')).toBeVisible();
});

test('a topic that is off gets nothing', async ({ app, data }) => {
  await launchWithNotifications(app, data);
  await selectTab(app, 'profile');
  await app.getByRole('switch', 'News').click();
  await waitForTopics(data, ['waste', 'replies']);

  await data.createNews({ title, sendPush: true });
  await app.getByRole('switch', 'News').click();
  await waitForTopics(data, ['waste', 'replies', 'news']);
  await data.createNews({ title: 'Spring market', sendPush: true });

  await expect(getBanners(app)).toHaveText([/Spring market/]);
});

test('a phone that was offline shows one summary, which opens the list', async ({ app, data }) => {
  await launchWithNotifications(app, data);
  await app.goOffline();
  for (const number of [1, 2, 3, 4, 5]) {
    await data.createNews({ title: `Notice ${number}`, sendPush: true });
  }

  await app.goOnline();

  await expect(getBanners(app)).toHaveText([/5 new notifications/]);
  await getBanners(app).click();
  await expect(app.getByRole('button', /Notice \d/)).toHaveCount(5);
  await waitForAcknowledgements(data);
});

test('the author of a rejected report gets a push that opens it', async ({ app, data }) => {
  const { id } = await data.createPost({ category: 'defect', text: 'Pothole in Mill Lane' });
  const editor = await data.getAccount('editor');
  await launchWithNotifications(app, data, { account: await data.getAccount('resident') });

  const officialReply = 'The county maintains this road.';
  await editor.api.setReportStatus({ path: { id }, body: { status: 'rejected', officialReply } });

  await getBanners(app).filter({ hasText: 'was rejected' }).click();
  await expect(app.getByText('Pothole in Mill Lane')).toBeVisible();
  await expect(app.getByText(officialReply)).toBeVisible();
});

test('signing out detaches the device from the account', async ({ app, data }) => {
  await launchWithNotifications(app, data, { account: await data.getAccount('resident') });

  await openProfileRow(app, 'Sign out');
  await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(app.getByRole('button', 'Sign in or register')).toBeVisible();
  expect(await data.runSql('SELECT user_id FROM devices')).toEqual([{ user_id: null }]);
});
