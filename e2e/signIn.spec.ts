import { createWrongCode, enterCode, requestCode, signIn } from './support/signIn';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, data }) => {
  const post = await data.createPost({ category: 'jobs' });
  await app.launch({ link: `belfry://posts/${post.id}` });
  await app.getByRole('checkbox', 'Give a heart').click();
});

test('a new resident registers, and the heart that asked for sign-in is given', async ({
  app,
  backend,
  data,
}) => {
  await signIn(app, backend, 'anna@example.org');
  await app.getByRole('textbox', 'Display name').fill('Anna K.');
  await app.getByRole('checkbox', 'I accept the board rules').click();
  await app.getByRole('button', 'Continue').click();

  await expect
    .poll(async () => (await data.publicApi.listPosts()).data.items[0]?.heartCount)
    .toBe(1);
});

test('a resident signs in with the right code after a wrong one', async ({
  app,
  backend,
  data,
}) => {
  const { user } = await data.createAccount();
  const code = await requestCode(app, backend, user.email);
  await enterCode(app, createWrongCode(code));
  await expect(app.getByText('That code is not right')).toBeVisible();

  await enterCode(app, code);

  await expect(app.getByRole('checkbox')).toBeChecked();
});

test('a resident stays signed in after a restart', async ({ app, backend, data }) => {
  const { user } = await data.createAccount();
  await signIn(app, backend, user.email);
  await expect(app.getByRole('checkbox')).toBeChecked();
  const post = await data.createPost({ category: 'jobs' });

  await app.restart({ link: `belfry://posts/${post.id}` });
  await app.getByRole('checkbox', 'Give a heart').click();

  await expect(app.getByRole('checkbox')).toBeChecked();
});
