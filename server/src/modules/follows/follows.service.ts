import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { FollowRow } from '../../db/schema/follows.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError, assertFound } from '../../http/api-error.js';
import { assertOwnReplay, createIdConflictError, type Creation } from '../../utils/idempotency.js';
import { buildSinglePage, type Page, type PageRequest } from '../../utils/pagination.js';
import { assertTextAllowed } from '../moderation/word-filter.rules.js';
import { listLivePins } from '../pins/pin-views.service.js';
import type { Pin } from '../pins/pins.schemas.js';
import { findPlace } from '../places/places.repository.js';
import { lockUser } from '../users/users.repository.js';
import {
  countFollowPins,
  countUserFollows,
  deleteFollowRow,
  findFollow,
  insertFollow,
  selectUserFollows,
  updateFollowRow,
} from './follows.repository.js';
import { FOLLOW_RULES } from './follows.rules.js';
import type { CreateFollowRequest, Follow, UpdateFollowRequest } from './follows.schemas.js';

async function addPinCounts({ database, clock }: Context, follow: FollowRow): Promise<Follow> {
  return { ...follow, ...(await countFollowPins(database, follow, clock.now())) };
}

/** Another user's follow is reported as missing, because it reveals where that user lives. */
async function getOwnFollowRow(
  executor: Executor,
  userId: string,
  followId: string,
): Promise<FollowRow> {
  const storedFollow = await findFollow(executor, followId);
  const follow = storedFollow?.userId === userId ? storedFollow : undefined;
  assertFound(follow, `followId=${followId}`);
  return follow;
}

async function assertCanFollow(
  executor: Executor,
  userId: string,
  placeId: string | null | undefined,
): Promise<void> {
  if ((await countUserFollows(executor, userId)) >= FOLLOW_RULES.maxFollowCount) {
    throw new ApiError(
      'limit_reached',
      `The user has maxFollowCount=${FOLLOW_RULES.maxFollowCount} follows`,
    );
  }
  if (!placeId) return;
  const place = await findPlace(executor, placeId);
  assertFound(place?.status === 'visible' ? place : undefined, `placeId=${placeId}`);
}

export async function createFollow(
  context: Context,
  userId: string,
  request: CreateFollowRequest,
): Promise<Creation<Follow>> {
  const { follow, isReplay } = await context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const storedFollow = await findFollow(transaction, request.id);
    if (storedFollow) {
      assertOwnReplay(storedFollow.userId, userId);
      return { follow: storedFollow, isReplay: true };
    }
    assertTextAllowed(context.settings.BLOCKED_WORDS, { label: request.label });
    await assertCanFollow(transaction, userId, request.placeId);
    const newFollow = await insertFollow(transaction, {
      ...request,
      userId,
      createdAt: context.clock.now(),
    });
    if (!newFollow) throw createIdConflictError();
    return { follow: newFollow, isReplay: false };
  });
  return { resource: await addPinCounts(context, follow), isReplay };
}

export async function listFollows(context: Context, userId: string): Promise<Page<Follow>> {
  const rows = await selectUserFollows(context.database, userId);
  return buildSinglePage(await Promise.all(rows.map((row) => addPinCounts(context, row))));
}

export async function getFollow(
  context: Context,
  userId: string,
  followId: string,
): Promise<Follow> {
  return addPinCounts(context, await getOwnFollowRow(context.database, userId, followId));
}

export async function updateFollow(
  context: Context,
  userId: string,
  followId: string,
  changes: UpdateFollowRequest,
): Promise<Follow> {
  assertTextAllowed(context.settings.BLOCKED_WORDS, { label: changes.label });
  const updatedFollow = await context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const follow = await getOwnFollowRow(transaction, userId, followId);
    const { lat = follow.lat, lng = follow.lng } = changes;
    // An area that moves away from a place no longer follows that place.
    const placeId = lat === follow.lat && lng === follow.lng ? follow.placeId : null;
    return updateFollowRow(transaction, followId, { ...changes, placeId });
  });
  return addPinCounts(context, updatedFollow);
}

export async function deleteFollow(
  { database }: Context,
  userId: string,
  followId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await getOwnFollowRow(transaction, userId, followId);
    await deleteFollowRow(transaction, followId);
  });
}

export async function listFollowPins(
  context: Context,
  user: UserRow,
  followId: string,
  page: PageRequest,
): Promise<Page<Pin>> {
  const follow = await getOwnFollowRow(context.database, user.id, followId);
  return listLivePins(context, user, {
    ...page,
    circle: { center: follow, radiusM: follow.radiusM },
    categories: follow.categories,
  });
}
