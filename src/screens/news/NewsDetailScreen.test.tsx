import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildId } from '../../../test/builders/buildId';
import { buildAttachment, buildNewsItem } from '../../../test/builders/news';
import { createPhone } from '../../../test/createPhone';
import { launchApp } from '../../../test/launchApp';
import { API_URL } from '../../../test/servers/createHttpServer';
import { serveNews } from '../../../test/servers/serveNews';

const attachment = buildAttachment({ name: 'Stall plan', size: 9_000_000 });
const item = buildNewsItem({ title: 'Spring market', attachments: [attachment] });

async function openItem(id = item.id, phone = createPhone()) {
  serveNews(phone.server, [item]);
  await launchApp(phone, `belfry://news/${id}`);
  return phone;
}

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

it('opens from a link on a cold start', async () => {
  await openItem();
  expect(await screen.findByRole('heading', { name: 'Spring market' })).toBeVisible();
});

it('says that a deleted item is no longer available', async () => {
  await openItem(buildId());
  expect(await screen.findByText('This is no longer available')).toBeVisible();
});

it('shares the public page', async () => {
  const { adapters } = await openItem();
  await pressButton('Share');
  expect(adapters.share.shareText).toHaveBeenCalledWith(
    expect.objectContaining({ url: `${API_URL}/share/news/${item.id}` }),
  );
});

it('lists a saved item under Saved', async () => {
  await openItem();
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Saved');
  expect(await screen.findByRole('heading', { name: 'Saved news' })).toBeVisible();
  expect(screen.getByRole('button', { name: /Spring market/ })).toBeVisible();
});

it('hands a PDF to the system where the web view cannot render it', async () => {
  const phone = createPhone();
  Object.assign(phone.adapters.fileViewer, { canWebViewRenderPdf: false });
  await openItem(item.id, phone);
  await pressButton(/Stall plan/);
  await waitFor(() =>
    expect(phone.adapters.fileViewer.open).toHaveBeenCalledWith(
      `news/${attachment.id}.pdf`,
      'application/pdf',
    ),
  );
});

it('explains why an attachment that is not stored does not open offline', async () => {
  const phone = await openItem();
  phone.adapters.files.download.mockRejectedValue(new Error('Network Error'));
  await pressButton(/Stall plan/);
  expect(await screen.findByText(/This file is not on your phone yet/)).toBeVisible();
});
