import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { countStatuses } from '../support/account-helpers.js';
import { it } from '../support/test-server.js';
import {
  createHeldReward,
  createPlayer,
  createRewardWorld,
  unlockCheckpoint,
} from '../support/world-factory.js';

describe('deleting the account of a creator', () => {
  it('keeps the published World without its creator', async ({ server }) => {
    const world = await createRewardWorld(server);

    await world.creator.api.delete('/me').expect(204);

    const { body } = await server.guest.get(`/worlds/${world.id}`).expect(200);
    expect(body.creatorId).toBeNull();
  });

  it('stops a reward from being issued', async ({ server }) => {
    const { world } = await createHeldReward(server);
    const player = await createPlayer(server, world);

    await world.creator.api.delete('/me').expect(204);

    const { body } = await unlockCheckpoint(player, world.checkpoints[0]).expect(200);
    expect(body).toMatchObject({ reward: null, rewardOutcome: 'withdrawn' });
  });

  it('keeps an issued reward in the Wallet when the World is deleted too', async ({ server }) => {
    const { world, player, item } = await createHeldReward(server);

    await world.creator.api.delete('/me?deleteContent=true').expect(204);

    const { body } = await player.api.get('/wallet');
    expect(body.items).toContainEqual(
      expect.objectContaining({ code: item.code, offer: 'One free coffee', state: 'held' }),
    );
  });

  it('fails none of 8 simultaneous unlocks', async ({ server }) => {
    const world = await createRewardWorld(server);
    const players = await Promise.all(range(8).map(() => createPlayer(server, world)));

    const responses = await Promise.all([
      ...players.map((player) => unlockCheckpoint(player, world.checkpoints[0])),
      world.creator.api.delete('/me'),
    ]);

    expect(countStatuses(responses)).toEqual({ 200: 8, 204: 1 });
  });
});
