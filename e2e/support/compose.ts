import { expect } from 'playwright/test';

import { renderPicture } from '../../dev/demo/pictures';
import type { Location, PostCategory } from '../../src/services/api/generated';
import type { App } from './App';
import { chooseFile, getButton, pressButton, selectTab } from './controls';

export const schoolLane: Location = { lat: 49.6184, lng: 10.4172 };
/** 50 m north of `schoolLane`. */
export const schoolGate: Location = { lat: 49.61885, lng: 10.4172 };

/** From any tab. */
export async function openCompose(app: App): Promise<void> {
  await selectTab(app, 'board');
  await pressButton(app, app.t('board.newPost'));
}

/** From any tab, for a signed-in resident without a draft. */
export async function openForm(app: App, category: PostCategory): Promise<void> {
  await openCompose(app);
  await app.getByRole('button', app.t(`board.categories.${category}.description`)).click();
}

export function enterMessage(app: App, text: string): Promise<void> {
  return app.getByRole('textbox', app.t('compose.message.label')).fill(text);
}

export async function pickFromGallery(app: App, file: File): Promise<void> {
  await chooseFile(app, getButton(app, app.t('compose.media.sources.gallery')), file);
}

/** Enters `text` and attaches a photo. */
export async function fillForm(app: App, text: string): Promise<void> {
  await enterMessage(app, text);
  await pickFromGallery(app, await renderPicture('pothole', 600));
  await expect(app.getByRole('img', app.t('compose.media.image'))).toBeVisible();
}

export function submitForm(app: App): Promise<void> {
  return pressButton(app, app.t('compose.submit'));
}

/** Grants the location permission, and puts the phone at the given position. */
export async function setDevicePosition(app: App, { lat, lng }: Location): Promise<void> {
  await app.page.context().grantPermissions(['geolocation']);
  await app.page.context().setGeolocation({ latitude: lat, longitude: lng });
}

/** Holds every upload back until the returned function is called. */
export async function delayUploads(app: App): Promise<() => void> {
  let release = (): void => undefined;
  const released = new Promise<void>(resolve => (release = resolve));
  await app.page.route('**/media', route => released.then(() => route.fallback()));
  return release;
}
