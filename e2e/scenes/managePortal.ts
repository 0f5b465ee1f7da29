import type { App } from '../support/App';
import { getButton, pickDate } from '../support/controls';
import { getFutureDate } from '../support/dates';
import { openManage } from '../support/manage';
import { createCollection, openPortalSection } from '../support/managePortal';
import { scene } from '../support/scene';
import { expect } from '../support/test';
import type { TestData } from '../support/TestData';

const FULL_DIRECTORY_URL = '**/directory?includePast=true';

async function openBakery(app: App, data: TestData): Promise<void> {
  const { centre } = (await data.publicApi.getMunicipality()).data;
  await data.createEntry({
    description: 'Bread, rolls and cakes from our own oven.',
    address: 'School Lane 4, Ammerbrook',
    location: centre,
    openingHours: [1, 2, 3, 4, 5].flatMap(weekday => [
      { weekday, open: '06:30', close: '12:30' },
      { weekday, open: '14:00', close: '18:00' },
    ]),
    closedPeriods: [{ from: getFutureDate(20), to: getFutureDate(34), note: 'Holidays' }],
  });
  await openPortalSection(app, data, 'directory');
  await app.getByRole('button', 'Bakery Sun').click();
}

async function openCategories(app: App, data: TestData): Promise<void> {
  await data.createEntry();
  await openPortalSection(app, data, 'directory');
  await getButton(app, app.t('directoryEditor.categories.title')).click();
}

function openFirstSlotDay(app: App): Promise<void> {
  return app.getByRole('button', '06:30–12:30').first().click();
}

scene('manage-waste-notice', async ({ app, data }) => {
  await createCollection(data, 'paper', 9);
  await openManage(app, data, 'maintainer');
  await expect(app.getByText(app.t('wasteEditor.home.expiring'))).toBeVisible();
});

scene('manage-directory-empty', async ({ app, data }) => {
  await openPortalSection(app, data, 'directory');
  await expect(app.getByText(app.t('directoryEditor.directory.empty.title'))).toBeVisible();
});

scene('manage-directory-loading', async ({ app, data }) => {
  await app.page.route(FULL_DIRECTORY_URL, () => undefined);
  await openPortalSection(app, data, 'directory');
  await expect(app.getByRole('progressbar')).toBeVisible();
});

scene('manage-directory-offline', async ({ app, data }) => {
  await openManage(app, data, 'maintainer');
  await app.goOffline();
  await app.getByRole('button', app.t('directoryEditor.directory.title')).click();
  await expect(app.getByText(app.t('common.offlineState.title'))).toBeVisible();
});

scene('manage-directory-no-results', async ({ app, data }) => {
  await openPortalSection(app, data, 'directory');
  await app.getByRole('searchbox').fill('zeppelin');
  await expect(app.getByText(app.t('directoryEditor.directory.noResults.title'))).toBeVisible();
});

scene('manage-entry-invalid', async ({ app, data }) => {
  await openPortalSection(app, data, 'directory');
  await getButton(app, app.t('directoryEditor.entry.new')).click();
  await getButton(app, app.t('common.save')).click();
  await expect(app.getByText(app.t('common.form.required'))).toHaveCount(2);
});

scene('manage-entry', async ({ app, data }) => {
  await openBakery(app, data);
  await expect(app.getByRole('heading', app.t('directoryEditor.entry.edit'))).toBeVisible();
});

scene('manage-entry-hours', async ({ app, data }) => {
  await openBakery(app, data);
  await openFirstSlotDay(app);
  await expect(getButton(app, app.t('directoryEditor.hours.copyToWeekdays'))).toBeVisible();
});

scene('manage-entry-closed-period', async ({ app, data }) => {
  await openBakery(app, data);
  const button = getButton(app, app.t('directoryEditor.closed.add'));
  await button.scrollIntoViewIfNeeded();
  await expect(button).toBeInViewport();
});

scene('manage-entry-pin-and-event', async ({ app, data }) => {
  await openBakery(app, data);
  await app.getByRole('switch', app.t('directoryEditor.event.isEvent')).click();
  await pickDate(app, app.t('directoryEditor.event.startDate'), getFutureDate(3));
  await getButton(app, app.t('common.save')).click();
  await expect(app.getByText(app.t('common.form.required'))).toBeInViewport();
});

scene('manage-entry-refused-phone', async ({ app, data }) => {
  await openBakery(app, data);
  await app.getByRole('textbox', app.t('directoryEditor.fields.phone')).fill('ask at the counter');
  await getButton(app, app.t('common.save')).click();
  await expect(app.getByRole('alert')).toBeInViewport();
});

scene('manage-entry-delete', async ({ app, data }) => {
  await openBakery(app, data);
  await getButton(app, app.t('directoryEditor.entry.delete')).click();
  await expect(app.getByText(app.t('directoryEditor.entry.deleteMessage'))).toBeVisible();
});

scene('manage-categories', async ({ app, data }) => {
  await openCategories(app, data);
  await expect(getButton(app, app.t('directoryEditor.categories.new'))).toBeVisible();
});

scene('manage-category-order', async ({ app, data }) => {
  await openCategories(app, data);
  await getButton(app, app.t('directoryEditor.categories.reorder')).click();
  await expect(app.getByText(app.t('directoryEditor.categories.orderHint'))).toBeVisible();
});

scene('manage-category-editor', async ({ app, data }) => {
  await openCategories(app, data);
  await app.getByRole('button', app.t('directoryEditor.entryCount', { count: 1 })).click();
  await expect(app.getByRole('radio', app.t('directoryEditor.icons.basket-outline'))).toBeChecked();
});

scene('manage-category-delete', async ({ app, data }) => {
  await openCategories(app, data);
  await app.getByRole('button', app.t('directoryEditor.entryCount', { count: 1 })).click();
  await getButton(app, app.t('directoryEditor.categories.delete')).click();
  await expect(getButton(app, app.t('directoryEditor.categories.moveAndDelete'))).toBeDisabled();
});

scene('manage-waste-empty', async ({ app, data }) => {
  await openPortalSection(app, data, 'waste');
  await expect(app.getByText(app.t('wasteEditor.empty.title'))).toBeVisible();
});

scene('manage-waste-duplicate', async ({ app, data }) => {
  await createCollection(data, 'paper', 2);
  await createCollection(data, 'glass', 2);
  await openPortalSection(app, data, 'waste');
  await app.getByRole('button', app.t('waste.types.paper')).click();
  await app.getByRole('radio', app.t('waste.types.glass')).click();
  await getButton(app, app.t('common.save')).click();
  await expect(app.getByRole('alert')).toBeVisible();
});

scene.describe(() => {
  scene.use({ content: 'demo' });

  scene('manage-directory', async ({ app, data }) => {
    await openPortalSection(app, data, 'directory');
    await expect(getButton(app, app.t('directoryEditor.entry.new'))).toBeVisible();
  });

  scene('manage-waste', async ({ app, data }) => {
    await openPortalSection(app, data, 'waste');
    await expect(app.getByRole('button', app.t('waste.types.residual')).first()).toBeVisible();
  });
});
