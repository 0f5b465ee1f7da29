import type { Locator } from 'playwright/test';

import { renderPicture, type PictureName } from '../../dev/demo/pictures';
import { renderPdf } from '../../dev/demo/renderPdf';
import type { App } from './App';
import { chooseFile, pickDate, pickTime, selectTab } from './controls';
import { getFutureDate } from './dates';
import { expect } from './test';
import type { TestData } from './TestData';

export type ManageSection = 'news' | 'reports' | 'flagged' | 'people' | 'log';

export async function openManage(
  app: App,
  data: TestData,
  role: 'editor' | 'maintainer' = 'editor',
): Promise<void> {
  await app.launch({ account: await data.getAccount(role), permissions: { gallery: 'granted' } });
  await selectTab(app, 'manage');
}

export async function selectSection(app: App, section: ManageSection): Promise<void> {
  await app.getByRole('button', new RegExp(`^${app.t(`manage.${section}.title`)}`)).click();
}

export async function openSection(
  app: App,
  data: TestData,
  section: ManageSection,
  role?: 'editor' | 'maintainer',
): Promise<void> {
  await openManage(app, data, role);
  await selectSection(app, section);
}

export function getBodyField(app: App): Locator {
  return app.getByRole('textbox', app.t('newsEditor.body'));
}

/** Starts from the Manage tab. */
export async function writeNews(app: App, title: string, body: string): Promise<void> {
  await app.getByRole('button', app.t('manage.writeNews')).click();
  await app.getByRole('textbox', app.t('newsEditor.title')).fill(title);
  await getBodyField(app).fill(body);
}

/** Starts from the news lists. */
export async function openPublishedNews(app: App, title: string): Promise<void> {
  await app.getByRole('radio', app.t('manage.news.statuses.published')).click();
  await app.getByRole('button', title).click();
  await expect(getBodyField(app)).toBeVisible();
}

/** `time` is `HH:MM` in the municipality's zone. */
export async function scheduleForTomorrow(app: App, time: string): Promise<void> {
  await app.getByRole('switch', app.t('newsEditor.later.title')).click();
  await pickDate(app, app.t('newsEditor.later.date'), getFutureDate(1));
  await pickTime(app, app.t('newsEditor.later.time'), time);
}

export async function addPicture(app: App, name: PictureName, position = 1): Promise<void> {
  await app.getByRole('button', app.t('newsEditor.files.add.image')).click();
  const button = app.getByRole('button', app.t('newsEditor.files.pickImage'));
  await chooseFile(app, button, await renderPicture(name), `${name}.jpg`);
  await expect(app.getByRole('button', app.t('newsEditor.image.edit', { position }))).toBeVisible();
}

export async function addAttachment(app: App, title: string): Promise<void> {
  const file = await renderPdf({ title, introduction: '', rows: [['Bus 12', 'School']] });
  const button = app.getByRole('button', app.t('newsEditor.files.add.attachment'));
  await chooseFile(app, button, file, `${title}.pdf`);
  await expect(app.getByText(title, { exact: true })).toBeVisible();
}
