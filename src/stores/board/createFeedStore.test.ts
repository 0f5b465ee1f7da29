import { buildPost } from '../../../test/builders/post';
import { createPhone } from '../../../test/createPhone';
import { selectFeedQuery, type FeedStore } from './createFeedStore';

function receiveJob(feed: FeedStore, latestPostAt: string): void {
  feed.getState().receiveActivity([{ category: 'jobs', latestPostAt }]);
}

function isJobsMarked(feed: FeedStore): boolean {
  return feed.getState().unseenAt.jobs !== undefined;
}

async function launchAfterFirstVisit() {
  const phone = createPhone();
  const { feed } = (await phone.launch()).board;
  receiveJob(feed, '2027-01-01T08:00:00Z');
  return { phone, feed };
}

it('keeps the filter, but not the search, after a restart', async () => {
  const { phone, feed } = await launchAfterFirstVisit();
  feed.getState().selectCategory('defect');
  feed.getState().refineFilter({ status: 'done', order: 'hearts', search: 'lamp' });

  const actual = selectFeedQuery((await phone.launch()).board.feed.getState());

  expect(actual).toEqual({ source: 'feed', category: 'defect', status: 'done', order: 'hearts' });
});

it('marks nothing on the first visit', async () => {
  const { feed } = await launchAfterFirstVisit();

  expect(isJobsMarked(feed)).toBe(false);
});

it('marks a topic that has a post since the last visit', async () => {
  const { phone } = await launchAfterFirstVisit();
  const { feed } = (await phone.launch()).board;

  receiveJob(feed, '2027-01-02T08:00:00Z');

  expect(isJobsMarked(feed)).toBe(true);
});

it('removes the mark when the topic is opened', async () => {
  const { feed } = await launchAfterFirstVisit();
  receiveJob(feed, '2027-01-02T08:00:00Z');

  feed.getState().selectCategory('jobs');

  expect(isJobsMarked(feed)).toBe(false);
});

it.each([
  [undefined, false],
  ['help' as const, true],
])(
  'after a visit to the topic %s, marks an unopened topic again: %s',
  async (category, expected) => {
    const { phone, feed } = await launchAfterFirstVisit();
    feed.getState().selectCategory(category);
    receiveJob(feed, '2027-01-02T08:00:00Z');

    const nextFeed = (await phone.launch()).board.feed;
    receiveJob(nextFeed, '2027-01-02T08:00:00Z');

    expect(isJobsMarked(nextFeed)).toBe(expected);
  },
);

it('switches to the topic of a created post that the filter would hide', async () => {
  const { feed } = await launchAfterFirstVisit();
  feed.getState().selectCategory('defect');
  feed.getState().refineFilter({ search: 'lamp' });

  feed.getState().revealPost(buildPost({ category: 'jobs' }));

  expect(selectFeedQuery(feed.getState())).toEqual({ source: 'feed', category: 'jobs' });
});
