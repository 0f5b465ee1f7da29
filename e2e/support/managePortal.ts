import type { WasteType } from '../../src/services/api/generated';
import type { App } from './App';
import { getFutureDate } from './dates';
import { openManage } from './manage';
import type { TestData } from './TestData';

const sectionTitleKeys = {
  directory: 'directoryEditor.directory.title',
  waste: 'wasteEditor.title',
} as const;

/** In the first village, which the waste calendar opens with. */
export async function createCollection(
  data: TestData,
  type: WasteType,
  dayCount: number,
): Promise<void> {
  const { api } = await data.getAccount('maintainer');
  const villageId = (await api.getMunicipality()).data.villages[0]?.id ?? '';
  await api.createWasteCollection({ body: { villageId, type, date: getFutureDate(dayCount) } });
}

export async function openPortalSection(
  app: App,
  data: TestData,
  section: 'directory' | 'waste',
): Promise<void> {
  await openManage(app, data, 'maintainer');
  // Playwright removes soft hyphens from accessible names, but not from a pattern.
  const title = app.t(sectionTitleKeys[section]).replaceAll('\u00AD', '');
  await app.getByRole('button', new RegExp(`^${title}`)).click();
}

export async function chooseCategory(app: App, title: string | RegExp): Promise<void> {
  await app.getByRole('button', `${app.t('directoryEditor.fields.category')}:`).click();
  await app.getByRole('radio', title).click();
}
