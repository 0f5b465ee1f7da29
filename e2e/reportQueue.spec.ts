import { readFile } from 'node:fs/promises';

import { getButton } from './support/controls';
import { openSection } from './support/manage';
import { getBanners, launchWithNotifications } from './support/push';
import { expect, test } from './support/test';

test('a rejection needs a reply, and then reaches the author as a push', async ({
  app,
  secondApp,
  data,
}) => {
  await data.createPost({ category: 'idea', text: 'A second bench at the mill pond' });
  await launchWithNotifications(secondApp, data, { account: await data.getAccount('resident') });
  await openSection(app, data, 'reports');
  await app.getByRole('button', 'Update report no.').click();
  await app.getByRole('dialog').getByRole('radio', { name: 'Rejected' }).click();

  await getButton(app, 'Save and tell the author').click();
  await expect(app.getByText('Write a reply to explain the rejection.')).toBeVisible();

  await app.getByRole('textbox', 'Official reply').fill('The bank is private land.');
  await getButton(app, 'Save and tell the author').click();
  await getButton(app, 'Reject report').click();

  await expect(app.getByRole('radio', 'Rejected 1')).toBeVisible();
  await expect(getBanners(secondApp)).toHaveText([/The bank is private land\./]);
});

test('an editor replies from the post without changing its status', async ({ app, data }) => {
  const { id } = await data.createPost({ category: 'defect' });
  await app.launch({ account: await data.getAccount('editor'), link: `belfry://posts/${id}` });

  await app.getByRole('button', 'Update report no.').click();
  await app.getByRole('radio', 'Reply only').click();
  await app.getByRole('textbox', 'Official reply').fill('We will look at it on Friday.');
  await getButton(app, 'Save and tell the author').click();

  await expect(app.getByRole('listitem').last()).toContainText(/Received.*on Friday\./);
});

test('forwarding shares the number, text, coordinates and link', async ({ app, data }) => {
  const { data: municipality } = await data.publicApi.getMunicipality();
  const { lat, lng } = municipality.centre;
  const post = await data.createPost({
    category: 'defect',
    text: 'Pothole',
    location: { lat, lng },
  });
  await openSection(app, data, 'reports');

  await app.getByRole('button', 'Forward report no.').click();

  const dialog = app.getByRole('dialog', 'Share');
  await expect(dialog).toContainText(`Report no. ${post.report?.number} Pothole`);
  await expect(dialog).toContainText(`${lat.toFixed(5)}, ${lng.toFixed(5)}`);
  await expect(dialog).toContainText(`/share/posts/${post.id}`);
});

test('the export is a UTF-8 file that Excel recognizes', async ({ app, data }) => {
  await data.createPost({ category: 'defect', text: 'Schlagloch in der Mühlstraße' });
  await openSection(app, data, 'reports');

  await getButton(app, 'Export').click();
  const download = app.page.waitForEvent('download');
  await app.getByRole('dialog', 'Share').getByRole('link').click();

  const actual = await readFile(await (await download).path(), 'utf8');
  expect(actual).toMatch(/^\uFEFF[^\uFEFF]*Schlagloch in der Mühlstraße/);
});
