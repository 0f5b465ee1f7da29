import { expect, test } from './support/test';

test('going back from a deep link after a cold start leads to the tabs', async ({ app, data }) => {
  const item = await data.createNews();
  await app.launch({ link: `belfry://news/${item.id}` });

  await app.getByRole('button', 'Back').click();

  await expect(app.getByRole('tab', 'News')).toHaveAttribute('aria-selected', 'true');
});

test('an unknown deep link opens the news', async ({ app }) => {
  await app.launch({ link: 'belfry://unknown/1' });

  await expect(app.getByRole('tab', 'News')).toHaveAttribute('aria-selected', 'true');
});
