import type { Locator } from 'playwright/test';

import type { Account } from '../../dev/backend/accounts';
import type { PostCategory, ReportStatus } from '../../src/services/api/generated';
import { zPostCategory } from '../../src/services/api/generated/zod.gen';
import type { App } from './App';
import { selectTab } from './controls';
import { expect } from './test';

export async function openBoard(app: App, options?: Parameters<App['launch']>[0]): Promise<void> {
  await app.launch(options);
  await selectTab(app, 'board');
}

export async function openMyPosts(app: App, account: Account): Promise<void> {
  await app.launch({ account });
  await selectTab(app, 'profile');
  await app.getByRole('button', app.t('board.myPosts.title')).click();
}

export async function selectTopic(app: App, category?: PostCategory): Promise<void> {
  const name = app.t(category ? `board.categories.${category}.title` : 'board.allTopics');
  await app.getByRole('radio', name).click();
}

export async function selectStatus(app: App, status: ReportStatus): Promise<void> {
  await app.getByRole('checkbox', app.t('board.filter.anyStatus')).click();
  await app.getByRole('radio', app.t(`board.statuses.${status}`)).click();
}

export async function searchPosts(app: App, text: string): Promise<void> {
  await app.getByRole('button', app.t('board.search.open')).click();
  await app.getByRole('searchbox').fill(text);
}

export function getCard(app: App, text: string): Locator {
  return app.getByRole('article').filter({ hasText: text });
}

/** Compares in the order on screen, which in a recycling list is not the order in the DOM. */
export async function expectCards(app: App, texts: string[]): Promise<void> {
  const readCards = (): Promise<string[]> =>
    app
      .getByRole('article')
      .evaluateAll(cards =>
        cards
          .sort(
            (first, second) =>
              first.getBoundingClientRect().top - second.getBoundingClientRect().top,
          )
          .map(card => card.textContent),
      );
  await expect.poll(readCards).toEqual(texts.map((text): unknown => expect.stringContaining(text)));
}

/** Waits until the list of each topic, "All" and the open reports are stored. */
export async function waitUntilBoardIsCached(app: App): Promise<void> {
  await app.page.waitForFunction(
    listCount =>
      Object.keys(localStorage).filter(key => key.includes('postLists/')).length >= listCount,
    zPostCategory.options.length + 2,
  );
}
