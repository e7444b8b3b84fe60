import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { CommentRow } from '../../db/schema/pins.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError, assertFound } from '../../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js';
import { assertOwnReplay, createIdConflictError, type Creation } from '../../utils/idempotency.js';
import { buildPage, type Page, type PageRequest } from '../../utils/pagination.js';
import { assertTextAllowed } from '../moderation/word-filter.rules.js';
import { enqueueCommentNotification } from '../notifications/notifications.queue.js';
import { assertNotExpired } from '../pins/pin-checks.rules.js';
import { lockPublicPin } from '../pins/pin-locks.service.js';
import { getPin } from '../pins/pin-views.service.js';
import { toAuthor } from '../users/users.mappers.js';
import { lockUser } from '../users/users.repository.js';
import {
  deleteCommentRow,
  findComment,
  insertComment,
  selectCommentViews,
  type CommentView,
} from './comments.repository.js';
import type { Comment, CommentCreation } from './comments.schemas.js';

const COMMENT_RATE_LIMIT: RateLimit = { name: 'comment', maxCount: 20, windowSeconds: 600 };

function toComment(
  { settings }: Context,
  comment: CommentView,
  viewerId: string | undefined,
): Comment {
  return {
    ...comment,
    author: toAuthor(settings, comment.author),
    isMine: comment.authorId === viewerId,
  };
}

async function publishNewComment(
  { settings, clock }: Context,
  transaction: Executor,
  fields: CommentCreation & { pinId: string; authorId: string },
): Promise<CommentRow> {
  const pin = await lockPublicPin(transaction, fields.pinId);
  const now = clock.now();
  assertNotExpired(pin, now);
  assertTextAllowed(settings.BLOCKED_WORDS, { body: fields.body });
  const comment = await insertComment(transaction, { ...fields, createdAt: now });
  if (!comment) throw createIdConflictError();
  await enqueueCommentNotification(transaction, comment.id);
  return comment;
}

export async function createComment(
  context: Context,
  userId: string,
  pinId: string,
  request: CommentCreation,
): Promise<Creation<Comment>> {
  // A replay is not a new comment, so the limit neither counts nor refuses it.
  if (!(await findComment(context.database, request.id))) {
    await consumeRateLimit(context, COMMENT_RATE_LIMIT, userId);
  }
  return context.database.transaction(async (transaction) => {
    const author = await lockUser(transaction, userId);
    const existingComment = await findComment(transaction, request.id);
    if (existingComment) assertOwnReplay(existingComment.authorId, userId);
    const comment =
      existingComment ??
      (await publishNewComment(context, transaction, { ...request, pinId, authorId: userId }));
    return {
      resource: toComment(context, { ...comment, author }, userId),
      isReplay: existingComment !== undefined,
    };
  });
}

export async function listComments(
  context: Context,
  viewer: UserRow | null,
  pinId: string,
  page: PageRequest,
): Promise<Page<Comment>> {
  const pin = await getPin(context, viewer, pinId);
  const rows = await selectCommentViews(context.database, {
    ...page,
    pinId: pin.id,
    viewerId: viewer?.id,
  });
  return buildPage(
    rows.map((row) => toComment(context, row, viewer?.id)),
    page.limit,
  );
}

export async function deleteComment(
  { database }: Context,
  userId: string,
  commentId: string,
): Promise<void> {
  const comment = await findComment(database, commentId);
  assertFound(comment, `commentId=${commentId}`);
  if (comment.authorId !== userId)
    throw new ApiError('forbidden', `commentId=${commentId} belongs to another user`);
  await deleteCommentRow(database, commentId);
}
