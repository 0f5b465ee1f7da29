import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPage } from '../../../test/builders/buildPage';
import { buildPickedImage } from '../../../test/builders/draft';
import { buildPostMedia } from '../../../test/builders/post';
import { createPhone, type Phone } from '../../../test/createPhone';
import { launchApp } from '../../../test/launchApp';
import { buildErrorReply } from '../../../test/servers/createHttpServer';
import type { User } from '../../services/api/generated';

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(() => Promise.resolve(fireEvent.press(button)));
}

async function openCompose(phone: Phone, user: Partial<User> = {}): Promise<void> {
  phone.storeSession(user);
  phone.server.on('GET /posts', buildPage([]));
  phone.server.on('GET /reports/open', buildPage([]));
  phone.server.on('POST /media', buildPostMedia());
  await launchApp(phone);
  fireEvent.press(await screen.findByRole('tab', { name: /Board/ }));
  await pressButton('New post');
}

async function openDefectForm(phone: Phone): Promise<void> {
  await openCompose(phone);
  await pressButton(/Something is broken/);
}

async function fillForm(phone: Phone): Promise<void> {
  const file = buildPickedImage();
  phone.adapters.mediaPicker.takePhoto.mockResolvedValue({ status: 'picked', file });
  fireEvent.changeText(screen.getByLabelText('Your message'), 'Deep pothole');
  await pressButton('Photo');
  await screen.findByRole('img', { name: 'Your photo' });
}

it('names the missing text and media, and sends nothing', async () => {
  const phone = createPhone();
  await openDefectForm(phone);

  await pressButton('Post');

  expect(screen.getByText('Please write a few words.')).toBeOnTheScreen();
  expect(screen.getByText(/Please add a photo or a video/)).toBeOnTheScreen();
  expect(phone.server.getRequests('POST /posts')).toEqual([]);
});

it.each(['camera', 'microphone', 'gallery'] as const)(
  'explains a denied %s permission and links to the settings',
  async permission => {
    const phone = createPhone();
    phone.adapters.mediaPicker.recordVideo.mockResolvedValue({ status: 'denied', permission });
    await openDefectForm(phone);

    await pressButton('Video');
    await pressButton('Open settings');

    expect(screen.getByText(new RegExp(`may not .* your ${permission}`))).toBeOnTheScreen();
    expect(phone.adapters.permissions.openSettings).toHaveBeenCalledTimes(1);
  },
);

it('says so if a picked file cannot be stored', async () => {
  const phone = createPhone();
  const file = buildPickedImage();
  phone.adapters.mediaPicker.takePhoto.mockResolvedValue({ status: 'picked', file });
  phone.adapters.files.importFile.mockRejectedValue(new Error('ENOSPC'));
  await openDefectForm(phone);

  await pressButton('Photo');

  expect(await screen.findByText(/could not be saved on your phone/)).toBeOnTheScreen();
});

it('does not prompt for the location before the resident asks for it', async () => {
  const phone = createPhone();

  await openDefectForm(phone);

  expect(phone.adapters.location.hasPermission).toHaveBeenCalled();
  expect(phone.adapters.location.getCurrentPosition).not.toHaveBeenCalled();
});

it('falls back to the village centre if the location is denied', async () => {
  await openDefectForm(createPhone());

  await pressButton('My position');

  expect(await screen.findByText(/The pin starts at the village centre/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('shows the message of a server that refuses the post, and keeps the text', async () => {
  const phone = createPhone();
  phone.server.on('POST /posts', buildErrorReply(403, 'blocked', 'You are blocked.'));
  await openDefectForm(phone);
  await fillForm(phone);

  await pressButton('Post');

  expect(await screen.findByText('You are blocked.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Deep pothole');
});

it('tells a blocked user before they write', async () => {
  await openCompose(createPhone(), { blocked: true });

  expect(await screen.findByText('You cannot post right now')).toBeOnTheScreen();
});
