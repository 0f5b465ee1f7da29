import type { App } from './App';
import { selectTab } from './controls';

/** Opens the Profile tab, then presses the row whose name contains `title`. */
export async function openProfileRow(app: App, title: string): Promise<void> {
  await selectTab(app, 'profile');
  await app.getByRole('button', title).click();
}
