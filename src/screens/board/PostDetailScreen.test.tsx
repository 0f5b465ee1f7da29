import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildId } from '../../../test/builders/buildId';
import {
  buildPost,
  buildPostMedia,
  buildReport,
  buildReportPost,
} from '../../../test/builders/post';
import { createPhone, type Phone } from '../../../test/createPhone';
import { launchApp } from '../../../test/launchApp';
import { serveBoard } from '../../../test/serveBoard';
import { API_URL, buildErrorReply } from '../../../test/servers/createHttpServer';
import type { Post } from '../../services/api/generated';

async function openPost(phone: Phone, post: Post): Promise<void> {
  serveBoard(phone, [post]);
  await launchApp(phone, `belfry://posts/${post.id}`);
  await screen.findByText(post.authorName ?? 'A resident');
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('shares the link to the public page', async () => {
  const phone = createPhone();
  const post = buildReportPost();
  await openPost(phone, post);

  pressButton('Share');

  await waitFor(() =>
    expect(phone.adapters.share.shareText).toHaveBeenCalledWith({
      title: 'Report no. 128',
      message: post.text,
      url: `${API_URL}/share/posts/${post.id}`,
    }),
  );
});

it('offers notifications to the author of an open report', async () => {
  const phone = createPhone();
  phone.adapters.notifier.permission = 'undetermined';

  await openPost(phone, buildReportPost({ authorId: phone.storeSession().id }));

  expect(screen.getByRole('button', { name: 'Notify me' })).toBeOnTheScreen();
});

it('dials a phone number in the text', async () => {
  const phone = createPhone();
  await openPost(phone, buildPost({ text: 'Call me on 0555 012345.' }));

  fireEvent.press(screen.getByRole('link', { name: '0555 012345' }));

  expect(phone.adapters.links.open).toHaveBeenCalledWith('tel:0555012345');
});

it('offers a video once it has been prepared', async () => {
  const phone = createPhone();
  const media = buildPostMedia({ type: 'video' });
  const post = buildPost({ media: { ...media, processing: true } });
  await openPost(phone, post);
  expect(screen.getByText('The video is being prepared')).toBeOnTheScreen();

  phone.sockets.emit('post:update', { ...post, media });

  expect(await screen.findByRole('button', { name: 'Play video' })).toBeOnTheScreen();
});

it('does not offer a video that the server could not prepare', async () => {
  const media = buildPostMedia({ type: 'video', unplayable: true });

  await openPost(createPhone(), buildPost({ media }));

  expect(screen.getByText('This video cannot be played')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play video' })).toBeNull();
});

it('offers another attempt when a video fails', async () => {
  await openPost(createPhone(), buildPost({ media: buildPostMedia({ type: 'video' }) }));
  pressButton('Play video');

  fireEvent(screen.getByLabelText('Video'), 'error');

  expect(screen.getByRole('button', { name: /Tap to try again/ })).toBeOnTheScreen();
});

it('does not let an author flag their own post', async () => {
  const phone = createPhone();

  await openPost(phone, buildPost({ authorId: phone.storeSession().id }));

  expect(screen.queryByRole('button', { name: 'Report content' })).not.toBeOnTheScreen();
});

it('tells the author why a post is hidden, and whom to contact', async () => {
  const phone = createPhone();
  const hiding = { automatic: false, reason: 'It shows a number plate.' };

  await openPost(
    phone,
    buildPost({ authorId: phone.storeSession().id, visibility: 'hidden', hiding }),
  );

  expect(
    screen.getByText(/It shows a number plate.*Contact Ammerbrook town hall/s),
  ).toBeOnTheScreen();
});

it('takes no hearts on a withdrawn report', async () => {
  const report = buildReport({ withdrawn: true });

  await openPost(createPhone(), buildReportPost({ authorName: undefined, text: '', report }));

  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

it('says so when the post is deleted while it is open', async () => {
  const phone = createPhone();
  const post = buildPost();
  await openPost(phone, post);

  phone.sockets.emit('post:delete', { postId: post.id });

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});

it('says so when a link names no post', async () => {
  await launchApp(createPhone(), `belfry://posts/${buildId()}`);

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});

describe('editing', () => {
  async function changeText(phone: Phone): Promise<Post> {
    const post = buildPost({ authorId: phone.storeSession().id });
    await openPost(phone, post);
    pressButton('Edit');
    fireEvent.changeText(await screen.findByLabelText('Your message'), 'Two ladders to lend');
    return post;
  }

  it('keeps the text when the server refuses it', async () => {
    const phone = createPhone();
    const post = await changeText(phone);
    phone.server.on(
      `PATCH /posts/${post.id}`,
      buildErrorReply(422, 'edit_window_closed', 'Too late.'),
    );

    pressButton('Save');

    expect(await screen.findByText('Too late.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Two ladders to lend');
  });

  it('asks before discarding changed text', async () => {
    await changeText(createPhone());

    pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('asks for a reason before flagging', async () => {
  const phone = createPhone();
  phone.storeSession();
  await openPost(phone, buildPost());
  pressButton('Report content');

  fireEvent.press(await screen.findByRole('button', { name: 'Send to the town hall' }));

  expect(await screen.findByText('Please choose a reason.')).toBeOnTheScreen();
});
