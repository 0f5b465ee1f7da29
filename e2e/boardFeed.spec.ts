import type { App } from './support/App';
import {
  expectCards,
  getCard,
  openBoard,
  selectTopic,
  waitUntilBoardIsCached,
} from './support/board';
import { waitForRendering } from './support/rendering';
import { expect, test } from './support/test';
import type { TestData } from './support/TestData';

async function createJobs(data: TestData, count: number): Promise<void> {
  const author = await data.createAccount();
  for (let number = 1; number <= count; number++) {
    await data.createPost({
      author,
      category: 'jobs',
      text: `Job ${number}.${' More.'.repeat((number % 3) * 6)}`,
    });
  }
}

/** Scrolls until the card is fully visible, and returns its position on screen. */
async function scrollToCard(app: App, text: string): Promise<number> {
  await app.page.mouse.move(195, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 200);
    await expect(getCard(app, text)).toBeInViewport({ ratio: 0.99, timeout: 200 });
  }).toPass({ intervals: [0] });
  await waitForRendering(app.page);
  return getCardTop(app, text);
}

async function getCardTop(app: App, text: string): Promise<number> {
  return Math.round((await getCard(app, text).boundingBox())?.y ?? NaN);
}

test('a new post appears on top for a signed-out reader', async ({ app, data }) => {
  await createJobs(data, 4);
  await openBoard(app);
  await waitUntilBoardIsCached(app);

  await data.createPost({ text: 'Ladder to lend' });

  await expect(getCard(app, 'Ladder to lend')).toBeInViewport({ ratio: 0.99 });
});

test('further down, a new post offers a button and moves nothing', async ({ app, data }) => {
  await createJobs(data, 6);
  await openBoard(app);
  const expected = await scrollToCard(app, 'Job 3.');

  await data.createPost({ text: 'Ladder to lend' });

  await expect(app.getByRole('button', 'New posts')).toBeVisible();
  expect(await getCardTop(app, 'Job 3.')).toBe(expected);
  await app.getByRole('button', 'New posts').click();
  await expect(getCard(app, 'Ladder to lend')).toBeInViewport({ ratio: 0.99 });
});

test('each topic keeps its scroll position', async ({ app, data }) => {
  await createJobs(data, 8);
  await data.createPost({ text: 'Ladder to lend' });
  await openBoard(app);
  const expected = await scrollToCard(app, 'Job 4.');

  await selectTopic(app, 'jobs');
  await expect(getCard(app, 'Job 8.')).toBeInViewport({ ratio: 0.99 });
  await selectTopic(app, 'help');
  await expectCards(app, ['Ladder to lend']);
  await selectTopic(app);

  await expect.poll(() => getCardTop(app, 'Job 4.')).toBe(expected);
});

test('a chip marks a topic with a new post until it is opened', async ({ app, data }) => {
  await openBoard(app);
  await waitUntilBoardIsCached(app);

  await data.createPost({ category: 'jobs' });
  await app.getByRole('radio', 'Jobs, new').click();

  await expect(app.getByRole('radio', /^Jobs$/)).toBeChecked();
});

test('a post that an editor hides vanishes', async ({ app, data }) => {
  const { id } = await data.createPost({ text: 'Cheap watches' });
  await openBoard(app);
  await expectCards(app, ['Cheap watches']);

  const { api } = await data.getAccount('editor');
  await api.setPostVisibility({ path: { id }, body: { visibility: 'hidden', reason: 'Spam' } });

  await expectCards(app, []);
});

test('posts made during an outage appear after it', async ({ app, data }) => {
  await openBoard(app);
  await waitUntilBoardIsCached(app);
  await app.goOffline();
  await data.createPost({ text: 'Ladder to lend' });

  await app.goOnline();

  await expectCards(app, ['Ladder to lend']);
});

test('the map pans and zooms, and a pin opens its report', async ({ app, data }) => {
  await data.createPost({
    category: 'defect',
    text: 'Pothole',
    location: { lat: 49.6184, lng: 10.4172 },
  });
  await openBoard(app);
  await app.getByRole('button', 'Map').click();
  const pin = app.getByRole('button', 'Defect/Damage: Pothole');
  const getPinLeft = async (): Promise<number> => (await pin.boundingBox())?.x ?? NaN;
  const initialLeft = await getPinLeft();

  await app.page.mouse.move(100, 600);
  await app.page.mouse.down();
  await app.page.mouse.move(200, 600, { steps: 20 });
  await app.page.mouse.up();
  await expect.poll(getPinLeft).toBeGreaterThan(initialLeft + 80);
  await app.getByRole('button', 'Zoom out').click();
  await expect.poll(getPinLeft).toBeLessThan(initialLeft + 55);
  await pin.click();

  await expect(app.getByRole('heading', /Report no\. \d+/)).toBeVisible();
});
