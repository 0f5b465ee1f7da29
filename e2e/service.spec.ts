import { buildSlots, everyDay, weekdays } from '../dev/demo/directory/openingHours';
import { selectTab } from './support/controls';
import { openEntry, searchPortal, waitForOfflinePortal } from './support/servicePortal';
import { expect, test } from './support/test';

test.describe('with the phone in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  const shopHours = [
    ...buildSlots(weekdays, '08:00', '12:00'),
    ...buildSlots(weekdays, '14:00', '18:00'),
  ];
  const barHours = buildSlots(['Sat'], '20:00', '04:00');

  test('a search finds a new entry, which is open during its hours', async ({ app, data }) => {
    await data.createEntry({
      name: 'Bakery Sun',
      categoryKey: 'shopping',
      openingHours: shopHours,
    });
    await app.page.clock.setFixedTime('2027-01-11T15:00+01:00');
    await app.launch();
    await selectTab(app, 'service');

    await searchPortal(app, 'bakery');
    await app.getByRole('button', 'Bakery Sun').click();

    await expect(app.getByRole('heading', 'Bakery Sun')).toBeVisible();
    await expect(app.getByText('Open now · until 18:00')).toBeVisible();
  });

  const closings = [
    ['for lunch', shopHours, '2027-01-11T11:58+01:00', '12:00', '14:00'],
    ['past midnight', barHours, '2027-01-17T03:58+01:00', '04:00', 'Saturday 20:00'],
    [
      'after a whole day',
      buildSlots(['Mon'], '00:00', '00:00'),
      '2027-01-11T23:58+01:00',
      'midnight',
      'Monday 00:00',
    ],
    ['after the spring change', barHours, '2027-03-28T03:58+02:00', '04:00', 'Saturday 20:00'],
    ['after the autumn change', barHours, '2027-10-31T03:58+01:00', '04:00', 'Saturday 20:00'],
  ] as const;

  for (const [title, openingHours, time, expectedClosing, expectedOpening] of closings) {
    test(`the badge changes when an entry closes ${title}`, async ({ app, data }) => {
      await data.createEntry({ openingHours });
      await app.page.clock.install({ time });
      await app.launch();
      await selectTab(app, 'service');
      await app.getByRole('button', 'Shopping').click();
      await expect(app.getByText(`Open now · until ${expectedClosing}`)).toBeVisible();

      await app.page.clock.fastForward('02:00');

      await expect(app.getByText(`Closed · opens ${expectedOpening}`)).toBeVisible();
    });
  }
});

test('"Add to calendar" hands the .ics file of an event to the system', async ({ app, data }) => {
  await data.createEntry({
    name: 'Spring market',
    categoryKey: 'events',
    event: { start: '2099-03-20T09:00:00Z' },
  });
  await app.launch();
  await selectTab(app, 'service');
  await openEntry(app, 'Spring market');

  await app.getByRole('button', 'Add to calendar').click();

  const actual = await app
    .getByRole('link', 'event.ics')
    .evaluate(async (link: HTMLAnchorElement) => (await fetch(link.href)).text());
  expect(actual).toContain('SUMMARY:Spring market');
});

test.describe('after one sync and an offline restart', () => {
  test.beforeEach(async ({ app, data }) => {
    const { api } = await data.getAccount('maintainer');
    await api.createWasteCollection({
      body: { villageId: 'millfield', date: '2099-01-12', type: 'paper' },
    });
    await data.createEntry({ openingHours: buildSlots(everyDay, '00:00', '00:00') });
    await app.launch();
    await waitForOfflinePortal(app);
    await app.goOffline();
    await app.restart();
    await selectTab(app, 'service');
  });

  test('search and the entry work', async ({ app }) => {
    await searchPortal(app, 'bakrey');
    await app.getByRole('button', 'Bakery Sun').click();

    await expect(app.getByText('Open now · 24 hours')).toBeVisible();
    await expect(app.getByText(/Showing what was saved today/)).toBeVisible();
  });

  test('a village can be chosen and shows its waste dates', async ({ app }) => {
    await app.getByRole('button', 'Waste disposal').click();
    await app.getByRole('radio', 'Millfield').click();

    await expect(app.getByText('Paper bin', { exact: true })).toBeVisible();
  });
});
