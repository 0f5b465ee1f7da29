import type { App } from '../support/App';
import { getBanners, launchWithNotifications } from '../support/push';
import { scene } from '../support/scene';
import { expect } from '../support/test';

const link = 'belfry://notifications';

async function expectText(app: App, text: string): Promise<void> {
  await expect(app.getByText(text)).toBeVisible();
}

scene('notifications-offer', async ({ app, data }) => {
  const { id, title } = await data.createNews();
  await app.launch({ link: `belfry://news/${id}` });
  await expect(app.getByRole('heading', title)).toBeVisible();
  await app.getByRole('button', app.t('common.back')).click();
  await expectText(app, app.t('notifications.offer.title'));
});

scene('notifications-list', async ({ app, data }) => {
  const { id } = await data.createPost({ category: 'defect' });
  const { api } = await data.getAccount('editor');
  await launchWithNotifications(app, data, { account: await data.getAccount('resident') });
  await app.goOffline();
  await data.createNews({ title: 'New bus timetable from Monday', sendPush: true });
  await data.createNews({
    title: 'Mill Bridge closed for repairs',
    body: 'The bridge is closed to cars until Friday. Please use the detour through Ashgrove. You can still cross on foot.',
    sendPush: true,
  });
  const officialReply = 'Our road crew will fill it this week.';
  await api.setReportStatus({ path: { id }, body: { status: 'in_progress', officialReply } });
  await data.createNews({
    title: 'Storm warning for tonight',
    body: 'Stay out of the woods, and secure your bins.',
    urgentUntil: new Date(Date.now() + 3_600_000).toISOString(),
    sendPush: true,
  });
  await app.goOnline();
  await getBanners(app).click();
  await app.getByRole('button', 'New bus timetable').click();
  await app.getByRole('button', app.t('common.back')).click();
  await expect(app.getByRole('heading', app.t('common.newCount', { count: 3 }))).toBeVisible();
});

scene('notifications-not-enabled', async ({ app }) => {
  await app.launch({ link });
  await expectText(app, app.t('notifications.offer.title'));
});

scene('notifications-empty', async ({ app, data }) => {
  await launchWithNotifications(app, data, { link });
  await expectText(app, app.t('notifications.empty.title'));
});

scene('notifications-denied-offline', async ({ app }) => {
  await app.launch({ link, permissions: { notifications: 'denied' } });
  await app.goOffline();
  await expectText(app, app.t('notifications.offline'));
});
