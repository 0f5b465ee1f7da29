import type { App } from './App';

export function openProfile(app: App): Promise<void> {
  return app.getByRole('tab', app.t('common.tabs.profile')).click();
}

/** Opens the Profile tab, then presses the row whose name contains `title`. */
export async function openProfileRow(app: App, title: string): Promise<void> {
  await openProfile(app);
  await app.getByRole('button', title).click();
}
