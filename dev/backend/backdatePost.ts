import { runSql } from './postgres';

/** The API takes no creation time, so a post gets an earlier one by SQL. */
export async function backdatePost(
  databaseUrl: string,
  postId: string,
  createdAt: string,
): Promise<void> {
  await runSql(databaseUrl, 'UPDATE posts SET created_at = $2 WHERE id = $1', [postId, createdAt]);
}
