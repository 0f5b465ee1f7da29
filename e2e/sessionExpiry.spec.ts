import { getButton } from './support/controls';
import { openSection } from './support/manage';
import { signIn } from './support/signIn';
import { expect, test } from './support/test';

test('an edit is kept through the sign-in that follows an expired session', async ({
  app,
  backend,
  data,
}) => {
  const account = await data.getAccount('resident');
  const { id } = await data.createPost();
  await app.launch({ account, link: `belfry://posts/${id}` });
  await getButton(app, 'Edit').click();
  await app.getByRole('textbox', 'Your message').fill('The ladder is taken');
  await data.runSql('DELETE FROM sessions');

  await getButton(app, 'Save').click();
  await signIn(app, backend, account.user.email);
  await getButton(app, 'Save').click();

  await expect(app.page.getByTestId('post-detail').getByText('The ladder is taken')).toBeVisible();
});

test('an editor’s reply is kept through the sign-in that follows an expired session', async ({
  app,
  backend,
  data,
}) => {
  const { user } = await data.getAccount('editor');
  await data.createPost({ category: 'defect' });
  await openSection(app, data, 'reports');
  await app.getByRole('button', 'Update report no.').click();
  await app.getByRole('textbox', 'Official reply').fill('The crew comes on Friday.');
  await data.runSql('DELETE FROM sessions');

  await getButton(app, 'Save and tell the author').click();
  await signIn(app, backend, user.email);

  await expect(app.getByRole('textbox', 'Official reply')).toHaveValue('The crew comes on Friday.');
});
