import type { Locator } from 'playwright/test';

import type { App } from './App';

export function getButton(app: App, name: string): Locator {
  return app.page.getByRole('button', { name, exact: true });
}

export function pressButton(app: App, name: string): Promise<void> {
  return getButton(app, name).click();
}

export function selectTab(
  app: App,
  tab: 'news' | 'board' | 'service' | 'manage' | 'profile',
): Promise<void> {
  return app.getByRole('tab', app.t(`common.tabs.${tab}`)).click();
}

/** Presses `button`, and answers the file chooser that it opens with `file`. */
export async function chooseFile(
  app: App,
  button: Locator,
  file: File,
  name = file.name,
): Promise<void> {
  const chooser = app.page.waitForEvent('filechooser');
  await button.click();
  const buffer = Buffer.from(await file.arrayBuffer());
  await (await chooser).setFiles({ name, mimeType: file.type, buffer });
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
