import { randomUUID } from 'node:crypto';

import type { App } from '../support/App';
import { scene } from '../support/scene';
import { expect } from '../support/test';
import { waitForOfflineNews } from '../support/waitForOfflineNews';

async function openItem(app: App, title: string): Promise<void> {
  await app.getByRole('searchbox').fill(title);
  await app.getByRole('button', new RegExp(title)).click();
  await expect(app.getByRole('heading', new RegExp(title))).toBeVisible();
}

scene('news-empty', async ({ app }) => {
  await app.launch();
  await expect(app.getByText(app.t('news.empty.title'))).toBeVisible();
});

scene('news-loading', async ({ app }) => {
  await app.page.route('**/news', () => undefined);
  await app.launch();
  await expect(app.getByRole('progressbar')).toBeVisible();
});

scene('news-offline-without-cache', async ({ app }) => {
  await app.goOffline();
  await app.launch();
  await expect(app.getByText(app.t('news.notCached'))).toBeVisible();
});

scene('news-detail-not-found', async ({ app }) => {
  await app.launch({ link: `belfry://news/${randomUUID()}` });
  await expect(app.getByText(app.t('common.notFoundState.title'))).toBeVisible();
});

scene('news-longest-title', async ({ app, data }) => {
  const title =
    'Öffentliche Bekanntmachung zur Bürgerbeteiligung am Flächennutzungsplan der Gemeinde und aller Ortsteile im Februar 2027';
  await data.createNews({ title, pinned: true });
  await data.createNews({ title, pinned: true, images: [await data.createNewsImage('')] });
  await app.launch();
  await expect(app.getByText(title).first()).toBeVisible();
});

scene('news-saved-empty', async ({ app, data }) => {
  await data.createNews();
  await app.launch();
  await app.getByRole('button', app.t('news.saved')).click();
  await expect(app.getByText(app.t('news.nothingSaved.title'))).toBeVisible();
});

scene.describe(() => {
  scene.use({ content: 'demo' });

  scene('news-list', async ({ app }) => {
    await app.launch();
    await expect(app.getByText('Mill Bridge closed until Friday')).toBeVisible();
  });

  scene('news-list-scrolled', async ({ app }) => {
    await app.launch();
    await app.getByText(/^Storm warning/).hover();
    await app.page.mouse.wheel(0, 620);
    await expect(app.getByRole('searchbox')).not.toBeInViewport();
  });

  scene('news-offline-village', async ({ app, data }) => {
    await app.launch({ settings: { villageId: 'millfield' } });
    await waitForOfflineNews(app, data);
    await app.goOffline();
    await app.restart();
    await expect(app.getByRole('alert')).toBeVisible();
  });

  scene('news-search', async ({ app }) => {
    await app.launch();
    await app.getByRole('searchbox').fill('bus');
    await expect(app.getByText('Village market on the church square')).toBeVisible();
  });

  scene('news-search-empty', async ({ app }) => {
    await app.launch();
    await app.getByRole('searchbox').fill('zeppelin');
    await expect(app.getByText(app.t('news.noResults.title'))).toBeVisible();
  });

  scene('news-detail', async ({ app }) => {
    await app.launch();
    await openItem(app, 'Village market');
  });

  scene('news-detail-attachments', async ({ app }) => {
    await app.launch();
    await openItem(app, 'Village market');
    const attachment = app.getByRole('button', /Stall plan/);
    await attachment.scrollIntoViewIfNeeded();
    await expect(attachment).toBeInViewport();
  });

  scene('news-detail-alert', async ({ app }) => {
    await app.launch();
    await openItem(app, 'Storm warning');
  });

  scene('news-detail-without-picture', async ({ app }) => {
    await app.launch();
    await openItem(app, 'Grants for local clubs');
  });

  scene('news-gallery', async ({ app }) => {
    await app.launch();
    await openItem(app, 'Village market');
    await app.getByRole('button', app.t('news.enlargePicture')).first().click();
    await expect(app.getByRole('button', app.t('common.gallery.next'))).toBeVisible();
  });

  scene('news-saved', async ({ app }) => {
    await app.launch();
    await openItem(app, 'Village market');
    await app.getByRole('button', app.t('news.save')).click();
    await app.getByRole('button', app.t('common.back')).click();
    await app.getByRole('button', app.t('common.clearSearch')).click();
    await app.page
      .getByRole('button', { name: app.t('news.saved') })
      .first()
      .click();
    await expect(app.getByRole('heading', app.t('news.savedTitle'))).toBeVisible();
  });
});
