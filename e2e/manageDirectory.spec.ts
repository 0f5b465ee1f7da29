import { getButton, pickDate, pickTime } from './support/controls';
import { getFutureDate } from './support/dates';
import { chooseCategory, openPortalSection } from './support/managePortal';
import { expect, test } from './support/test';

test('a search finds the bakery that the maintainer created, open during its hours', async ({
  app,
  secondApp,
  data,
}) => {
  await openPortalSection(app, data, 'directory');
  await getButton(app, 'New entry').click();
  await app.getByRole('textbox', 'Name').fill('Bakery Sun');
  await chooseCategory(app, 'Shopping');
  await app.getByRole('button', 'Monday').click();
  await getButton(app, 'Add a time').click();
  await pickTime(app, 'Closes', '12:00');
  await getButton(app, 'Add a time').click();
  await pickTime(app, 'Closes', '18:00');
  await app.getByRole('button', 'Copy to weekdays').click();
  await getButton(app, 'Save').click();
  await expect(app.getByRole('button', 'Bakery Sun')).toBeVisible();

  const wednesdayAfternoon = new Date('2027-01-13T15:00:00+01:00');
  await secondApp.page.clock.setFixedTime(wednesdayAfternoon);
  await secondApp.launch();
  await secondApp.getByRole('tab', 'Service').click();
  await secondApp.getByRole('searchbox').fill('bakery');
  await secondApp.getByRole('button', 'Bakery Sun').click();

  await expect(secondApp.getByRole('heading', 'Bakery Sun')).toBeVisible();
  await expect(secondApp.getByText('Open now · until 18:00')).toBeVisible();
});

test('an entry is saved with its closed period, map pin and event date', async ({ app, data }) => {
  const date = getFutureDate(3);
  const { id } = await data.createEntry();
  await openPortalSection(app, data, 'directory');
  await app.getByRole('button', 'Bakery Sun').click();

  await getButton(app, 'Add a closed period').click();
  await pickDate(app, 'First day', date);
  await pickDate(app, 'Last day', date);
  await getButton(app, 'Add a map pin').click();
  await app.getByRole('switch', 'This is an event').click();
  await app.getByRole('switch', 'All day').click();
  await pickDate(app, 'Start date', date);
  await getButton(app, 'Save').click();
  await expect(app.getByText('Entry saved')).toBeVisible();

  const { data: actual } = await data.publicApi.getEntry({ path: { id } });
  expect(actual).toMatchObject({
    closedPeriods: [{ from: date, to: date }],
    location: (await data.publicApi.getMunicipality()).data.centre,
    event: { allDay: true },
  });
});

test('closing an edited entry asks first and keeps the input', async ({ app, data }) => {
  await openPortalSection(app, data, 'directory');
  await getButton(app, 'New entry').click();
  await app.getByRole('textbox', 'Name').fill('Bakery Sun');

  await getButton(app, 'Close').click();
  await getButton(app, 'Keep editing').click();

  await expect(app.getByRole('textbox', 'Name')).toHaveValue('Bakery Sun');
});

test('an event that has ended can be deleted', async ({ app, data }) => {
  await data.createEntry({ name: 'Autumn fair', event: { start: '2020-10-03T10:00:00Z' } });
  await openPortalSection(app, data, 'directory');

  await app.getByRole('button', /Autumn fair.*Ended/).click();
  await getButton(app, 'Delete entry').click();
  await getButton(app, 'Delete').click();

  await expect(app.getByText('No entries yet')).toBeVisible();
});

test('deleting a category moves its entries to the chosen one', async ({ app, data }) => {
  await data.createEntry({ categoryKey: 'shopping' });
  await openPortalSection(app, data, 'directory');
  await getButton(app, 'Categories').click();

  await app.getByRole('button', 'Shopping').click();
  await getButton(app, 'Delete category').click();
  await app.getByRole('radio', 'Gastronomy').click();
  await getButton(app, 'Move and delete').click();

  await expect(app.getByRole('button', /Gastronomy\s*1 entry/)).toBeVisible();
  await expect(app.getByRole('button', 'Shopping')).toHaveCount(0);
});

test('a new category appears in the Service tab at its chosen position', async ({ app, data }) => {
  await openPortalSection(app, data, 'directory');
  await getButton(app, 'Categories').click();
  await getButton(app, 'New category').click();
  await app.getByRole('textbox', 'Name').fill('Farms');
  await app.getByRole('radio', 'Tractor').click();
  await getButton(app, 'Save').click();

  await getButton(app, 'Order').click();
  await getButton(app, 'Move Farms up').click();
  await getButton(app, 'Save').click();
  await expect(app.getByText('Order saved')).toBeVisible();
  await getButton(app, 'Back').click();
  await getButton(app, 'Back').click();
  await app.getByRole('tab', 'Service').click();

  await expect(app.getByRole('button', /Tourism|Farms|Volunteering/)).toContainText([
    'Tourism',
    'Farms',
    'Volunteering',
  ]);
});

test('an editor is not offered the directory or the waste calendar', async ({ app, data }) => {
  await app.launch({ account: await data.getAccount('editor') });

  await app.getByRole('tab', 'Manage').click();

  await expect(app.getByRole('button', 'People')).toBeVisible();
  await expect(app.getByRole('button', /Directory|Waste calendar/)).toHaveCount(0);
});
