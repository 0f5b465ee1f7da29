import { zPostCategory, zReportStatus } from '../src/services/api/generated/zod.gen';
import type { App } from './support/App';
import {
  expectCards,
  getCard,
  openBoard,
  searchPosts,
  selectStatus,
  selectTopic,
  waitUntilBoardIsCached,
} from './support/board';
import { selectTab } from './support/controls';
import { expect, test } from './support/test';

for (const connection of ['online', 'offline'] as const) {
  /** Offline means a cold start after one visit to "All". */
  async function prepareBoard(app: App): Promise<void> {
    await openBoard(app);
    if (connection === 'offline') {
      await waitUntilBoardIsCached(app);
      await app.goOffline();
      await app.restart();
      await selectTab(app, 'board');
      await expect(app.getByText(/Showing posts saved/)).toBeVisible();
    }
  }

  test.describe(connection, () => {
    test('each topic shows only its own posts', async ({ app, data }) => {
      for (const category of zPostCategory.options) {
        await data.createPost({ category, text: `About ${category}` });
      }
      await prepareBoard(app);

      for (const category of zPostCategory.options) {
        await selectTopic(app, category);
        await expectCards(app, [`About ${category}`]);
      }
    });

    test('each status shows only its own reports', async ({ app, data }) => {
      const { api } = await data.getAccount('editor');
      const transitions = {
        received: [],
        in_progress: ['in_progress'],
        done: ['in_progress', 'done'],
        rejected: ['rejected'],
      } as const;
      for (const finalStatus of zReportStatus.options) {
        const { id } = await data.createPost({
          category: 'defect',
          text: `Ends as ${finalStatus}`,
        });
        for (const status of transitions[finalStatus]) {
          await api.setReportStatus({ path: { id }, body: { status, officialReply: 'Noted.' } });
        }
      }
      await prepareBoard(app);

      for (const status of zReportStatus.options) {
        await selectTopic(app, 'defect');
        await selectStatus(app, status);
        await expectCards(app, [`Ends as ${status}`]);
      }
    });

    test('"Most supported" puts the idea with most hearts first', async ({ app, data }) => {
      const { id } = await data.createPost({ category: 'idea', text: 'More benches' });
      await data.createPost({ category: 'idea', text: 'A bike rack' });
      await (await data.getAccount('editor')).api.addHeart({ path: { id } });
      await prepareBoard(app);
      await selectTopic(app, 'idea');
      await expectCards(app, ['A bike rack', 'More benches']);

      await app.getByRole('checkbox', 'Most supported').click();

      await expectCards(app, ['More benches', 'A bike rack']);
    });

    test('search combines with the topic', async ({ app, data }) => {
      await data.createPost({ category: 'jobs', text: 'The café needs a cook' });
      await data.createPost({ category: 'jobs', text: 'Gardener wanted' });
      await data.createPost({ category: 'events', text: 'Repair café on Friday' });
      await prepareBoard(app);

      await searchPosts(app, 'CAFE');
      await expectCards(app, ['Repair café', 'needs a cook']);
      await selectTopic(app, 'jobs');

      await expectCards(app, ['needs a cook']);
    });

    test('a search without matches offers to clear it', async ({ app, data }) => {
      await data.createPost({ text: 'Ladder to lend' });
      await prepareBoard(app);
      await searchPosts(app, 'tractor');

      await app.getByRole('button', 'Clear filters').click();

      await expectCards(app, ['Ladder to lend']);
    });

    test('a card shows its thumbnail', async ({ app, data }) => {
      await data.createPost({ text: 'Ladder to lend' });
      await prepareBoard(app);

      const image = getCard(app, 'Ladder to lend').locator('img');

      await expect(image).toHaveJSProperty('naturalWidth', 300);
    });
  });
}

test('the chosen topic survives a restart', async ({ app }) => {
  await openBoard(app);
  await selectTopic(app, 'defect');

  await app.restart();
  await selectTab(app, 'board');

  await expect(app.getByRole('radio', 'Defect/Damage')).toBeChecked();
  await expect(app.getByRole('radio', 'Defect/Damage')).toBeInViewport({ ratio: 1 });
});
