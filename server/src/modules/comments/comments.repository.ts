import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { isAfterCursor, orderByNewest } from '../../db/keyset.js';
import { comments, type CommentRow } from '../../db/schema/pins.js';
import { users } from '../../db/schema/users.js';
import type { PageRequest } from '../../utils/pagination.js';
import { isAuthorNotBlocked } from '../blocks/blocks.repository.js';
import { authorColumns, type AuthorRow } from '../users/users.repository.js';

export interface CommentView extends CommentRow {
  author: AuthorRow | null;
}

export async function findComment(
  executor: Executor,
  commentId: string,
): Promise<CommentRow | undefined> {
  const [comment] = await executor.select().from(comments).where(eq(comments.id, commentId));
  return comment;
}

/** Returns undefined when the id is taken. */
export async function insertComment(
  executor: Executor,
  comment: typeof comments.$inferInsert,
): Promise<CommentRow | undefined> {
  const [row] = await executor.insert(comments).values(comment).onConflictDoNothing().returning();
  return row;
}

export async function deleteCommentRow(executor: Executor, commentId: string): Promise<void> {
  await executor.delete(comments).where(eq(comments.id, commentId));
}

export function selectCommentViews(
  executor: Executor,
  query: PageRequest & { pinId: string; viewerId: string | undefined },
): Promise<CommentView[]> {
  return executor
    .select({ ...getTableColumns(comments), author: authorColumns })
    .from(comments)
    .leftJoin(users, eq(users.id, comments.authorId))
    .where(
      and(
        eq(comments.pinId, query.pinId),
        eq(comments.status, 'visible'),
        isAuthorNotBlocked(comments.authorId, query.viewerId),
        isAfterCursor(comments, query.cursor),
      ),
    )
    .orderBy(orderByNewest(comments))
    .limit(query.limit + 1);
}
