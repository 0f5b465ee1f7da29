import { expectCards, openBoard } from './support/board';
import { getButton } from './support/controls';
import { openManage, openSection, selectSection } from './support/manage';
import { expect, test } from './support/test';

test('three flags take a post off the board and into the editors’ queue', async ({
  app,
  secondApp,
  data,
}) => {
  await data.createPost({ text: 'Ladder to lend' });
  const { id } = await data.createPost({ text: 'Cheap watches' });
  await openBoard(secondApp);
  await expectCards(secondApp, ['Cheap watches', 'Ladder to lend']);

  for (const note of ['An advert', 'Posted daily', 'Not from here']) {
    await app.launch({ account: await data.createAccount(), link: `belfry://posts/${id}` });
    await app.getByRole('button', 'Report content').click();
    await app.getByRole('radio', 'Spam or advertising').click();
    await app.getByRole('textbox', 'Note').fill(note);
    await app.getByRole('button', 'Send to the town hall').click();
    await expect(app.getByText('Thank you.')).toBeVisible();
  }

  await expectCards(secondApp, ['Ladder to lend']);
  await openManage(app, data);
  await expect(app.getByRole('tab', 'Manage')).toContainText('1');
  await selectSection(app, 'flagged');
  const card = app.getByRole('button', 'Cheap watches');
  await expect(card).toContainText('Hidden automatically');
  await expect(card).toContainText('Posted daily');
});

test('a restored post returns to the board', async ({ app, secondApp, data }) => {
  const { id } = await data.createPost({ text: 'Ladder to lend' });
  const { api } = await data.getAccount('editor');
  await api.setPostVisibility({ path: { id }, body: { visibility: 'hidden', reason: 'Advert' } });
  await openBoard(secondApp);
  await openSection(app, data, 'flagged');

  await app.getByRole('radio', 'Hidden').click();
  await app.getByRole('button', 'Restore').click();

  await expectCards(secondApp, ['Ladder to lend']);
});

test('the author reads why an editor hid their post', async ({ app, secondApp, data }) => {
  const link = `belfry://posts/${(await data.createPost()).id}`;
  await app.launch({ account: await data.getAccount('editor'), link });

  await app.getByRole('button', 'Hide post').click();
  await app.getByRole('textbox', 'Reason').fill('It shows a number plate.');
  await app.getByRole('dialog').getByRole('button', { name: 'Hide post' }).click();

  await expect(app.getByRole('button', 'Restore post')).toBeVisible();
  await secondApp.launch({ account: await data.getAccount('resident'), link });
  await expect(secondApp.getByText('Reason: It shows a number plate.')).toBeVisible();
});

test('a block appears in the log with its reason', async ({ app, data }) => {
  await data.createAccount({ displayName: 'Rick Stone' });
  await openSection(app, data, 'people');
  await app.getByRole('searchbox').fill('rick');
  await app.getByRole('button', 'Rick Stone').click();

  await app.getByRole('button', 'Block from posting').click();
  await app.getByRole('textbox', 'Reason').fill('Repeated adverts');
  await getButton(app, 'Block').click();
  await expect(getButton(app, 'Unblock')).toBeVisible();

  await getButton(app, 'Back').click();
  await getButton(app, 'Back').click();
  await selectSection(app, 'log');
  await expect(app.getByText('Account blocked')).toBeVisible();
  await expect(app.getByText('Repeated adverts')).toBeVisible();
});

test('a resident who is made an editor gets the Manage tab', async ({ app, secondApp, data }) => {
  await secondApp.launch({ account: await data.createAccount({ displayName: 'Rita Berg' }) });
  await openSection(app, data, 'people', 'maintainer');
  await app.getByRole('button', 'Rita Berg').click();

  await app.getByRole('radio', /^Editor/).click();
  await getButton(app, 'Change role').click();
  await expect(app.getByText('The role was changed')).toBeVisible();

  await secondApp.restart();
  await expect(secondApp.getByRole('tab', 'Manage')).toBeVisible();
});

test('the last maintainer cannot give up the role', async ({ app, data }) => {
  await openSection(app, data, 'people', 'maintainer');
  await app.getByRole('button', 'maintainer@example.org').click();

  await app.getByRole('radio', /^Resident/).click();
  await getButton(app, 'Change role').click();

  await expect(app.getByRole('dialog').getByRole('alert')).toContainText('maintainer');
});
