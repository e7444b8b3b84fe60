import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError, assertFound } from '../../http/api-error.js';
import { assertOwnReplay, type Creation } from '../../utils/idempotency.js';
import {
  buildPage,
  CURSOR_SEPARATOR,
  type Page,
  type PageRequest,
} from '../../utils/pagination.js';
import { assertTextAllowed } from '../moderation/word-filter.rules.js';
import { listLivePins } from '../pins/pin-views.service.js';
import type { Pin } from '../pins/pins.schemas.js';
import { lockUser } from '../users/users.repository.js';
import {
  countCreatedCommunities,
  findCommunity,
  findCommunityView,
  insertCommunity,
  selectCommunities,
} from './communities.repository.js';
import { COMMUNITY_RULES } from './communities.rules.js';
import type { Community, CommunityQuery, CreateCommunityRequest } from './communities.schemas.js';
import {
  deleteMembership,
  insertMembership,
  selectJoinedCommunityIds,
} from './memberships.repository.js';

const { maxCreatedCount, maxMembershipCount } = COMMUNITY_RULES;

/** Only members tag a pin to a community. An absent `communityId` passes. */
export async function assertMembership(
  executor: Executor,
  communityId: string | null | undefined,
  userId: string,
): Promise<void> {
  if (communityId && !(await selectJoinedCommunityIds(executor, userId)).includes(communityId)) {
    throw new ApiError(
      'membership_required',
      `The user is not a member of communityId=${communityId}`,
      { fields: ['communityId'] },
    );
  }
}

/** Needs `lockUser`, which makes the limit exact. */
async function addMember(
  transaction: Executor,
  communityId: string,
  userId: string,
  now: Date,
): Promise<void> {
  const joinedIds = await selectJoinedCommunityIds(transaction, userId);
  if (joinedIds.length >= maxMembershipCount && !joinedIds.includes(communityId)) {
    throw new ApiError(
      'limit_reached',
      `The user has maxMembershipCount=${maxMembershipCount} memberships`,
    );
  }
  await insertMembership(transaction, { communityId, userId, joinedAt: now });
}

export async function listCommunities(
  { database, clock }: Context,
  viewer: UserRow | null,
  query: CommunityQuery,
): Promise<Page<Community>> {
  const request = { ...query, viewerId: viewer?.id, now: clock.now() };
  const { items, nextCursor } = buildPage(await selectCommunities(database, request), query.limit);
  return {
    items,
    nextCursor: nextCursor && [items.at(-1)?.memberCount, nextCursor].join(CURSOR_SEPARATOR),
  };
}

export async function getCommunity(
  { database, clock }: Context,
  viewer: UserRow | null,
  communityId: string,
): Promise<Community> {
  const storedCommunity = await findCommunityView(database, communityId, {
    viewerId: viewer?.id,
    now: clock.now(),
  });
  const canView =
    storedCommunity?.status === 'visible' ||
    storedCommunity?.isMine ||
    viewer?.role === 'moderator';
  const community = canView ? storedCommunity : undefined;
  assertFound(community, `communityId=${communityId}`);
  return community;
}

export async function createCommunity(
  context: Context,
  user: UserRow,
  request: CreateCommunityRequest,
): Promise<Creation<Community>> {
  const { id, name, description } = request;
  const now = context.clock.now();
  const isReplay = await context.database.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    // Inserting first lets the unique indexes decide a race. A refusal below rolls the row back.
    if (!(await insertCommunity(transaction, { ...request, creatorId: user.id, createdAt: now }))) {
      const storedCommunity = await findCommunity(transaction, id);
      if (!storedCommunity)
        throw new ApiError('name_taken', 'Another community has this name', { fields: ['name'] });
      assertOwnReplay(storedCommunity.creatorId, user.id);
      return true;
    }
    assertTextAllowed(context.settings.BLOCKED_WORDS, { name, description });
    if ((await countCreatedCommunities(transaction, user.id)) > maxCreatedCount) {
      throw new ApiError(
        'limit_reached',
        `The user has created maxCreatedCount=${maxCreatedCount} communities`,
      );
    }
    await addMember(transaction, id, user.id, now);
    return false;
  });
  return { resource: await getCommunity(context, user, id), isReplay };
}

export async function joinCommunity(
  context: Context,
  user: UserRow,
  communityId: string,
): Promise<Community> {
  await context.database.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    const community = await findCommunity(transaction, communityId);
    assertFound(
      community?.status === 'visible' ? community : undefined,
      `communityId=${communityId}`,
    );
    await addMember(transaction, communityId, user.id, context.clock.now());
  });
  return getCommunity(context, user, communityId);
}

export function leaveCommunity(
  { database }: Context,
  userId: string,
  communityId: string,
): Promise<void> {
  return deleteMembership(database, communityId, userId);
}

export async function listCommunityPins(
  context: Context,
  viewer: UserRow | null,
  communityId: string,
  page: PageRequest,
): Promise<Page<Pin>> {
  await getCommunity(context, viewer, communityId);
  return listLivePins(context, viewer, { ...page, communityId });
}
