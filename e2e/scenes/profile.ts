import type { Role } from '../../src/services/api/generated';
import type { App } from '../support/App';
import { selectTab } from '../support/controls';
import { openProfileRow } from '../support/profile';
import { scene } from '../support/scene';
import { expect } from '../support/test';
import type { TestData } from '../support/TestData';

async function launchSignedIn(app: App, data: TestData, role: Role = 'resident'): Promise<void> {
  await app.launch({
    account: await data.getAccount(role),
    settings: { villageId: 'millfield' },
    permissions: { notifications: 'granted' },
  });
}

scene('profile-signed-out', async ({ app }) => {
  await app.launch();
  await selectTab(app, 'profile');
  await expect(app.getByRole('button', app.t('profile.signIn.action'))).toBeVisible();
});

scene('profile-signed-in', async ({ app, data }) => {
  await data.createPost();
  await launchSignedIn(app, data);
  await selectTab(app, 'profile');
  await expect(app.getByText(app.t('profile.postCount', { count: 1 }))).toBeVisible();
});

scene('profile-editor', async ({ app, data }) => {
  await launchSignedIn(app, data, 'editor');
  await selectTab(app, 'profile');
  await expect(app.getByRole('switch', app.t('profile.digest.title'))).toBeChecked();
});

scene('profile-blocked', async ({ app, data }) => {
  const { user } = await data.getAccount('resident');
  const { api } = await data.getAccount('editor');
  await api.blockUser({ path: { id: user.id }, body: { reason: 'Repeated advertising.' } });
  await launchSignedIn(app, data);
  await selectTab(app, 'profile');
  await expect(app.getByText(app.t('profile.blocked.title'))).toBeVisible();
});

scene('profile-notifications-denied', async ({ app }) => {
  await app.launch({ permissions: { notifications: 'denied' } });
  await selectTab(app, 'profile');
  await app.getByRole('button', app.t('notifications.denied.action')).scrollIntoViewIfNeeded();
  await expect(app.getByText(app.t('notifications.denied.title'))).toBeVisible();
});

scene('profile-account', async ({ app, data }) => {
  await launchSignedIn(app, data);
  await selectTab(app, 'profile');
  const lastRow = app.getByRole('button', app.t('profile.delete.action'));
  await lastRow.evaluate(element => element.scrollIntoView());
  await expect(lastRow).toBeInViewport();
});

const sheets = [
  ['profile-village', 'profile.village.title'],
  ['profile-language', 'profile.language.title'],
  ['profile-sign-out', 'profile.signOut.action'],
  ['profile-delete-account', 'profile.delete.action'],
] as const;

for (const [name, rowKey] of sheets) {
  scene(name, async ({ app, data }) => {
    await launchSignedIn(app, data);
    await openProfileRow(app, app.t(rowKey));
    await expect(app.getByRole('dialog')).toBeVisible();
  });
}

scene('profile-delete-account-offline', async ({ app, data }) => {
  await launchSignedIn(app, data, 'editor');
  await openProfileRow(app, app.t('profile.delete.action'));
  await app.goOffline();
  await app.getByRole('button', app.t('profile.delete.confirm')).click();
  await expect(app.getByText(app.t('status.unavailable'))).toBeVisible({ timeout: 30_000 });
});

scene('profile-name-invalid', async ({ app, data }) => {
  await launchSignedIn(app, data);
  await openProfileRow(app, app.t('profile.name.edit'));
  await app.getByRole('textbox').fill('A');
  await app.getByRole('button', app.t('common.save')).click();
  await expect(app.getByText(app.t('common.form.tooShort', { count: 2 }))).toBeVisible();
});

scene('profile-appearance', async ({ app }) => {
  await app.launch();
  await openProfileRow(app, app.t('profile.appearance.title'));
  await expect(app.getByText(app.t('profile.appearance.sampleTitle'))).toBeVisible();
});

scene('profile-contact', async ({ app }) => {
  await app.launch();
  await openProfileRow(app, app.t('profile.contact.title'));
  await expect(app.getByRole('button', app.t('profile.contact.call'))).toBeVisible();
});

scene('profile-privacy', async ({ app }) => {
  await app.launch();
  await openProfileRow(app, app.t('profile.legal.privacy'));
  await expect(app.getByText(/tracking/i)).toBeVisible();
});

scene('profile-privacy-not-cached', async ({ app }) => {
  await app.goOffline();
  await app.launch();
  await openProfileRow(app, app.t('profile.legal.privacy'));
  await expect(app.getByText(app.t('common.offlineState.title'))).toBeVisible();
});

scene('profile-muted-authors', async ({ app, data }) => {
  const { api } = await data.getAccount('resident');
  for (const displayName of ['Sam Berg', 'Friederike von Lindenberg-Hohenstein']) {
    const author = await data.createAccount({ displayName });
    await data.createPost({ author });
    await api.muteUser({ path: { id: author.user.id } });
  }
  await launchSignedIn(app, data);
  await openProfileRow(app, app.t('profile.muted.title'));
  await expect(app.getByText('Sam Berg')).toBeVisible();
});

scene('profile-muted-authors-empty', async ({ app, data }) => {
  await launchSignedIn(app, data);
  await openProfileRow(app, app.t('profile.muted.title'));
  await expect(app.getByText(app.t('profile.muted.emptyTitle'))).toBeVisible();
});
