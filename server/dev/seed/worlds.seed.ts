import { addDays, formatISO, subDays } from 'date-fns';
import { and, eq, lt } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import type { Executor } from '../../src/db/database.js';
import { walletItems } from '../../src/db/schema/wallet.js';
import { checkpoints, rewards, type WorldRow } from '../../src/db/schema/worlds.js';
import { assertFound } from '../../src/http/api-error.js';
import { selectCheckpoints } from '../../src/modules/checkpoints/checkpoints.repository.js';
import { replaceCheckpoints } from '../../src/modules/checkpoints/checkpoints.service.js';
import { CITIES } from '../../src/modules/config/cities.rules.js';
import { loadFeaturedWorlds } from '../../src/modules/featured-worlds/featured-worlds.service.js';
import { POSTMAN_WORLD_EN } from '../../src/modules/featured-worlds/postman.en.js';
import { POSTMAN_WORLD_VI } from '../../src/modules/featured-worlds/postman.vi.js';
import { incrementRedeemedCount } from '../../src/modules/rewards/rewards.repository.js';
import { calculateRewardExpiresAt } from '../../src/modules/rewards/rewards.rules.js';
import type { RewardInput } from '../../src/modules/rewards/rewards.schemas.js';
import { saveReward } from '../../src/modules/rewards/rewards.service.js';
import { findWorld, insertWorld } from '../../src/modules/worlds/worlds.repository.js';
import { createSeedId } from './seed-id.js';
import type { SeedUsers } from './users.seed.js';
import { seedOtherPlayers, seedPlay } from './world-players.seed.js';
import {
  BRIDGE_WORLD,
  COFFEE_WORLD,
  DRAFT_WORLD,
  FEATURED_REWARDS,
  SNACK_WORLD,
  type SeedReward,
  type SeedWorld,
} from './worlds.data.js';

interface SeedScope {
  transaction: Executor;
  users: SeedUsers;
  now: Date;
}

const CHECKPOINT_RADIUS_M = 80;
const FEATURED_PLAYER_COUNT = 14;

function toRewardInput({ validDays, ...reward }: SeedReward, now: Date): RewardInput {
  return { ...reward, validUntil: formatISO(addDays(now, validDays), { representation: 'date' }) };
}

async function seedFeaturedWorld(
  { transaction, users, now }: SeedScope,
  worldId: string,
): Promise<WorldRow> {
  const world = await findWorld(transaction, worldId);
  assertFound(world, `worldId=${worldId}`);
  for (const checkpoint of await selectCheckpoints(transaction, worldId)) {
    const reward = FEATURED_REWARDS[world.locale][checkpoint.order];
    if (!reward) continue;
    const rewardId = await saveReward(transaction, {
      world: { id: worldId, creatorId: users.creator.id },
      point: checkpoint,
      reward: toRewardInput(reward, now),
      storedReward: undefined,
      field: 'reward',
    });
    await transaction
      .update(checkpoints)
      .set({ rewardId })
      .where(eq(checkpoints.id, checkpoint.id));
  }
  await seedOtherPlayers(transaction, world, users.neighbors.slice(0, FEATURED_PLAYER_COUNT), now);
  return world;
}

async function seedCreatorWorld(
  { transaction, users, now }: SeedScope,
  seed: SeedWorld,
): Promise<WorldRow> {
  const { title, description, epilogue, locale, isPublished } = seed;
  const id = createSeedId(`world:${title}`);
  const createdAt = subDays(now, isPublished ? 30 + seed.playerCount : 1);
  const world = await insertWorld(transaction, {
    id,
    title,
    description,
    epilogue,
    locale,
    createdAt,
    creatorId: users.creator.id,
    status: isPublished ? 'published' : 'draft',
    publishedAt: isPublished ? createdAt : null,
  });
  assertFound(world, `worldId=${id}`);
  const inputs = seed.checkpoints.map(({ reward, ...checkpoint }) => ({
    ...checkpoint,
    id: createSeedId(`checkpoint:${checkpoint.title}`),
    radiusM: CHECKPOINT_RADIUS_M,
    reward: reward && toRewardInput(reward, now),
  }));
  await replaceCheckpoints(transaction, world, inputs);
  if (isPublished)
    await seedOtherPlayers(transaction, world, users.neighbors.slice(0, seed.playerCount), now);
  return world;
}

async function seedContent(scope: SeedScope): Promise<void> {
  const { transaction, users, now } = scope;
  const featuredWorld = await seedFeaturedWorld(scope, POSTMAN_WORLD_EN.id);
  await seedFeaturedWorld(scope, POSTMAN_WORLD_VI.id);
  const coffeeWorld = await seedCreatorWorld(scope, COFFEE_WORLD);
  const snackWorld = await seedCreatorWorld(scope, SNACK_WORLD);
  const bridgeWorld = await seedCreatorWorld(scope, BRIDGE_WORLD);
  await seedCreatorWorld(scope, DRAFT_WORLD);

  // The commuter ends with one expired, one redeemed and one held reward, and a World in progress.
  const userId = users.commuter.id;
  await seedPlay(transaction, bridgeWorld, { userId, now: subDays(now, 20) });
  await seedPlay(transaction, snackWorld, { userId, now: subDays(now, 9) });
  await seedPlay(transaction, coffeeWorld, { userId, now: subDays(now, 2) });
  await seedPlay(transaction, featuredWorld, { userId, now: subDays(now, 1), unlockedCount: 2 });
  const redeemedItems = await transaction
    .update(walletItems)
    .set({ redeemedAt: subDays(now, 8) })
    .where(and(eq(walletItems.worldId, snackWorld.id), eq(walletItems.kind, 'reward')))
    .returning();
  for (const { refId } of redeemedItems) await incrementRedeemedCount(transaction, refId);
}

/** Extends the running sample offers that have lapsed since the database was seeded. */
async function renewRewards({ transaction, users, now }: SeedScope): Promise<void> {
  const seedRewards = [
    ...Object.values(FEATURED_REWARDS).flatMap((rewardByOrder) => Object.values(rewardByOrder)),
    ...[COFFEE_WORLD, SNACK_WORLD].flatMap((world) =>
      world.checkpoints.flatMap(({ reward }) => reward ?? []),
    ),
  ];
  for (const seedReward of seedRewards) {
    const { offer, validUntil } = toRewardInput(seedReward, now);
    await transaction
      .update(rewards)
      .set({ validUntil, expiresAt: calculateRewardExpiresAt(validUntil, CITIES[0].timeZone) })
      .where(
        and(
          eq(rewards.creatorId, users.creator.id),
          eq(rewards.offer, offer),
          lt(rewards.expiresAt, now),
        ),
      );
  }
}

export async function seedWorlds({ database, clock }: Context, users: SeedUsers): Promise<void> {
  await database.transaction(async (transaction) => {
    const scope = { transaction, users, now: clock.now() };
    const isFirstRun = (await loadFeaturedWorlds(transaction, scope.now)) > 0;
    await (isFirstRun ? seedContent(scope) : renewRewards(scope));
  });
}
