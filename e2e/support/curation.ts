import { addDays } from '../../src/domain/wallClock';
import type { WasteType } from '../../src/services/api/generated';
import type { App } from './App';
import { getButton, municipalTimeZone, openManage } from './manage';
import type { TestData } from './TestData';

interface ImportFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const sectionTitleKeys = {
  directory: 'directoryEditor.directory.title',
  waste: 'wasteEditor.title',
} as const;

/** `YYYY-MM-DD` in the municipality, `dayCount` days from today. */
export function getFutureDate(dayCount: number): string {
  return addDays(municipalTimeZone.toWallClock(new Date()).date, dayCount);
}

export function buildCsvFile(lines: string[], encoding: BufferEncoding = 'utf8'): ImportFile {
  const buffer = Buffer.from(lines.join('\r\n'), encoding);
  return { name: 'businesses.csv', mimeType: 'text/csv', buffer };
}

/** Each event is a summary and its distance from today in days. */
export function buildCalendarFile(
  events: [summary: string, dayCount: number][],
  encoding: BufferEncoding = 'utf8',
): ImportFile {
  const eventLines = events.flatMap(([summary, dayCount], index) => [
    'BEGIN:VEVENT',
    `UID:${index}@example.org`,
    `DTSTART;VALUE=DATE:${getFutureDate(dayCount).replaceAll('-', '')}`,
    `SUMMARY:${summary}`,
    'END:VEVENT',
  ]);
  const lines = ['BEGIN:VCALENDAR', 'VERSION:2.0', ...eventLines, 'END:VCALENDAR', ''];
  const buffer = Buffer.from(lines.join('\r\n'), encoding);
  return { name: 'collections.ics', mimeType: 'text/calendar', buffer };
}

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

export async function openCuration(
  app: App,
  data: TestData,
  section: 'directory' | 'waste',
): Promise<void> {
  await openManage(app, data, 'maintainer');
  // Playwright removes soft hyphens from accessible names, but not from a pattern.
  const title = app.t(sectionTitleKeys[section]).replaceAll('\u00AD', '');
  await app.getByRole('button', new RegExp(`^${title}`)).click();
}

export async function openImport(
  app: App,
  data: TestData,
  section: 'directory' | 'waste',
): Promise<void> {
  await openCuration(app, data, section);
  await getButton(app, app.t('imports.open')).click();
}

export async function pickImportFile(app: App, file: ImportFile): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await getButton(app, app.t('imports.pick')).click();
  await (await fileChooser).setFiles(file);
}

export async function chooseCategory(app: App, title: string | RegExp): Promise<void> {
  await app.getByRole('button', `${app.t('directoryEditor.fields.category')}:`).click();
  await app.getByRole('radio', title).click();
}

/** Sets the last time field named `label`. */
export async function pickTime(app: App, label: string, time: string): Promise<void> {
  await app.getByRole('button', `${label}:`).last().click();
  const dialog = app.page.locator('dialog');
  await dialog.getByLabel(label).fill(time);
  await dialog.getByRole('button', { name: app.t('common.done') }).click();
}

/** `date` must be in the month that the picker opens with, or in the next one. */
export async function pickDate(app: App, label: string, date: string): Promise<void> {
  await app.getByRole('button', `${label}:`).click();
  const dialog = app.page.locator('dialog');
  await dialog.waitFor();
  const day = dialog.locator(`[data-date="${date}"]`);
  if ((await day.count()) === 0) {
    await dialog.getByRole('button', { name: 'Next month' }).click();
  }
  await day.click();
  await dialog.getByRole('button', { name: app.t('common.done') }).click();
}
