import { getButton } from './support/controls';
import { buildCalendarFile, buildCsvFile, openImport, pickImportFile } from './support/imports';
import { chooseCategory } from './support/managePortal';
import { expect, test } from './support/test';

test('a spreadsheet is imported with a corrected column', async ({ app, data }) => {
  await openImport(app, data, 'directory');
  await pickImportFile(app, buildCsvFile(['Name;Whereabouts', 'Bakery Sun;School Lane 4']));

  await chooseCategory(app, 'Shopping');
  await app.getByRole('button', 'Whereabouts').click();
  await app.getByRole('radio', 'Address').click();
  await getButton(app, 'Import 1 entry').click();
  await getButton(app, 'Done').click();

  await expect(app.getByRole('button', /Bakery Sun\s*School Lane 4/)).toBeVisible();
});

test('a spreadsheet in Windows text is imported after one tap', async ({ app, data }) => {
  await openImport(app, data, 'directory');
  await pickImportFile(app, buildCsvFile(['Name;Category', 'Café Müller;Gastronomy'], 'latin1'));

  await getButton(app, 'Read as Windows text').click();
  await getButton(app, 'Import 1 entry').click();
  await getButton(app, 'Done').click();

  await expect(app.getByRole('button', 'Café Müller')).toBeVisible();
});

test('an import asks before it overwrites a manual correction', async ({ app, data }) => {
  await data.createEntry({ name: 'Bakery Sun', address: 'School Lane 4' });
  const file = buildCsvFile(['Name;Category;Address', 'Bakery Sun;Shopping;Mill Road 1']);
  await openImport(app, data, 'directory');
  await pickImportFile(app, file);

  await expect(app.getByText('1 manual correction would be lost')).toBeVisible();
  await getButton(app, 'Import 1 entry').click();
  await getButton(app, 'Overwrite and import').click();
  await getButton(app, 'Done').click();

  await expect(app.getByRole('button', /Bakery Sun\s*Mill Road 1/)).toBeVisible();
});

test('one correction maps all summaries that differ only in their date', async ({ app, data }) => {
  const file = buildCalendarFile([
    ['Tour 01', 1],
    ['Tour 08', 8],
    ['Tour 15', 15],
  ]);
  await openImport(app, data, 'waste');
  await pickImportFile(app, file);

  await app.getByRole('button', 'And 2 like it').click();
  await app.getByRole('checkbox', 'Glass').click();
  await getButton(app, 'Done').click();
  await getButton(app, 'Import 3 dates').click();
  await getButton(app, 'Done').click();

  await expect(app.getByRole('button', 'Glass')).toHaveCount(3);
});

test('a calendar in Windows text is imported for two villages', async ({ app, data }) => {
  await openImport(app, data, 'waste');
  await pickImportFile(app, buildCalendarFile([['Restmüll', 2]], 'latin1'));

  await getButton(app, 'Read as Windows text').click();
  await app.getByRole('checkbox', 'Ashgrove').click();
  await getButton(app, 'Import 2 dates').click();
  await getButton(app, 'Done').click();
  await app.getByRole('radio', 'Ashgrove').click();

  await expect(app.getByRole('button', 'Residual waste')).toBeVisible();
});
