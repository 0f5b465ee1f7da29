import { backdatePost } from '../../backend/backdatePost';
import { runSql } from '../../backend/postgres';
import { waitUntil } from '../../backend/waitUntil';
import type { DemoContext } from '../DemoContext';
import { renderPicture } from '../pictures';
import { renderVideo } from '../renderVideo';
import { defectPosts } from './defectPosts';
import type { DemoPost } from './DemoPost';
import { ideaPosts } from './ideaPosts';
import { leisurePosts } from './leisurePosts';
import { neighbourPosts } from './neighbourPosts';

async function publishPost(context: DemoContext, post: DemoPost): Promise<string> {
  const { category, text, location, picture, videoSeconds } = post;
  const { api } = context.accounts[post.author];
  const file = await (videoSeconds ? renderVideo(picture, videoSeconds) : renderPicture(picture));
  const { data: media } = await api.uploadMedia({ body: { file } });
  const { data: created } = await api.createPost({
    body: { category, text, location, mediaId: media.id },
  });
  await backdatePost(context.databaseUrl, created.id, post.createdAt);
  return created.id;
}

/** The test logins come first among the accounts, so they have hearted only the top posts. */
async function addHearts({ accounts }: DemoContext, id: string, post: DemoPost): Promise<void> {
  const supporters = Object.values(accounts).reverse().slice(0, post.heartCount);
  await Promise.all(supporters.map(({ api }) => api.addHeart({ path: { id } })));
}

async function changeStatuses(context: DemoContext, id: string, post: DemoPost): Promise<void> {
  for (const { at, ...body } of post.statusChanges ?? []) {
    await context.accounts.editor.api.setReportStatus({ path: { id }, body });
    await runSql(
      context.databaseUrl,
      `UPDATE report_updates SET created_at = $2
       WHERE id = (SELECT max(id) FROM report_updates WHERE post_id = $1)`,
      [id, at],
    );
  }
}

async function moderatePost({ accounts }: DemoContext, id: string, post: DemoPost): Promise<void> {
  for (const { by, ...body } of post.flags ?? []) {
    await accounts[by].api.flagPost({ path: { id }, body });
  }
  if (post.hidingReason) {
    await accounts.editor.api.setPostVisibility({
      path: { id },
      body: { visibility: 'hidden', reason: post.hidingReason },
    });
  }
}

export async function seedPosts(context: DemoContext): Promise<void> {
  // Oldest first, so that report numbers rise with time.
  const posts = [...neighbourPosts, ...leisurePosts, ...ideaPosts, ...defectPosts].sort((a, b) =>
    a.createdAt.localeCompare(b.createdAt),
  );
  for (const post of posts) {
    const id = await publishPost(context, post);
    await addHearts(context, id, post);
    await changeStatuses(context, id, post);
    await moderatePost(context, id, post);
  }
  await waitUntil('the video to be transcoded', async () => {
    const { data } = await context.accounts.resident.api.listPosts();
    return data.items.every(post => !post.media?.processing);
  });
}
