import { getButton, selectTab } from './support/controls';
import { getFutureDate, municipalTimeZone } from './support/dates';
import {
  addAttachment,
  addPicture,
  getBodyField,
  openManage,
  openPublishedNews,
  openSection,
  scheduleForTomorrow,
  writeNews,
} from './support/manage';
import { getBanners, launchWithNotifications } from './support/push';
import { expect, test } from './support/test';

test('scheduled news sends one push that opens it, and an edit sends no second one', async ({
  app,
  secondApp,
  data,
}) => {
  await launchWithNotifications(secondApp, data);
  await openManage(app, data);
  await writeNews(app, 'Mill Bridge closed', 'Bus 12 stops at the school.');
  await app.getByRole('switch', 'Send push').click();
  await scheduleForTomorrow(app, '07:00');
  await getButton(app, 'Schedule').click();
  await expect(app.getByRole('dialog')).toContainText('To 1 phone in all villages');
  await getButton(app, 'Schedule with push').click();
  await expect(app.getByRole('button', 'Mill Bridge closed')).toContainText('Tomorrow, 07:00');
  await expect(getBanners(secondApp)).toHaveCount(0);

  await data.runSql('UPDATE news_items SET publish_at = now()');

  await expect(getBanners(secondApp)).toHaveText([/Mill Bridge closed/]);
  await getBanners(secondApp).click();
  await expect(secondApp.getByRole('heading', 'Mill Bridge closed')).toBeVisible();

  await openPublishedNews(app, 'Mill Bridge closed');
  await expect(app.getByText('Delivered to 1 of 1')).toBeVisible();
  await getBodyField(app).fill('Bus 12 stops at the church.');
  await getButton(app, 'Save changes').click();
  await expect(app.getByText('Your changes are published')).toBeVisible();

  // Notifications arrive in order, so a second one for the edit would precede this one.
  await data.createNews({ title: 'Market on Friday', sendPush: true });
  await expect(getBanners(secondApp)).toHaveText([/Market on Friday/]);
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the scheduled time is that of the municipality', async ({ app, data }) => {
    await openManage(app, data);
    await writeNews(app, 'Mill Bridge closed', 'Bus 12 stops at the school.');
    await scheduleForTomorrow(app, '07:00');

    await getButton(app, 'Schedule').click();

    const expected = municipalTimeZone.toInstant({ date: getFutureDate(1), time: '07:00' });
    await expect
      .poll(() => data.runSql('SELECT publish_at FROM news_items'))
      .toEqual([{ publish_at: expected }]);
  });
});

test('pictures keep their order and descriptions through a restart', async ({ app, data }) => {
  await openManage(app, data);
  await writeNews(app, 'Mill Bridge closed', 'Bus 12 stops at the school.');
  await addPicture(app, 'roadworks', 1);
  await addPicture(app, 'bus', 2);
  await addAttachment(app, 'Diversion');
  await app.getByRole('button', 'Edit picture 2').click();
  await app.getByRole('textbox', 'Description').fill('Bus 12');
  await app.getByRole('button', 'Move earlier').click();
  await getButton(app, 'Done').click();

  await app.restart();
  await selectTab(app, 'manage');
  await app.getByRole('button', 'Continue writing').click();
  await getButton(app, 'Publish').click();

  await expect(app.getByText('The news is published')).toBeVisible();
  const { data: actual } = await data.publicApi.listNews();
  expect(actual.items).toMatchObject([
    {
      title: 'Mill Bridge closed',
      images: [{ description: 'Bus 12' }, { description: '' }],
      attachments: [{ name: 'Diversion' }],
    },
  ]);
});

test('two editors who save the same item lose neither text', async ({ app, secondApp, data }) => {
  await data.createNews({ title: 'Council meeting' });
  for (const phone of [app, secondApp]) {
    await openSection(phone, data, 'news');
    await openPublishedNews(phone, 'Council meeting');
  }
  await getBodyField(secondApp).fill('It starts at seven.');
  await getButton(secondApp, 'Save changes').click();
  await expect(secondApp.getByText('Your changes are published')).toBeVisible();

  await getBodyField(app).fill('It is held in the gym.');
  await getButton(app, 'Save changes').click();
  await getButton(app, 'Combine both versions').click();
  await getButton(app, 'Save changes').click();

  await expect(app.getByText('Your changes are published')).toBeVisible();
  const { data: actual } = await data.publicApi.listNews();
  expect(actual.items[0]?.body).toMatch(/It is held in the gym\.[^]*It starts at seven\./);
});

test('unpublished news moves to the drafts', async ({ app, data }) => {
  await data.createNews({ title: 'Council meeting' });
  await openSection(app, data, 'news');
  await openPublishedNews(app, 'Council meeting');

  await app.getByRole('button', 'Unpublish').click();
  await app.getByRole('dialog').getByRole('button', { name: 'Unpublish' }).click();

  await expect(app.getByRole('radio', 'Drafts 1')).toBeChecked();
  expect((await data.publicApi.listNews()).data.items).toEqual([]);
});

test('deleted news leaves the list', async ({ app, data }) => {
  await data.createNews({ title: 'Council meeting' });
  await openSection(app, data, 'news');
  await openPublishedNews(app, 'Council meeting');

  await app.getByRole('button', 'Delete news').click();
  await app.getByRole('dialog').getByRole('button', { name: 'Delete news' }).click();

  await expect(app.getByRole('heading', 'Nothing published yet')).toBeVisible();
});
