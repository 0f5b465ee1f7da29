import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPhone, type Phone } from '../../../test/createPhone';
import { createPushPhone } from '../../../test/createPushPhone';
import { launchApp } from '../../../test/launchApp';
import { buildErrorReply } from '../../../test/servers/createHttpServer';

async function pressControl(role: string, name: RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function openProfile(phone: Phone) {
  const container = await launchApp(phone);
  await pressControl('tab', /Profile/);
  return container;
}

it('shows the system prompt only when a topic is turned on', async () => {
  const phone = createPhone();
  await openProfile(phone);
  expect(phone.adapters.notifier.promptCount).toBe(0);

  await pressControl('switch', /^News/);

  expect(await screen.findByRole('switch', { checked: true })).toHaveTextContent(/News/);
});

it('leads to the system settings after a denied permission', async () => {
  const phone = createPhone();
  phone.adapters.notifier.promptAnswer = 'denied';
  await openProfile(phone);

  await pressControl('switch', /^News/);
  await pressControl('button', /Open settings/);

  expect(phone.adapters.permissions.openSettings).toHaveBeenCalled();
});

it('asks for the village before it offers a reminder time', async () => {
  await openProfile(createPushPhone());

  await pressControl('button', /Choose your village/);
  await pressControl('radio', /Millfield/);
  await pressControl('button', /Reminder time/);
  fireEvent(screen.getByLabelText('Reminder time'), 'confirm', '19:30');

  expect(screen.getByText('19:30 on the day before')).toBeVisible();
});

it('changes the language without an account', async () => {
  await openProfile(createPhone());

  await pressControl('button', /Language/);
  await pressControl('radio', /Deutsch/);

  expect(await screen.findByText('Mein Ortsteil')).toBeVisible();
});

it('shows a changed name', async () => {
  const phone = createPhone();
  const user = phone.storeSession();
  phone.server.on('PATCH /me', ({ body }) => ({ ...user, ...(body as object) }));
  await openProfile(phone);

  await pressControl('button', /Change name/);
  fireEvent.changeText(screen.getByLabelText('Display name'), ' Anna Keller ');
  await pressControl('button', /^Save/);

  expect(await screen.findByText('Anna Keller')).toBeVisible();
});

it("turns an editor's morning e-mail off", async () => {
  const phone = createPhone();
  const editor = phone.storeSession({ role: 'editor' });
  phone.server.on('PATCH /me', ({ body }) => ({ ...editor, ...(body as object) }));
  await openProfile(phone);

  await pressControl('switch', /Morning e-mail/);

  await waitFor(() => expect(screen.getByRole('switch', { name: /Morning/ })).not.toBeChecked());
});

it('tells a blocked resident the reason', async () => {
  const phone = createPhone();
  phone.storeSession({ blocked: true, blockReason: 'Advertising' });
  await openProfile(phone);
  expect(screen.getByText(/Reason: Advertising/)).toBeVisible();
});

it('stays signed in when the deletion fails', async () => {
  const phone = createPhone();
  const expected = phone.storeSession();
  phone.server.on('DELETE /me', buildErrorReply(500, 'internal', 'Please try again.'));
  const { session } = await openProfile(phone);

  await pressControl('button', /Delete account/);
  await pressControl('button', /Delete for good/);

  expect(await screen.findByText('Please try again.')).toBeVisible();
  expect(session.getState().user).toEqual(expected);
});
