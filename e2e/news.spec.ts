import type { App } from './support/App';
import { recordTransfers, sumBodyBytes } from './support/recordTransfers';
import { expect, test } from './support/test';
import { waitForOfflineNews } from './support/waitForOfflineNews';

function returnToApp(app: App): Promise<void> {
  return app.page.evaluate(() => {
    for (const value of [true, false]) {
      Object.defineProperty(document, 'hidden', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

test('a resident reads the published news without an account', async ({ app, data }) => {
  await data.createNews({ title: 'Mill Bridge closed', body: 'Bus 12 stops at the school.' });
  await data.createNews({ title: 'Unfinished draft', status: 'draft' });

  await app.launch();

  await expect(app.getByRole('button', /Mill Bridge closed/)).toBeVisible();
  await expect(app.getByText(/Unfinished draft|Sign in/)).toHaveCount(0);
});

test('an item that was never opened shows its picture after an offline restart', async ({
  app,
  data,
}) => {
  const image = await data.createNewsImage('Market stalls');
  await data.createNews({ title: 'Spring market', images: [image] });
  await app.launch();
  await waitForOfflineNews(app, data);

  await app.goOffline();
  await app.restart();
  await expect(app.getByText(/Showing news saved today/)).toBeVisible();
  await app.getByRole('button', /Spring market/).click();

  const picture = app.getByRole('button', /Market stalls/).locator('img');
  await expect(picture).toHaveAttribute('src', /^blob:/);
  await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
});

test('an edit and a deletion reach the phone once it is online again', async ({ app, data }) => {
  const { api } = await data.getAccount('editor');
  const { id, version } = await data.createNews({ title: 'Market on Friday' });
  const deletedItem = await data.createNews({ title: 'Published by mistake' });
  await app.launch();
  await waitForOfflineNews(app, data);
  await app.goOffline();

  const body = {
    version,
    title: 'Market on Saturday',
    body: 'New day.',
    status: 'published',
  } as const;
  await api.updateNews({ path: { id }, body });
  await api.deleteNews({ path: { id: deletedItem.id } });
  await app.goOnline();

  await expect(app.getByText('Market on Saturday')).toBeVisible();
  await expect(app.getByText(/Published by mistake|Offline/)).toHaveCount(0);
});

test('the list pages to the oldest item', async ({ app, data }) => {
  for (let index = 0; index < 65; index += 1) {
    await data.createNews({ title: `Notice ${index}.` });
  }
  await app.launch();
  await app.getByText('Notice 64.').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(app.getByText('Notice 0.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test.describe('with the demo', () => {
  test.use({ content: 'demo' });

  test('a refresh does not move what is being read', async ({ app, data }) => {
    await app.launch();
    await waitForOfflineNews(app, data);
    const card = app.getByRole('button', /Council meets/);
    await app.getByRole('button', /Storm warning/).hover();
    await app.page.mouse.wheel(0, 700);
    await expect(card).toBeInViewport();
    const expected = (await card.boundingBox())!.y;

    await data.createNews({ title: 'Newest notice' });
    await returnToApp(app);
    await waitForOfflineNews(app, data);

    // The browser rounds scroll offsets to whole pixels.
    expect(Math.abs((await card.boundingBox())!.y - expected)).toBeLessThanOrEqual(1);
  });

  test('the first screen needs under 150 kB', async ({ app, data, backend }) => {
    const getTransfers = await recordTransfers(app.page, backend.environment.PUBLIC_URL);

    await app.launch();
    await waitForOfflineNews(app, data);

    const transfers = getTransfers().filter(
      ({ type, url }) => type === 'Image' || /\/(news|municipality)$/.test(url),
    );
    expect(transfers.map(({ type }) => type)).toContain('Image');
    expect(sumBodyBytes(transfers)).toBeLessThan(150_000);
  });

  test('an unchanged refresh transfers under 1 kB of bodies', async ({ app, data, backend }) => {
    await app.launch();
    await waitForOfflineNews(app, data);
    const getTransfers = await recordTransfers(app.page, backend.environment.PUBLIC_URL);

    await returnToApp(app);

    await expect.poll(() => getTransfers().some(({ url }) => url.endsWith('/manifest'))).toBe(true);
    expect(sumBodyBytes(getTransfers())).toBeLessThan(1000);
  });
});
