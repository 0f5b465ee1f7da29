import { zPostCategory, zReportStatus } from '../src/services/api/generated/zod.gen';
import { expect, test } from './support/test';

test.use({ content: 'demo' });

test('the demo opens with a current alert', async ({ app }) => {
  await app.launch();

  await expect(app.getByText(/^Storm warning until/)).toBeVisible();
});

test('the demo has a post in every category', async ({ data }) => {
  const actual = await data.runSql<{ category: string }>('SELECT DISTINCT category FROM posts');

  expect(new Set(actual.map(row => row.category))).toEqual(new Set(zPostCategory.options));
});

test('the demo has a report in every status', async ({ data }) => {
  const actual = await data.runSql<{ report_status: string }>(
    'SELECT DISTINCT report_status FROM posts WHERE report_status IS NOT NULL',
  );

  expect(new Set(actual.map(row => row.report_status))).toEqual(new Set(zReportStatus.options));
});
