import { buildSlots } from '../../dev/demo/directory/openingHours';
import type { App } from '../support/App';
import { selectTab } from '../support/controls';
import { scene } from '../support/scene';
import { openEntry, searchPortal, waitForOfflinePortal } from '../support/servicePortal';
import { expect } from '../support/test';
import type { TestData } from '../support/TestData';

const settings = { villageId: 'millfield' };

async function openCategory(app: App, data: TestData, key: string): Promise<void> {
  const { data: categories } = await data.publicApi.listCategories({
    headers: { 'Accept-Language': await app.page.evaluate(() => navigator.language) },
  });
  const title = categories.items.find(category => category.key === key)?.title;
  await selectTab(app, 'service');
  await app.page.getByRole('button', { name: title, exact: true }).click();
  await expect(app.getByRole('heading', title).first()).toBeVisible();
}

scene('service-loading', async ({ app }) => {
  await app.page.route('**/directory', () => undefined);
  await app.launch();
  await selectTab(app, 'service');
  await expect(app.getByRole('progressbar')).toBeVisible();
});

scene('service-error', async ({ app }) => {
  const json = { code: 'internal', message: app.t('common.errorState.message') };
  await app.page.route('**/directory', route => route.fulfill({ status: 500, json }));
  await app.launch();
  await selectTab(app, 'service');
  await expect(app.getByText(app.t('common.errorState.title'))).toBeVisible({ timeout: 30_000 });
});

scene('service-offline-without-cache', async ({ app }) => {
  await app.goOffline();
  await app.launch();
  await selectTab(app, 'service');
  await expect(app.getByText(app.t('service.notCached'))).toBeVisible();
});

scene('service-category-empty', async ({ app, data }) => {
  await app.launch();
  await openCategory(app, data, 'tourism');
  await expect(app.getByText(app.t('service.list.empty.message'))).toBeVisible();
});

scene('service-category-none-open', async ({ app, data }) => {
  await data.createEntry({ openingHours: buildSlots(['Sat'], '08:00', '12:00') });
  await app.page.clock.setFixedTime('2027-01-11T08:00Z');
  await app.launch();
  await openCategory(app, data, 'shopping');
  await app.getByRole('radio', app.t('service.list.openNow')).click();
  await expect(app.getByText(app.t('service.list.noneOpen.title'))).toBeVisible();
});

scene('service-entry-not-found', async ({ app, data }) => {
  const { id, name } = await data.createEntry();
  await app.launch();
  await selectTab(app, 'service');
  await openEntry(app, name);
  await app.goOffline();
  await (await data.getAccount('maintainer')).api.deleteEntry({ path: { id } });
  await app.goOnline();
  await expect(app.getByText(app.t('common.notFoundState.title'))).toBeVisible();
});

scene('service-waste-empty', async ({ app }) => {
  await app.launch({ settings, link: 'belfry://waste' });
  await expect(app.getByText(app.t('waste.empty.title'))).toBeVisible();
});

scene.describe(() => {
  scene.use({ content: 'demo' });

  scene('service-waste-village-question', async ({ app }) => {
    await app.launch({ link: 'belfry://waste' });
    await expect(app.getByRole('radio', 'Millfield')).toBeVisible();
  });

  scene.describe(() => {
    scene.beforeEach(async ({ app }) => {
      await app.launch({ settings, permissions: { notifications: 'granted' } });
      await selectTab(app, 'service');
    });

    scene('service-home', async ({ app }) => {
      await expect(app.getByRole('button', 'Millfield')).toBeVisible();
    });

    scene('service-offline', async ({ app }) => {
      await waitForOfflinePortal(app);
      await app.goOffline();
      await expect(app.getByText(app.t('common.offline'), { exact: true })).toBeVisible();
    });

    scene('service-search', async ({ app }) => {
      await searchPortal(app, 'bakrey');
      await expect(app.getByRole('button', 'Bakery Sun')).toBeVisible();
    });

    scene('service-search-without-results', async ({ app }) => {
      await searchPortal(app, 'submarine');
      await expect(app.getByText(app.t('service.noResults.title'))).toBeVisible();
    });

    scene('service-category', async ({ app, data }) => {
      await openCategory(app, data, 'shopping');
      await expect(app.getByRole('button', 'Bakery Sun')).toBeVisible();
    });

    scene('service-events', async ({ app, data }) => {
      await openCategory(app, data, 'events');
      await expect(app.getByRole('button', 'Council meeting')).toBeVisible();
    });

    const entryNamesByScene = {
      'service-entry': 'Bakery Sun',
      'service-entry-closed-period': 'Linden Lodge',
      'service-entry-event': 'Village market',
      'service-entry-online': 'Buy the village voucher',
    };
    for (const [title, name] of Object.entries(entryNamesByScene)) {
      scene(title, ({ app }) => openEntry(app, name));
    }

    scene('service-entry-map', async ({ app }) => {
      await openEntry(app, 'Bakery Sun');
      await app.getByRole('button', app.t('service.entry.enlargeMap')).click();
      await expect(app.getByRole('button', app.t('map.zoomOut'))).toBeVisible();
    });

    scene('service-waste', async ({ app, data }) => {
      await openCategory(app, data, 'waste');
      await expect(app.getByText(app.t('waste.nextCollection'))).toBeVisible();
    });

    scene('service-waste-calendar', async ({ app, data }) => {
      await openCategory(app, data, 'waste');
      await app.getByRole('button', new RegExp(`^${app.t('waste.allDates')}$`)).click();
      await expect(app.page.getByTestId('waste-calendar')).toBeVisible();
    });

    scene('service-waste-feed', async ({ app, data }) => {
      await openCategory(app, data, 'waste');
      await app.getByRole('button', app.t('waste.feed.title')).click();
      await expect(app.getByRole('button', app.t('waste.feed.share'))).toBeVisible();
    });
  });
});
