import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../test/builders/buildPage';
import { buildPost, buildReport, buildReportPost } from '../../../test/builders/post';
import { createDeferred } from '../../../test/createDeferred';
import { createPhone, type Phone } from '../../../test/createPhone';
import { finishModalDismissal } from '../../../test/finishModalDismissal';
import { launchApp } from '../../../test/launchApp';
import { serveBoard } from '../../../test/serveBoard';
import * as byline from '../../components/Post/PostByline';

async function openBoard(phone: Phone) {
  const container = await launchApp(phone);
  fireEvent.press(await screen.findByRole('tab', { name: 'Board' }));
  await act(container.board.syncTopics);
  return container;
}

function selectTopic(name: string): void {
  fireEvent.press(screen.getByRole('radio', { name }));
}

it("shows a topic's cached posts while the server hangs", async () => {
  const phone = createPhone();
  serveBoard(phone, [buildPost({ category: 'jobs', text: 'Baker wanted' }), buildPost()]);
  await openBoard(phone);
  phone.server.on('GET /posts', () => createDeferred().promise);

  selectTopic('Jobs');

  expect(screen.getByText('Baker wanted')).toBeOnTheScreen();
  expect(screen.queryByText('Ladder to lend')).not.toBeOnTheScreen();
});

it('does not show a late response for another topic', async () => {
  const phone = createPhone();
  const jobsPage = createDeferred();
  const job = buildPost({ category: 'jobs', text: 'Baker wanted' });
  serveBoard(phone, []);
  const { board } = await openBoard(phone);
  phone.server.on('GET /posts', ({ query }) =>
    query.category === 'jobs' ? jobsPage.promise : buildPage([]),
  );

  selectTopic('Jobs');
  selectTopic('Leisure');
  jobsPage.resolve(buildPage([job]));
  await waitFor(() => expect(board.posts.getState().items).toHaveProperty([job.id]));

  expect(screen.getByRole('heading', { name: 'Nothing planned yet' })).toBeOnTheScreen();
});

it('says that it is offline, not that the board is empty, when nothing is cached', async () => {
  const phone = createPhone();
  phone.setOnline(false);

  await openBoard(phone);

  expect(await screen.findByRole('heading', { name: 'You are offline' })).toBeOnTheScreen();
});

it('sends one search request after a pause in typing', async () => {
  const phone = createPhone();
  serveBoard(phone, []);
  await openBoard(phone);
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));

  ['l', 'la', 'lamp '].forEach(text =>
    fireEvent.changeText(screen.getByLabelText('Search posts'), text),
  );

  await waitFor(() => {
    const actual = phone.server.getRequests('GET /posts').flatMap(({ query }) => query.q ?? []);
    expect(actual).toEqual(['lamp']);
  });
});

it('refetches the feed after a dropped socket', async () => {
  const phone = createPhone();
  serveBoard(phone, []);
  await openBoard(phone);

  serveBoard(phone, [buildPost({ text: 'Missed while away' })]);
  phone.sockets.dropConnections();

  expect(await screen.findByText('Missed while away', {}, { timeout: 5000 })).toBeOnTheScreen();
});

it('asks a signed-out reader to sign in before a heart', async () => {
  const phone = createPhone();
  serveBoard(phone, [buildPost()]);
  await openBoard(phone);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Heart, 0 so far' }));

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

it('opens a report from its pin on the map', async () => {
  const phone = createPhone();
  serveBoard(phone, [buildReportPost()]);
  await openBoard(phone);

  fireEvent.press(screen.getByRole('button', { name: 'Map' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Defect\/Damage: Deep pothole/ }));

  expect(await screen.findByRole('heading', { name: 'Report no. 128' })).toBeOnTheScreen();
});

it('offers a choice when pins cover each other', async () => {
  const phone = createPhone();
  const lamp = buildReportPost({ text: 'Dark lamp', report: buildReport({ number: 129 }) });
  const pothole = buildReportPost();
  serveBoard(phone, [pothole, lamp]);
  await openBoard(phone);
  fireEvent.press(screen.getByRole('button', { name: 'Map' }));

  const pin = await screen.findByRole('button', { name: /^Defect\/Damage: Deep pothole/ });
  fireEvent(pin, 'inseparablePinsPress', [pothole.id, lamp.id]);
  fireEvent.press(screen.getByText('Report no. 129'));
  finishModalDismissal();

  expect(await screen.findByRole('heading', { name: 'Report no. 129' })).toBeOnTheScreen();
});

describe('with 2,000 posts loaded', () => {
  const firstPost = buildPost();
  const posts = [firstPost, ...Array.from({ length: 1999 }, () => buildPost())];

  it('mounts fewer than 40 cards', async () => {
    const phone = createPhone();
    serveBoard(phone, posts);

    await openBoard(phone);

    expect(screen.getAllByText('Ladder to lend').length).toBeLessThan(40);
  });

  it('renders one card for a heart event', async () => {
    const phone = createPhone();
    serveBoard(phone, posts);
    // Each render of a card renders its byline.
    const renderByline = jest.spyOn(byline, 'PostByline');
    await openBoard(phone);
    renderByline.mockClear();

    phone.sockets.emit('heart:count', { postId: firstPost.id, count: 5 });
    await screen.findByRole('checkbox', { name: 'Heart, 5 so far' });

    expect(renderByline.mock.calls.map(([{ post }]) => post.id)).toEqual([firstPost.id]);
    renderByline.mockRestore();
  });
});
