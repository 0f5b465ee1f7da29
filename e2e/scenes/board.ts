import type { App } from '../support/App';
import {
  getCard,
  openBoard,
  openMyPosts,
  searchPosts,
  selectStatus,
  selectTopic,
  waitUntilBoardIsCached,
} from '../support/board';
import { selectTab } from '../support/controls';
import { scene } from '../support/scene';
import { expect } from '../support/test';

async function openMap(app: App): Promise<void> {
  await app.getByRole('button', app.t('board.map.open')).click();
}

scene('board-loading', async ({ app }) => {
  await app.page.route('**/posts*', () => {});
  await openBoard(app);
  await expect(app.getByRole('progressbar')).toBeVisible();
});

scene('board-empty', async ({ app }) => {
  await openBoard(app);
  await expect(app.getByRole('heading', app.t('board.empty.title'))).toBeVisible();
});

scene('board-empty-topic', async ({ app }) => {
  await openBoard(app);
  await selectTopic(app, 'help');
  await expect(app.getByRole('heading', app.t('board.categories.help.emptyTitle'))).toBeVisible();
});

scene('board-offline-uncached', async ({ app }) => {
  await app.page.route('**/posts*', route => route.abort());
  await app.launch();
  await app.goOffline();
  await selectTab(app, 'board');
  await expect(app.getByRole('heading', app.t('common.offlineState.title'))).toBeVisible();
});

scene('board-error', async ({ app }) => {
  const json = { code: 'rate_limited', message: app.t('common.errorState.message') };
  await app.page.route('**/posts*', route => route.fulfill({ status: 429, json }));
  await openBoard(app);
  await expect(app.getByRole('heading', app.t('common.errorState.title'))).toBeVisible();
});

scene('board-map-empty', async ({ app }) => {
  await openBoard(app);
  await openMap(app);
  await expect(app.getByRole('heading', app.t('board.map.emptyTitle'))).toBeVisible();
});

scene('board-map-choice', async ({ app, data }) => {
  const location = { lat: 49.6157, lng: 10.4036 };
  await data.createPost({ category: 'defect', text: 'The road sign is bent.', location });
  await data.createPost({ category: 'idea', text: 'A bench would be welcome here.', location });
  await openBoard(app);
  await openMap(app);
  await app.getByRole('button', app.t('map.cluster', { count: 2 })).click();
  await expect(app.getByRole('dialog')).toBeVisible();
});

scene('my-posts-empty', async ({ app, data }) => {
  await openMyPosts(app, await data.createAccount());
  await expect(app.getByRole('heading', app.t('board.myPosts.emptyTitle'))).toBeVisible();
});

scene.describe(() => {
  scene.use({ content: 'demo' });

  scene('board', async ({ app, data }) => {
    await openBoard(app, { account: await data.getAccount('resident') });
    await expect(app.getByRole('article').first()).toBeVisible();
  });

  scene('board-reports', async ({ app }) => {
    await openBoard(app);
    await selectTopic(app, 'defect');
    await selectStatus(app, 'in_progress');
    await expect(getCard(app, 'Deep pothole')).toBeVisible();
  });

  scene('board-status-filter', async ({ app }) => {
    await openBoard(app);
    await selectTopic(app, 'idea');
    await app.getByRole('checkbox', app.t('board.filter.anyStatus')).click();
    await expect(app.getByRole('dialog')).toBeVisible();
  });

  scene('board-search', async ({ app }) => {
    await openBoard(app);
    await searchPosts(app, 'lamp');
    await expect(getCard(app, 'street lamp')).toBeVisible();
  });

  scene('board-no-matches', async ({ app }) => {
    await openBoard(app);
    await selectTopic(app, 'jobs');
    await searchPosts(app, 'lamp');
    await expect(app.getByRole('heading', app.t('board.noMatches.title'))).toBeVisible();
  });

  scene('board-new-posts', async ({ app, data }) => {
    await openBoard(app);
    await waitUntilBoardIsCached(app);
    await app
      .getByRole('article')
      .nth(1)
      .evaluate(card => card.scrollIntoView());
    await data.createPost({ category: 'help' });
    await expect(app.getByRole('button', app.t('board.newPosts'))).toBeVisible();
  });

  scene('board-offline', async ({ app }) => {
    await openBoard(app);
    await waitUntilBoardIsCached(app);
    await app.goOffline();
    await expect(app.getByRole('alert')).toBeVisible();
  });

  scene('my-posts', async ({ app, data }) => {
    await openMyPosts(app, await data.getAccount('resident'));
    await expect(app.getByRole('article').first()).toBeVisible();
  });

  scene('board-map', async ({ app }) => {
    await openBoard(app);
    await openMap(app);
    await expect(
      app.getByRole('group', app.t('board.map.label')).getByRole('button', { name: /: / }).first(),
    ).toBeVisible();
  });
});
