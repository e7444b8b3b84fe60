import { and, eq, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { notifications } from '../../db/schema/notifications.js';
import { comments, pins } from '../../db/schema/pins.js';
import { isAuthorNotBlocked } from '../blocks/blocks.repository.js';
import { isPublicPin } from '../pins/pin-views.repository.js';
import { isSettingEnabled } from './preferences.repository.js';

/** Writes the inbox row of the pin's author, at most once. Returns the ids of the new rows. */
export async function insertCommentNotification(
  executor: Executor,
  commentId: string,
  now: Date,
): Promise<string[]> {
  const shouldNotify = and(
    eq(comments.id, commentId),
    eq(comments.status, 'visible'),
    isPublicPin(),
    ne(pins.authorId, comments.authorId),
    isSettingEnabled('comments', pins.authorId),
    isAuthorNotBlocked(comments.authorId, pins.authorId),
  );
  const { rows } = await executor.execute<{ id: string }>(sql`
    insert into ${notifications} (user_id, kind, pin_id, comment_id, created_at)
    select ${pins.authorId}, 'comment', ${pins.id}, ${comments.id}, ${now}::timestamptz
    from ${comments} join ${pins} on ${pins.id} = ${comments.pinId}
    where ${shouldNotify}
    on conflict do nothing
    returning id`);
  return rows.map((row) => row.id);
}
