import { openBoard, waitUntilBoardIsCached } from './support/board';
import { selectTab } from './support/controls';
import { signIn } from './support/signIn';
import { expect, test } from './support/test';
import type { TestData } from './support/TestData';

async function countHeartRows(data: TestData): Promise<number> {
  return (await data.runSql('SELECT 1 FROM hearts')).length;
}

test('a second tap removes the heart', async ({ app, data }) => {
  await data.createPost();
  await openBoard(app, { account: await data.createAccount() });
  const heart = app.getByRole('checkbox', 'Heart');

  await heart.click();
  await expect(heart).toHaveAccessibleName('Heart, 1 so far');
  await expect.poll(() => countHeartRows(data)).toBe(1);
  await heart.click();

  await expect(heart).toHaveAccessibleName('Heart, 0 so far');
  await expect.poll(() => countHeartRows(data)).toBe(0);
});

test('a heart given offline is kept and sent after reconnecting', async ({ app, data }) => {
  const { id } = await data.createPost();
  await openBoard(app, { account: await data.createAccount() });
  await waitUntilBoardIsCached(app);
  await app.goOffline();
  await app.getByRole('checkbox', 'Heart').click();

  await app.restart();
  await selectTab(app, 'board');
  await expect(app.getByRole('checkbox', 'Heart, 1 so far')).toBeChecked();
  await app.goOnline();

  await expect
    .poll(async () => (await data.publicApi.getPost({ path: { id } })).data.heartCount)
    .toBe(1);
  await expect(app.getByRole('checkbox', 'Heart, 1 so far')).toBeChecked();
});

test("another resident's heart appears live", async ({ app, data }) => {
  const { id } = await data.createPost();
  await openBoard(app);
  await waitUntilBoardIsCached(app);

  await (await data.createAccount()).api.addHeart({ path: { id } });

  await expect(app.getByRole('checkbox', 'Heart, 1 so far')).not.toBeChecked();
});

test('the heart that asked for sign-in is given afterwards', async ({ app, data, backend }) => {
  await data.createPost();
  const { email } = (await data.createAccount()).user;
  await openBoard(app);

  await app.getByRole('checkbox', 'Heart').click();
  await signIn(app, backend, email);

  await expect(app.getByRole('checkbox', 'Heart, 1 so far')).toBeChecked();
  await expect.poll(() => countHeartRows(data)).toBe(1);
});
