import type { App } from './App';
import { expect } from './test';

export async function searchPortal(app: App, text: string): Promise<void> {
  await app.getByRole('searchbox', app.t('service.search')).fill(text);
}

/** Opens the entry from Service home, through the search. */
export async function openEntry(app: App, name: string): Promise<void> {
  await searchPortal(app, name);
  await app.getByRole('button', name).first().click();
  await expect(app.getByRole('heading', name)).toBeVisible();
}

/** Waits until a restart would find the directory, the waste dates and the villages. */
export async function waitForOfflinePortal(app: App): Promise<void> {
  await app.page.waitForFunction(() =>
    ['directory', 'waste', 'municipality'].every(key => localStorage.getItem(`storage:${key}`)),
  );
}
