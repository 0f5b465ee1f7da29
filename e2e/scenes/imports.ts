import type { App } from '../support/App';
import { getButton } from '../support/controls';
import { buildCalendarFile, buildCsvFile, openImport, pickImportFile } from '../support/imports';
import { scene } from '../support/scene';
import { expect } from '../support/test';
import type { TestData } from '../support/TestData';

const spreadsheetLines = [
  'Name;Category;Address;Opening hours',
  'Café Müller;Gastronomy;Church Road 2;Mon-Fri 9-5',
  'Bakery Sun;Shopping;Mill Road 1;',
  'Linden Garage;Motoring;Station Road 7;',
];

const calendarFile = buildCalendarFile([
  ['Restmüll / Bio', 2],
  ['Restmüll / Bio', 16],
  ['Papier KW 3', 4],
  ['Papier KW 7', 32],
  ['Papier KW 11', 60],
  ['Feiertag', 20],
]);

async function previewSpreadsheet(app: App, data: TestData): Promise<void> {
  await data.createEntry({ name: 'Bakery Sun', address: 'School Lane 4' });
  await openImport(app, data, 'directory');
  await pickImportFile(app, buildCsvFile(spreadsheetLines));
}

async function previewCalendar(app: App, data: TestData): Promise<void> {
  await openImport(app, data, 'waste');
  await pickImportFile(app, calendarFile);
}

scene('import-directory-start', async ({ app, data }) => {
  await openImport(app, data, 'directory');
  await expect(app.getByText(app.t('imports.directory.introTitle'))).toBeVisible();
});

scene('import-checking', async ({ app, data }) => {
  await app.page.route('**/preview?*', () => undefined);
  await previewCalendar(app, data);
  await expect(getButton(app, app.t('imports.checking'))).toBeVisible();
});

scene('import-invalid-encoding', async ({ app, data }) => {
  await openImport(app, data, 'directory');
  await pickImportFile(app, buildCsvFile(spreadsheetLines, 'latin1'));
  await expect(getButton(app, app.t('imports.readAsWindowsText'))).toBeVisible();
});

scene('import-wrong-file', async ({ app, data }) => {
  await openImport(app, data, 'waste');
  await pickImportFile(app, buildCsvFile(spreadsheetLines));
  await expect(app.getByText(app.t('imports.previewFailed'))).toBeVisible();
});

scene('import-directory-preview', async ({ app, data }) => {
  await previewSpreadsheet(app, data);
  await expect(app.getByRole('alert')).toBeVisible();
});

scene('import-directory-rows', async ({ app, data }) => {
  await previewSpreadsheet(app, data);
  await app.getByText('Linden Garage').scrollIntoViewIfNeeded();
  await expect(app.getByText(app.t('imports.overwrite.badge'))).toBeVisible();
});

scene('import-overwrite-question', async ({ app, data }) => {
  await previewSpreadsheet(app, data);
  await getButton(app, app.t('imports.directory.apply', { count: 2 })).click();
  await expect(getButton(app, app.t('imports.overwrite.confirm'))).toBeVisible();
});

scene('import-waste-preview', async ({ app, data }) => {
  await previewCalendar(app, data);
  await expect(app.getByRole('button', 'Papier KW')).toBeVisible();
});

scene('import-waste-mapping', async ({ app, data }) => {
  await previewCalendar(app, data);
  await app.getByRole('button', 'Restmüll / Bio').click();
  await expect(app.getByRole('checkbox', app.t('waste.types.organic'))).toBeChecked();
});

scene('import-finished', async ({ app, data }) => {
  await previewCalendar(app, data);
  await getButton(app, app.t('imports.waste.apply', { count: 7 })).click();
  await expect(app.getByText(app.t('imports.finished.title'))).toBeVisible();
});
