import { randomUUID } from 'node:crypto';

import type { Post } from '../../src/services/api/generated';
import type { App } from '../support/App';
import { scene } from '../support/scene';
import { expect } from '../support/test';
import type { TestData } from '../support/TestData';

async function openAsResident(app: App, data: TestData, { id }: Pick<Post, 'id'>): Promise<void> {
  await app.launch({ account: await data.getAccount('resident'), link: `belfry://posts/${id}` });
}

async function findDemoPost(data: TestData, q: string): Promise<Post> {
  const [post] = (await data.publicApi.listPosts({ query: { q } })).data.items;
  if (!post) {
    throw new Error(`No demo post matches "${q}"`);
  }
  return post;
}

async function findVideoPost(data: TestData): Promise<Post> {
  const { items } = (await data.publicApi.listPosts()).data;
  const post = items.find(item => item.media?.type === 'video');
  if (!post) {
    throw new Error('The first page of the demo has no video post');
  }
  return post;
}

scene('post-loading', async ({ app, data }) => {
  await app.page.route('**/posts/*', () => {});
  await openAsResident(app, data, { id: randomUUID() });
  await expect(app.getByRole('progressbar')).toBeVisible();
});

scene('post-not-found', async ({ app, data }) => {
  await openAsResident(app, data, { id: randomUUID() });
  await expect(app.getByRole('heading', app.t('common.notFoundState.title'))).toBeVisible();
});

scene('post-edit', async ({ app, data }) => {
  await openAsResident(app, data, await data.createPost());
  await app.getByRole('button', app.t('common.edit')).click();
  await expect(app.getByRole('textbox')).toBeVisible();
});

scene('post-hidden', async ({ app, data }) => {
  const { id } = await data.createPost();
  const { api } = await data.getAccount('editor');
  const reason = 'The photo shows a number plate.';
  await api.setPostVisibility({ path: { id }, body: { visibility: 'hidden', reason } });
  await openAsResident(app, data, { id });
  await expect(app.getByText(reason)).toBeVisible();
});

scene.describe(() => {
  scene.use({ content: 'demo' });

  scene('post-report', async ({ app, data }) => {
    await openAsResident(app, data, await findDemoPost(data, 'drain chapel'));
    await expect(app.getByRole('listitem')).toHaveCount(3);
  });

  scene('post-report-end', async ({ app, data }) => {
    await openAsResident(app, data, await findDemoPost(data, 'chain swing'));
    await app.getByRole('button', app.t('post.mute.action')).scrollIntoViewIfNeeded();
    await expect(app.getByRole('button', app.t('post.location.enlarge'))).toBeVisible();
  });

  scene('post-own', async ({ app, data }) => {
    await openAsResident(app, data, await findDemoPost(data, 'deep pothole'));
    await app.getByRole('checkbox').click();
    await expect(app.getByRole('button', app.t('common.delete'))).toBeVisible();
  });

  scene('post-photo', async ({ app, data }) => {
    await openAsResident(app, data, await findDemoPost(data, 'deep pothole'));
    await app.getByRole('button', app.t('post.media.enlarge')).click();
    await expect(app.getByRole('dialog')).toBeVisible();
  });

  scene('post-location', async ({ app, data }) => {
    await openAsResident(app, data, await findDemoPost(data, 'deep pothole'));
    await app.getByRole('button', app.t('post.location.enlarge')).click();
    await expect(app.getByRole('button', app.t('map.zoomOut'))).toBeVisible();
  });

  scene('post-video', async ({ app, data }) => {
    await openAsResident(app, data, await findVideoPost(data));
    await expect(app.getByRole('button', app.t('post.media.play'))).toBeVisible();
  });

  scene('post-video-preparing', async ({ app, data }) => {
    const post = await findVideoPost(data);
    await app.page.route(`**/posts/${post.id}`, route =>
      route.fulfill({ json: { ...post, media: { ...post.media, processing: true } } }),
    );
    await openAsResident(app, data, post);
    await expect(app.getByText(app.t('post.media.preparing'))).toBeVisible();
  });

  scene('post-withdraw', async ({ app, data }) => {
    await openAsResident(app, data, await findDemoPost(data, 'deep pothole'));
    await app.getByRole('button', app.t('common.delete')).click();
    await expect(app.getByRole('button', app.t('post.withdraw.confirm'))).toBeVisible();
  });

  scene('post-withdrawn', async ({ app, data }) => {
    const { id } = await findDemoPost(data, 'deep pothole');
    await (await data.getAccount('resident')).api.deletePost({ path: { id } });
    await openAsResident(app, data, { id });
    await expect(app.getByText(app.t('post.withdrawn.title'))).toBeVisible();
  });

  scene('post-flag', async ({ app, data }) => {
    await openAsResident(app, data, await findDemoPost(data, 'chain swing'));
    await app.getByRole('button', app.t('post.flag.title')).click();
    await app.getByRole('button', app.t('post.flag.submit')).click();
    await expect(app.getByText(app.t('post.flag.reasonRequired'))).toBeVisible();
  });

  scene('post-mute', async ({ app, data }) => {
    await openAsResident(app, data, await findDemoPost(data, 'chain swing'));
    await app.getByRole('button', app.t('post.mute.action')).click();
    await expect(app.getByRole('dialog')).toBeVisible();
  });
});
