import { scene } from '../support/scene';
import { expect } from '../support/test';

const host = 'voucher.example.org';
const url = `https://${host}/`;
const html =
  '<body style="font-family: sans-serif; padding: 8px"><h1>Village voucher</h1><p>Accepted in 24 shops.</p>';

scene.beforeEach(async ({ app, data }) => {
  const item = await data.createNews({ body: url });
  await app.page.route(url, route => route.abort());
  await app.launch({ link: `belfry://news/${item.id}` });
  await expect(app.getByRole('link', host)).toBeVisible();
});

scene('browser-page', async ({ app }) => {
  await app.page.route(url, route => route.fulfill({ contentType: 'text/html', body: html }));
  await app.getByRole('link', host).click();
  await expect(app.page.frameLocator('iframe').getByRole('heading')).toBeVisible();
});

scene('browser-error', async ({ app }) => {
  await app.getByRole('link', host).click();
  await expect(app.getByRole('heading', app.t('common.browser.errorTitle'))).toBeVisible();
});

scene('browser-offline', async ({ app }) => {
  await app.goOffline();
  await app.getByRole('link', host).click();
  await expect(app.getByText(app.t('common.browser.offlineMessage'))).toBeVisible();
});
