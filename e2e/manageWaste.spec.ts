import { getButton, pickDate } from './support/controls';
import { getFutureDate } from './support/dates';
import { createCollection, openPortalSection } from './support/managePortal';
import { expect, test } from './support/test';

test('a waste date is added', async ({ app, data }) => {
  await openPortalSection(app, data, 'waste');

  await getButton(app, 'Add date').click();
  await pickDate(app, 'Date', getFutureDate(2));
  await app.getByRole('radio', 'Glass').click();
  await getButton(app, 'Save').click();

  await expect(app.getByRole('button', 'Glass')).toBeVisible();
});

test('a waste date is moved', async ({ app, data }) => {
  await createCollection(data, 'paper', 2);
  await openPortalSection(app, data, 'waste');

  await app.getByRole('button', 'Paper bin').click();
  await pickDate(app, 'Date', getFutureDate(3));
  await getButton(app, 'Save').click();
  await expect(app.getByText('Date saved')).toBeVisible();

  const { data: actual } = await data.publicApi.listWasteCollections();
  expect(actual.items).toMatchObject([{ type: 'paper', date: getFutureDate(3) }]);
});

test('a waste date is removed', async ({ app, data }) => {
  await createCollection(data, 'paper', 2);
  await openPortalSection(app, data, 'waste');

  await app.getByRole('button', 'Paper bin').click();
  await getButton(app, 'Remove date').click();
  await expect(app.getByText('Remove this date?')).toBeVisible();
  await getButton(app, 'Remove date').click();

  await expect(app.getByText('No upcoming dates')).toBeVisible();
});
