import { readFile } from 'node:fs/promises';

import type { App } from './support/App';
import { openProfileRow } from './support/profile';
import { expect, test } from './support/test';

async function deleteAccount(app: App): Promise<void> {
  await openProfileRow(app, 'Delete account');
  await app.getByRole('button', 'Delete for good').click();
  await expect(app.getByRole('button', 'Sign in or register')).toBeVisible();
}

test('deleting the account removes its posts and hearts', async ({ app, data }) => {
  const account = await data.createAccount();
  const otherPost = await data.createPost();
  await data.createPost({ author: account });
  await account.api.addHeart({ path: { id: otherPost.id } });
  await app.launch({ account });

  await deleteAccount(app);

  const { data: feed } = await data.publicApi.listPosts();
  expect(feed.items).toMatchObject([{ id: otherPost.id, heartCount: 0 }]);
  await expect(account.api.getMe()).rejects.toThrow();
});

test('deleting the account leaves nothing of it on the phone', async ({ app, data }) => {
  const account = await data.createAccount({ displayName: 'Greta Lind' });
  await data.createPost({ author: account, text: 'Ladder to lend' });
  await app.launch({ account });
  await app.getByRole('tab', 'Board').click();
  await expect(app.getByText('Ladder to lend')).toBeVisible();

  await deleteAccount(app);

  const traces = new RegExp(`Greta Lind|Ladder to lend|${account.user.id}`);
  await expect
    .poll(() => app.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(traces);
});

test('"Download my data" shares a JSON file with the posts', async ({ app, data }) => {
  await data.createPost({ text: 'Ladder to lend' });
  await app.launch({ account: await data.getAccount('resident') });

  await openProfileRow(app, 'Download my data');
  const download = app.page.waitForEvent('download');
  await app.getByRole('link', 'belfry-my-data.json').click();

  const actual: unknown = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(actual).toMatchObject({ posts: [{ text: 'Ladder to lend' }] });
});

test('an unmuted author is on the board again', async ({ app, data }) => {
  const author = await data.createAccount({ displayName: 'Greta Lind' });
  await data.createPost({ author, text: 'Ladder to lend' });
  const account = await data.getAccount('resident');
  await account.api.muteUser({ path: { id: author.user.id } });
  await app.launch({ account });

  await openProfileRow(app, 'Muted authors');
  await app.getByRole('button', 'Unmute Greta Lind').click();
  await expect(app.getByText('Nobody is muted')).toBeVisible();
  await app.getByRole('button', 'Back').click();
  await app.getByRole('tab', 'Board').click();

  await expect(app.getByText('Ladder to lend')).toBeVisible();
});

test('the privacy text is readable after an offline restart', async ({ app }) => {
  await app.launch();
  await expect(app.getByRole('heading', 'Ammerbrook')).toBeVisible();
  await app.goOffline();
  await app.restart();

  await openProfileRow(app, 'Privacy');

  await expect(app.getByText('keyed hash')).toBeVisible();
});
