import { eq } from 'drizzle-orm';
import { countBy } from 'es-toolkit';
import { expect } from 'vitest';
import { users } from '../../src/db/schema/users.js';
import { it, START_TIME } from '../support/test-server.js';
import {
  buildReward,
  createHeldReward,
  createPlayer,
  createPublishedWorld,
  createRewardWorld,
  getEditorWorld,
  unlockCheckpoint,
  WRONG_ANSWER,
} from '../support/world-factory.js';

async function playWorld(server, world) {
  const player = await createPlayer(server, world);
  for (const checkpoint of world.checkpoints)
    await unlockCheckpoint(player, checkpoint).expect(200);
  return player;
}

async function listWalletKinds(player) {
  const { body } = await player.api.get('/wallet');
  return body.items.map(({ kind }) => kind).sort();
}

it('acceptance 6: gives the only reward to the first player and a badge alone to the second', async ({
  server,
}) => {
  const world = await createPublishedWorld(server, [{}, { reward: buildReward({ quantity: 1 }) }]);

  const firstPlayer = await playWorld(server, world);
  const secondPlayer = await playWorld(server, world);

  expect(await listWalletKinds(firstPlayer)).toEqual(['badge', 'reward']);
  expect((await getEditorWorld(world)).checkpoints[1].reward.remaining).toBe(0);
  expect(await listWalletKinds(secondPlayer)).toEqual(['badge']);
});

it.for([
  { playerCount: 2, quantity: 1, expectedCounts: { issued: 1, sold_out: 1 } },
  { playerCount: 50, quantity: 10, expectedCounts: { issued: 10, sold_out: 40 } },
])(
  'issues exactly $quantity for $playerCount simultaneous unlocks',
  async ({ playerCount, quantity, expectedCounts }, { server }) => {
    const world = await createRewardWorld(server, { quantity });
    const players = await Promise.all(
      Array.from({ length: playerCount }, () => createPlayer(server, world)),
    );

    const responses = await Promise.all(
      players.map((player) => unlockCheckpoint(player, world.checkpoints[0])),
    );

    expect(countBy(responses, ({ body }) => body.rewardOutcome)).toEqual(expectedCounts);
    expect((await getEditorWorld(world)).checkpoints[0].reward.remaining).toBe(0);
  },
);

it('returns the same reward for a replay, whatever its answer', async ({ server }) => {
  const { world, player, item } = await createHeldReward(server);

  const { body } = await unlockCheckpoint(player, world.checkpoints[0], { answer: WRONG_ANSWER });

  expect(body.reward).toEqual(item);
});

it("issues one reward for a player's simultaneous unlocks", async ({ server }) => {
  const world = await createRewardWorld(server, { quantity: 5 });
  const player = await createPlayer(server, world);

  await Promise.all(
    Array.from({ length: 8 }, () => unlockCheckpoint(player, world.checkpoints[0]).expect(200)),
  );

  expect((await getEditorWorld(world)).checkpoints[0].reward.remaining).toBe(4);
});

it('gives the badge at the first rewarded checkpoint', async ({ server }) => {
  const { player } = await createHeldReward(server);

  expect(await listWalletKinds(player)).toEqual(['badge', 'reward']);
});

it('gives one badge for a World with two rewards', async ({ server }) => {
  const world = await createPublishedWorld(server, [
    { reward: buildReward() },
    { reward: buildReward() },
  ]);

  const player = await playWorld(server, world);

  expect(await listWalletKinds(player)).toEqual(['badge', 'reward', 'reward']);
});

it('issues no reward to its creator', async ({ server }) => {
  const { id, creator, checkpoints } = await createRewardWorld(server);
  await creator.api.post(`/worlds/${id}/start`);

  const { body } = await unlockCheckpoint(creator, checkpoints[0]);

  expect(body).toMatchObject({ rewardOutcome: 'own_reward', reward: null });
});

it('issues no reward after validUntil', async ({ server }) => {
  const world = await createRewardWorld(server, { validUntil: '2027-01-07' });

  const { body } = await unlockCheckpoint(await createPlayer(server, world), world.checkpoints[0]);

  expect(body).toMatchObject({ rewardOutcome: 'expired', reward: null });
});

it('issues no reward of a suspended creator', async ({ server }) => {
  const world = await createRewardWorld(server);
  await server.database
    .update(users)
    .set({ suspendedAt: START_TIME })
    .where(eq(users.id, world.creator.id));

  const { body } = await unlockCheckpoint(await createPlayer(server, world), world.checkpoints[0]);

  expect(body).toMatchObject({ rewardOutcome: 'withdrawn', reward: null });
});

it('issues no reward of a deleted creator', async ({ server }) => {
  const world = await createRewardWorld(server);
  await server.database.delete(users).where(eq(users.id, world.creator.id));

  const { body } = await unlockCheckpoint(await createPlayer(server, world), world.checkpoints[0]);

  expect(body).toMatchObject({ rewardOutcome: 'withdrawn', reward: null });
});
