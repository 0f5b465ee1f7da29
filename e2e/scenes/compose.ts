import { renderVideo } from '../../dev/demo/renderVideo';
import {
  delayUploads,
  enterMessage,
  fillForm,
  openCompose,
  openForm,
  pickFromGallery,
  schoolGate,
  schoolLane,
  setDevicePosition,
  submitForm,
} from '../support/compose';
import { pressButton } from '../support/controls';
import { scene } from '../support/scene';
import { expect } from '../support/test';

const text = 'Big pothole outside the school';

scene.beforeEach(async ({ app, data }) => {
  const account = await data.getAccount('resident');
  await app.launch({ account, permissions: { camera: 'denied' } });
});

scene('compose-topics', async ({ app }) => {
  await openCompose(app);
  await expect(app.getByRole('heading', app.t('compose.category.heading'))).toBeVisible();
});

scene('compose-report', async ({ app }) => {
  await openForm(app, 'defect');
  await enterMessage(app, text);
  await expect(app.getByText(app.t('compose.location.unplaced'))).toBeVisible();
});

scene('compose-similar-reports', async ({ app, data }) => {
  const category = 'defect';
  await data.createPost({ category, text: 'Deep pothole in School Lane', location: schoolGate });
  await data.createPost({ category, text: 'Another big pothole at the bus stop' });
  await setDevicePosition(app, schoolLane);
  await openForm(app, category);
  await enterMessage(app, text);
  await pressButton(app, app.t('compose.similar.count', { count: 2 }));
  await expect(app.page.getByTestId('similar-reports')).toBeInViewport();
});

scene('compose-pin-picker', async ({ app }) => {
  await openForm(app, 'defect');
  await pressButton(app, app.t('compose.location.move'));
  await expect(app.getByText(app.t('compose.location.mapHint'))).toBeVisible();
});

scene('compose-outside-map', async ({ app }) => {
  await setDevicePosition(app, { lat: 52.52, lng: 13.4 });
  await openForm(app, 'idea');
  await app.getByText(app.t('compose.location.usesCentre')).scrollIntoViewIfNeeded();
  await expect(app.getByText(app.t('compose.location.problems.outsideMap'))).toBeVisible();
});

scene('compose-location-denied', async ({ app }) => {
  await openForm(app, 'defect');
  await pressButton(app, app.t('compose.location.locate'));
  await expect(app.getByText(app.t('compose.location.problems.denied'))).toBeVisible();
});

scene('compose-camera-denied', async ({ app }) => {
  await openForm(app, 'help');
  await pressButton(app, app.t('compose.media.sources.photo'));
  await expect(app.getByText(app.t('compose.media.denied.camera'))).toBeVisible();
});

scene('compose-invalid', async ({ app }) => {
  await openForm(app, 'defect');
  await pressButton(app, app.t('compose.location.omit'));
  await submitForm(app);
  await expect(app.getByText(app.t('compose.message.empty'))).toBeVisible();
});

scene('compose-video', async ({ app }) => {
  await openForm(app, 'leisure');
  await enterMessage(app, 'Who joins our Sunday walk?');
  await pickFromGallery(app, await renderVideo('hiking', 2));
  await expect(app.getByText(app.t('compose.media.play'))).toBeVisible();
});

scene('compose-video-too-long', async ({ app }) => {
  await openForm(app, 'leisure');
  await pickFromGallery(app, await renderVideo('hiking', 61));
  await expect(app.getByRole('alert')).toBeVisible();
});

scene('compose-blocked', async ({ app, data }) => {
  await data.runSql('UPDATE users SET blocked = true');
  await app.restart();
  await openCompose(app);
  await expect(app.getByText(app.t('compose.blocked.title'))).toBeVisible();
});

scene.describe('with a complete draft', () => {
  scene.beforeEach(async ({ app }) => {
    await openForm(app, 'defect');
    await fillForm(app, text);
  });

  scene('compose-resumed-offline', async ({ app }) => {
    await app.goOffline();
    await pressButton(app, app.t('common.close'));
    await pressButton(app, app.t('board.newPost'));
    await expect(app.getByText(app.t('compose.draft.resumed'))).toBeVisible();
  });

  scene('compose-discard', async ({ app }) => {
    await pressButton(app, app.t('compose.draft.discard'));
    await expect(app.getByRole('dialog')).toBeVisible();
  });

  scene('compose-sending', async ({ app }) => {
    await delayUploads(app);
    await submitForm(app);
    await expect(app.getByRole('progressbar')).toBeVisible();
  });

  scene('compose-sending-on-board', async ({ app }) => {
    await delayUploads(app);
    await submitForm(app);
    await pressButton(app, app.t('common.close'));
    await expect(app.page.getByTestId('board').getByRole('progressbar')).toBeVisible();
  });

  scene('compose-sent', async ({ app }) => {
    await submitForm(app);
    await expect(app.page.getByTestId('board').getByText(text)).toBeVisible();
  });

  scene('compose-failed', async ({ app }) => {
    await app.page.route('**/posts', route => route.abort());
    await submitForm(app);
    await expect(app.getByText(app.t('compose.failure.title'))).toBeVisible();
  });

  scene('compose-session-expired', async ({ app, data }) => {
    await data.runSql('DELETE FROM sessions');
    await submitForm(app);
    await pressButton(app, app.t('common.back'));
    await expect(app.getByRole('heading', app.t('compose.signedOut.title'))).toBeVisible();
  });
});
