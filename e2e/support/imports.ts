import type { App } from './App';
import { getButton } from './controls';
import { getFutureDate } from './dates';
import { openPortalSection } from './managePortal';
import type { TestData } from './TestData';

interface ImportFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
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

export async function openImport(
  app: App,
  data: TestData,
  section: 'directory' | 'waste',
): Promise<void> {
  await openPortalSection(app, data, section);
  await getButton(app, app.t('imports.open')).click();
}

export async function pickImportFile(app: App, file: ImportFile): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await getButton(app, app.t('imports.pick')).click();
  await (await fileChooser).setFiles(file);
}
