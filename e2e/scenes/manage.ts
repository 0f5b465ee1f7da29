import type { App } from '../support/App';
import { getButton, selectTab } from '../support/controls';
import { openManage, openSection, selectSection, type ManageSection } from '../support/manage';
import { scene } from '../support/scene';
import { expect } from '../support/test';

const sections: ManageSection[] = ['news', 'reports', 'flagged', 'people', 'log'];

async function refuseManageRequests(app: App): Promise<void> {
  const json = { code: 'rate_limited', message: app.t('common.errorState.message') };
  await app.page.route(
    url => url.pathname.startsWith('/manage/'),
    route => route.fulfill({ status: 429, json }),
  );
}

async function stallManageRequests(app: App): Promise<void> {
  await app.page.route(
    url => url.pathname.startsWith('/manage/'),
    () => {},
  );
}

async function openStatusSheet(app: App): Promise<void> {
  await app.getByRole('button').getByText(app.t('manage.reports.update')).first().click();
  await app.getByRole('dialog').getByText(app.t('board.statuses.rejected')).click();
}

scene('manage-loading', async ({ app, data }) => {
  await stallManageRequests(app);
  await openManage(app, data);
  await expect(app.getByRole('progressbar')).toBeVisible();
});

scene('manage-error', async ({ app, data }) => {
  await refuseManageRequests(app);
  await openManage(app, data);
  await expect(getButton(app, app.t('common.tryAgain'))).toBeVisible();
});

scene('manage-offline', async ({ app, data }) => {
  await app.launch({ account: await data.getAccount('editor') });
  await app.goOffline();
  await app.restart();
  await selectTab(app, 'manage');
  await expect(app.getByText(app.t('manage.home.offline'))).toBeVisible();
});

scene('manage-list-loading', async ({ app, data }) => {
  await stallManageRequests(app);
  await openSection(app, data, 'reports');
  await expect(app.getByRole('progressbar')).toBeVisible();
});

for (const section of sections) {
  scene(`manage-${section}-offline`, async ({ app, data }) => {
    await openManage(app, data);
    await app.goOffline();
    await selectSection(app, section);
    await expect(app.getByRole('heading', app.t('common.offlineState.title'))).toBeVisible();
  });
}

scene('manage-list-error', async ({ app, data }) => {
  await refuseManageRequests(app);
  await openSection(app, data, 'people');
  await expect(app.getByRole('heading', app.t('common.errorState.title'))).toBeVisible();
});

const emptyTitleKeys = {
  news: 'manage.news.empty.draft.title',
  reports: 'manage.reports.empty.received.title',
  flagged: 'manage.flagged.empty.pending.title',
} as const;

for (const section of ['news', 'reports', 'flagged'] as const) {
  scene(`manage-${section}-empty`, async ({ app, data }) => {
    await openSection(app, data, section);
    await expect(app.getByRole('heading', app.t(emptyTitleKeys[section]))).toBeVisible();
  });
}

scene('manage-people-empty', async ({ app, data }) => {
  await openSection(app, data, 'people');
  await app.getByRole('radio', app.t('manage.people.filters.blocked')).click();
  await expect(app.getByRole('heading', app.t('manage.people.noneBlocked.title'))).toBeVisible();
});

scene('manage-person-blocked', async ({ app, data }) => {
  const { user } = await data.createAccount();
  const { api } = await data.getAccount('editor');
  await api.blockUser({ path: { id: user.id }, body: { reason: 'Repeated adverts' } });
  await openSection(app, data, 'people');
  await app.getByRole('button', user.email).click();
  await expect(getButton(app, app.t('manage.people.unblock'))).toBeVisible();
});

scene('manage-post-actions', async ({ app, data }) => {
  const { id } = await data.createPost({ category: 'defect', text: 'Pothole in School Lane' });
  await app.launch({ account: await data.getAccount('editor'), link: `belfry://posts/${id}` });
  await app.getByRole('button', app.t('manage.flagged.hidePost')).scrollIntoViewIfNeeded();
  await expect(app.getByRole('heading', app.t('manage.editorActions'))).toBeVisible();
});

scene.describe(() => {
  scene.use({ content: 'demo' });

  scene('manage', async ({ app, data }) => {
    await openManage(app, data, 'maintainer');
    await expect(app.getByText(app.t('manage.home.scheduled'), { exact: true })).toBeVisible();
  });

  scene('manage-news', async ({ app, data }) => {
    await openSection(app, data, 'news');
    await app.getByRole('radio', app.t('manage.news.statuses.published')).click();
    await expect(app.getByText(app.t('manage.news.pinned')).first()).toBeVisible();
  });

  scene('manage-reports', async ({ app, data }) => {
    await openSection(app, data, 'reports');
    await expect(app.getByText(app.t('manage.reports.forward')).first()).toBeVisible();
  });

  scene('manage-reports-stale', async ({ app, data }) => {
    await openSection(app, data, 'reports');
    await expect(app.getByText(app.t('manage.reports.forward')).first()).toBeVisible();
    await app.goOffline();
    await expect(app.getByText(app.t('common.offline'), { exact: true })).toBeVisible();
  });

  scene('manage-report-invalid', async ({ app, data }) => {
    await openSection(app, data, 'reports');
    await openStatusSheet(app);
    await getButton(app, app.t('manage.reports.submit')).click();
    await expect(app.getByText(app.t('manage.reports.rejectionReplyRequired'))).toBeVisible();
  });

  scene('manage-report-confirmation', async ({ app, data }) => {
    await openSection(app, data, 'reports');
    await openStatusSheet(app);
    await app.getByRole('textbox').fill('This is private land.');
    await getButton(app, app.t('manage.reports.submit')).click();
    await expect(app.getByText(app.t('manage.reports.confirm.message'))).toBeVisible();
  });

  scene('manage-flagged', async ({ app, data }) => {
    await openSection(app, data, 'flagged');
    await expect(getButton(app, app.t('manage.flagged.hide')).first()).toBeVisible();
  });

  scene('manage-hide-post', async ({ app, data }) => {
    await openSection(app, data, 'flagged');
    await getButton(app, app.t('manage.flagged.hide')).first().click();
    await expect(app.getByRole('textbox')).toBeVisible();
  });

  scene('manage-people', async ({ app, data }) => {
    await openSection(app, data, 'people');
    await expect(app.getByText('@example.org').first()).toBeVisible();
  });

  scene('manage-person', async ({ app, data }) => {
    await openSection(app, data, 'people', 'maintainer');
    await app.getByRole('searchbox').fill('resident@example.org');
    await app.getByRole('button', 'Anna Weber').click();
    await expect(app.getByRole('button', app.t('manage.people.block'))).toBeVisible();
  });

  scene('manage-log', async ({ app, data }) => {
    await openSection(app, data, 'log');
    await expect(app.getByText(app.t('manage.log.actions.news_published')).first()).toBeVisible();
  });
});
