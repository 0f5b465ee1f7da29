import { renderVideo } from '../dev/demo/renderVideo';
import { expectCards, getCard, openBoard, openMyPosts } from './support/board';
import { expect, test } from './support/test';

test('an own post of 25 hours can be deleted but not edited', async ({ app, data }) => {
  const author = await data.createAccount();
  const { id } = await data.createPost({ author, ageHours: 25 });

  await app.launch({ account: author, link: `belfry://posts/${id}` });

  await expect(app.getByRole('button', 'Delete')).toBeVisible();
  await expect(app.getByRole('button', 'Edit')).toHaveCount(0);
});

test('an edit shows in the feed', async ({ app, data }) => {
  const author = await data.createAccount();
  await data.createPost({ author, text: 'Ladder to lend' });
  await openBoard(app, { account: author });
  await app.getByText('Ladder to lend').click();

  await app.getByRole('button', 'Edit').click();
  await app.getByRole('textbox', 'Your message').fill('Two ladders to lend');
  await app.getByRole('button', 'Save').click();
  await app.getByRole('button', 'Back').click();

  await expect(getCard(app, 'Two ladders to lend')).toContainText('edited');
});

test('a deleted post leaves the feed', async ({ app, data }) => {
  const author = await data.createAccount();
  await data.createPost({ author, text: 'Ladder to lend' });
  await openBoard(app, { account: author });
  await app.getByText('Ladder to lend').click();

  await app.getByRole('button', 'Delete').click();
  await app.getByRole('button', 'Delete post').click();

  await expect(app.getByRole('heading', 'No posts yet')).toBeVisible();
});

test('a report with a reply is withdrawn and keeps the reply', async ({ app, data }) => {
  const author = await data.createAccount();
  const { id } = await data.createPost({ author, category: 'defect', text: 'Pothole' });
  const { api } = await data.getAccount('editor');
  await api.setReportStatus({
    path: { id },
    body: { status: 'in_progress', officialReply: 'On Wednesday.' },
  });
  await openBoard(app, { account: author });
  await app.getByText('Pothole').click();

  await app.getByRole('button', 'Delete').click();
  await app.getByRole('button', 'Withdraw report').click();
  await getCard(app, 'Withdrawn by author').getByRole('button').click();

  await expect(app.getByText('On Wednesday.')).toBeVisible();
  await expect(app.getByText('Pothole')).toHaveCount(0);
});

test('an official reply appears live in the timeline', async ({ app, data }) => {
  const { id } = await data.createPost({ category: 'defect' });
  const { api } = await data.getAccount('editor');
  await app.launch({ link: `belfry://posts/${id}` });
  await expect(app.getByRole('listitem')).toHaveText([/Received/]);

  await api.setReportStatus({
    path: { id },
    body: { status: 'in_progress', officialReply: 'On Wednesday.' },
  });

  await expect(app.getByRole('listitem')).toHaveText([/Received/, /In progress.*On Wednesday/]);
});

test('flagging a post can mute its author', async ({ app, data }) => {
  const author = await data.createAccount({ displayName: 'Rick S.' });
  await data.createPost({ text: 'Ladder to lend' });
  await data.createPost({ author, text: 'Cheap watches' });
  await data.createPost({ author, text: 'Cheap loans' });
  await openBoard(app, { account: await data.createAccount() });
  await app.getByText('Cheap loans').click();

  await app.getByRole('button', 'Report content').click();
  await app.getByRole('radio', 'Spam or advertising').click();
  await app.getByRole('textbox', 'Note').fill('Posted twice');
  await app.getByRole('checkbox', 'Mute Rick S.').click();
  await app.getByRole('button', 'Send to the town hall').click();

  await expectCards(app, ['Ladder to lend']);
  const { data: queue } = await (await data.getAccount('editor')).api.listFlaggedPosts();
  expect(queue.items).toMatchObject([{ flags: [{ reason: 'spam', note: 'Posted twice' }] }]);
});

test('the author finds a hidden post and its reason under "My posts"', async ({ app, data }) => {
  const author = await data.createAccount();
  const { id } = await data.createPost({ author, text: 'Car for sale' });
  await data.createPost({ text: 'Ladder to lend' });
  const { api } = await data.getAccount('editor');
  await api.setPostVisibility({
    path: { id },
    body: { visibility: 'hidden', reason: 'No sales.' },
  });

  await openMyPosts(app, author);
  await expectCards(app, ['Car for sale']);
  await app.getByText('Car for sale').click();

  await expect(app.getByText('Reason: No sales.')).toBeVisible();
});

test('a video plays once the server has prepared it', async ({ app, data }) => {
  const author = await data.createAccount();
  const { data: media } = await author.api.uploadMedia({
    body: { file: await renderVideo('football', 2) },
  });
  const { id } = await data.createPost({ author, mediaId: media.id });
  await app.launch({ link: `belfry://posts/${id}` });

  await app.getByRole('button', 'Play video').click();

  await expect(app.page.locator('video')).toHaveJSProperty('ended', true);
});
