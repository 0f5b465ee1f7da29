import { scene } from '../support/scene';
import { createWrongCode, enterCode, requestCode, signIn } from '../support/signIn';
import { expect } from '../support/test';

const email = 'anna@example.org';

scene.beforeEach(async ({ app, data }) => {
  const post = await data.createPost({ category: 'jobs' });
  await app.launch({ link: `belfry://posts/${post.id}` });
  await app.getByRole('checkbox', app.t('post.heart.give')).click();
});

scene('sign-in-email', async ({ app }) => {
  await expect(app.getByRole('heading', app.t('auth.email.heading'))).toBeVisible();
});

scene('sign-in-offline', async ({ app }) => {
  await app.goOffline();
  await app.getByRole('textbox').fill(email);
  await app.getByRole('button', app.t('auth.email.submit')).click();
  await expect(app.getByText(app.t('status.unavailable'))).toBeVisible({ timeout: 30_000 });
});

scene('sign-in-code', async ({ app, backend }) => {
  await requestCode(app, backend, email);
  await enterCode(app, '481');
  await expect(app.getByRole('textbox')).toHaveValue('481');
});

scene('sign-in-wrong-code', async ({ app, backend }) => {
  await enterCode(app, createWrongCode(await requestCode(app, backend, email)));
  await expect(app.getByRole('alert')).toBeVisible();
});

scene('sign-in-new-account', async ({ app, backend }) => {
  await signIn(app, backend, email);
  await expect(app.getByRole('heading', app.t('auth.profile.heading'))).toBeVisible();
});

scene('sign-in-rules', async ({ app, backend }) => {
  await signIn(app, backend, email);
  await app.getByRole('button', app.t('auth.profile.readRules')).click();
  await expect(app.getByRole('dialog')).toBeVisible();
});
