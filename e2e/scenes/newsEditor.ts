import type { App } from '../support/App';
import { getButton, selectTab } from '../support/controls';
import {
  addAttachment,
  addPicture,
  getBodyField,
  openManage,
  openPublishedNews,
  openSection,
  scheduleForTomorrow,
  writeNews,
} from '../support/manage';
import { scene } from '../support/scene';
import { expect } from '../support/test';
import type { TestData } from '../support/TestData';

async function writeBridgeNews(app: App, data: TestData): Promise<void> {
  await openManage(app, data);
  await writeNews(
    app,
    'Mill Bridge closed until Friday',
    'Bus 12 stops at the school instead. Walkers and cyclists can use the footbridge.',
  );
}

scene('editor', async ({ app, data }) => {
  await writeBridgeNews(app, data);
  await addPicture(app, 'roadworks');
});

scene('editor-invalid', async ({ app, data }) => {
  await openManage(app, data);
  await writeNews(app, '', '');
  await getButton(app, app.t('newsEditor.publish')).click();
  await expect(app.getByText(app.t('common.form.required'))).toHaveCount(2);
});

scene('editor-options', async ({ app, data }) => {
  await writeBridgeNews(app, data);
  await app.getByRole('switch', app.t('newsEditor.pin.title')).click();
  await app.getByRole('switch', app.t('newsEditor.alert.title')).click();
  await scheduleForTomorrow(app, '07:00');
  await getButton(app, app.t('newsEditor.schedule')).click();
  await expect(app.getByText(app.t('newsEditor.problems.incomplete'))).toBeVisible();
});

scene('editor-villages', async ({ app, data }) => {
  await writeBridgeNews(app, data);
  await app.getByRole('button', new RegExp(`^${app.t('newsEditor.villages')}`)).click();
  await app.getByRole('checkbox', 'Millfield').click();
  await expect(app.getByRole('checkbox', 'Millfield')).toBeChecked();
});

scene('editor-picture', async ({ app, data }) => {
  await writeBridgeNews(app, data);
  await addPicture(app, 'roadworks', 1);
  await addPicture(app, 'bus', 2);
  await app.getByRole('button', app.t('newsEditor.image.edit', { position: 1 })).click();
  await expect(app.getByRole('textbox', app.t('newsEditor.image.description'))).toBeVisible();
});

scene('editor-preview', async ({ app, data }) => {
  await writeBridgeNews(app, data);
  await addPicture(app, 'roadworks');
  await addAttachment(app, 'Diversion');
  await getButton(app, app.t('newsEditor.preview')).click();
  await expect(app.getByRole('heading', 'Mill Bridge closed')).toBeVisible();
});

scene('editor-push', async ({ app, data }) => {
  await writeBridgeNews(app, data);
  await app.getByRole('switch', app.t('newsEditor.push.title')).click();
  await getButton(app, app.t('newsEditor.publish')).click();
  await expect(app.getByText(app.t('newsEditor.push.lateDelivery'))).toBeVisible();
});

scene('editor-saving', async ({ app, data }) => {
  await writeBridgeNews(app, data);
  await app.page.route('**/news', () => {});
  await getButton(app, app.t('newsEditor.publish')).click();
  await expect(getButton(app, app.t('newsEditor.saveDraft'))).toBeDisabled();
});

scene('editor-restored-offline', async ({ app, data }) => {
  await writeBridgeNews(app, data);
  await addAttachment(app, 'Diversion');
  await app.goOffline();
  await app.restart();
  await selectTab(app, 'manage');
  await app.getByRole('button', app.t('manage.continueWriting')).click();
  await expect(app.getByText(app.t('newsEditor.offline'))).toBeVisible();
});

scene('editor-published', async ({ app, data }) => {
  await data.createNews({ title: 'Council meeting', sendPush: true });
  await openSection(app, data, 'news');
  await openPublishedNews(app, 'Council meeting');
  await expect(app.getByText(app.t('manage.news.deliveryHint'))).toBeVisible();
});

scene('editor-conflict', async ({ app, data }) => {
  const { id, title, version, status } = await data.createNews({ title: 'Council meeting' });
  await openSection(app, data, 'news');
  await openPublishedNews(app, title);
  const { api } = await data.getAccount('maintainer');
  const body = 'All are welcome. The meeting starts at seven.';
  await api.updateNews({ path: { id }, body: { title, body, version, status } });
  await getBodyField(app).fill('All are welcome. We meet in the gym.');
  await getButton(app, app.t('newsEditor.saveChanges')).click();
  await expect(app.getByText(body)).toBeVisible();
});
