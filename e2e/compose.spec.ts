import { renderVideo } from '../dev/demo/renderVideo';
import type { Post } from '../src/services/api/generated';
import { openBoard, selectTopic } from './support/board';
import {
  delayUploads,
  enterMessage,
  fillForm,
  openCompose,
  openForm,
  pickFromGallery,
  schoolGate,
  schoolLane,
  setDevicePosition,
  submitForm,
} from './support/compose';
import { pressButton, selectTab } from './support/controls';
import { signIn } from './support/signIn';
import { expect, test } from './support/test';
import type { TestData } from './support/TestData';

const jobText = 'Bakery seeks Saturday help';
const defectText = 'Big pothole outside the school';

async function listPosts(data: TestData): Promise<Post[]> {
  return (await data.publicApi.listPosts()).data.items;
}

test('"+" opens sign-in for a signed-out resident, and then Compose', async ({
  app,
  backend,
  data,
}) => {
  const { user } = await data.getAccount('resident');
  await app.launch();

  await openCompose(app);
  await signIn(app, backend, user.email);

  await expect(app.getByRole('heading', 'What is it about?')).toBeVisible();
});

test.describe('signed in', () => {
  test.beforeEach(async ({ app, data }) => {
    await app.launch({ account: await data.getAccount('resident') });
  });

  test('a new post appears on this phone, and within 5 s on a second one', async ({
    app,
    secondApp,
  }) => {
    await openBoard(secondApp);
    await expect(secondApp.getByText('No posts yet')).toBeVisible();
    await openForm(app, 'jobs');
    await fillForm(app, jobText);

    await submitForm(app);

    await expect(app.getByText('Your post is on the board.')).toBeVisible();
    await expect(secondApp.getByText(jobText)).toBeVisible({ timeout: 5000 });
    await expect(app.page.getByTestId('board').getByText(jobText)).toBeInViewport();
  });

  test('the empty state of a topic opens Compose with that topic chosen', async ({ app }) => {
    await selectTab(app, 'board');
    await selectTopic(app, 'jobs');

    await pressButton(app, 'Write a post');

    await expect(app.getByRole('button', /Jobs.*Change/)).toBeVisible();
  });

  test('Similar reports lists an open defect 50 m away, which takes a heart', async ({
    app,
    data,
  }) => {
    await data.createPost({ category: 'defect', text: 'Loose kerb', location: schoolGate });
    await setDevicePosition(app, schoolLane);

    await openForm(app, 'defect');

    const panel = app.page.getByTestId('similar-reports');
    await expect(panel).toContainText('Loose kerb');
    await expect(panel).toContainText('50 m away · Received');
    await panel.getByRole('checkbox').click();
    await expect.poll(() => listPosts(data)).toMatchObject([{ heartCount: 1 }]);
  });

  test('Similar reports updates while the resident types', async ({ app, data }) => {
    await data.createPost({ category: 'defect', text: 'Deep pothole in School Lane' });
    await openForm(app, 'defect');

    await enterMessage(app, defectText);

    await expect(app.page.getByTestId('similar-reports')).toContainText('Deep pothole');
  });

  test('a report is sent with the pin that was placed on the large map', async ({ app, data }) => {
    await openForm(app, 'defect');
    await fillForm(app, defectText);
    await pressButton(app, 'Place pin');
    await app.getByRole('group', 'Map for placing the pin').click({ position: { x: 80, y: 120 } });
    await pressButton(app, 'Done');

    await submitForm(app);

    await expect(app.getByText('Report no. 1 has reached the town hall')).toBeVisible();
    const { centre } = (await data.publicApi.getMunicipality()).data;
    const [post] = await listPosts(data);
    expect(post?.location?.lat).toBeGreaterThan(centre.lat);
    expect(post?.location?.lng).toBeLessThan(centre.lng);
  });

  test('a 90 s video is refused with the 60 s limit, and nothing is sent', async ({
    app,
    data,
  }) => {
    await openForm(app, 'leisure');
    await enterMessage(app, 'Our walk');

    await pickFromGallery(app, await renderVideo('hiking', 90));
    await expect(app.getByRole('alert')).toContainText('at most 60 seconds');
    await submitForm(app);

    await expect(app.getByRole('alert')).toContainText('at most 60 seconds');
    expect(await data.runSql('SELECT id FROM media')).toEqual([]);
  });

  test('a posted video becomes playable', async ({ app }) => {
    await openForm(app, 'leisure');
    await enterMessage(app, 'Our walk');
    await pickFromGallery(app, await renderVideo('hiking', 3));
    await expect(app.getByText('Your video is attached')).toBeVisible();

    await submitForm(app);
    await app.page.getByTestId('board').getByText('Our walk').click();
    await app.getByRole('button', app.t('post.media.play')).click();

    const video = app.page.locator('video');
    await expect
      .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
      .toBeGreaterThan(0);
  });

  test('a draft that is written offline survives a restart and is sent once', async ({
    app,
    data,
  }) => {
    const submitButton = app.page.getByRole('button', { name: 'Post', exact: true });
    await app.goOffline();
    await openForm(app, 'jobs');
    await fillForm(app, jobText);
    await expect(app.getByText('You are offline')).toBeVisible();
    await expect(submitButton).toBeDisabled();

    await app.restart();
    await openCompose(app);
    await expect(app.getByRole('textbox')).toHaveValue(jobText);
    await app.goOnline();
    await submitButton.dblclick();

    await expect(app.getByText('Your post is on the board.')).toBeVisible();
    expect(await listPosts(data)).toMatchObject([{ text: jobText, media: { type: 'image' } }]);
  });

  test('a lost response makes no second post', async ({ app, data }) => {
    await openForm(app, 'jobs');
    await fillForm(app, jobText);
    await app.page.route(
      '**/posts',
      async route => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );

    await submitForm(app);

    await expect(app.getByText('Your post is on the board.')).toBeVisible();
    expect(await listPosts(data)).toHaveLength(1);
  });

  test('a draft is sent although the server has removed its upload', async ({ app, data }) => {
    await openForm(app, 'jobs');
    await fillForm(app, jobText);
    await app.page.route(
      '**/posts',
      async route => {
        await data.runSql('DELETE FROM media');
        await route.fallback();
      },
      { times: 1 },
    );

    await submitForm(app);

    await expect(app.getByText('Your post is on the board.')).toBeVisible();
  });

  test('a draft is sent after the resident has renewed an expired session', async ({
    app,
    backend,
    data,
  }) => {
    const { user } = await data.getAccount('resident');
    await openForm(app, 'jobs');
    await fillForm(app, jobText);
    await data.runSql('DELETE FROM sessions');

    await submitForm(app);
    await signIn(app, backend, user.email);
    await submitForm(app);

    await expect(app.page.getByTestId('board').getByText(jobText)).toBeVisible();
  });

  test('the upload goes on after the resident has left Compose', async ({ app }) => {
    const releaseUpload = await delayUploads(app);
    await openForm(app, 'jobs');
    await fillForm(app, jobText);
    await submitForm(app);

    await pressButton(app, 'Close');
    await expect(app.page.getByTestId('board').getByRole('progressbar')).toBeVisible();
    releaseUpload();

    await expect(app.page.getByTestId('board').getByText(jobText)).toBeVisible();
  });

  test('the Board reminds the resident of an unsent draft', async ({ app }) => {
    await openForm(app, 'jobs');
    await enterMessage(app, jobText);
    await pressButton(app, 'Close');

    await pressButton(app, 'Continue draft');

    await expect(app.getByRole('textbox')).toHaveValue(jobText);
  });

  test('a discarded draft leads back to the topics', async ({ app }) => {
    await openForm(app, 'jobs');
    await enterMessage(app, jobText);

    await pressButton(app, 'Discard draft');
    await pressButton(app, 'Discard');
    await app.getByRole('button', 'Do something together').click();

    await expect(app.getByRole('textbox')).toHaveValue('');
  });

  test('"+" does not cover the heart of the last card', async ({ app, data }) => {
    await data.createPost({ text: 'Oldest post' });
    await data.createPost();
    await selectTab(app, 'board');
    await app.getByText('Oldest post').hover();

    await app.page.mouse.wheel(0, 5000);

    await expect(async () => {
      const heart = await app.getByRole('checkbox').last().boundingBox();
      const plus = await app.getByRole('button', 'New post').boundingBox();
      expect(heart && plus && heart.y + heart.height <= plus.y).toBe(true);
    }).toPass();
  });
});
