import { hoursToMilliseconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import { countBy } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { users } from '../../src/db/schema/users.js';
import { it } from '../support/test-server.js';
import { createHeldReward, getEditorWorld } from '../support/world-factory.js';

const TIME_TO_SAIGON_MIDNIGHT_MS = hoursToMilliseconds(7);

describe('GET /wallet', () => {
  it('lists a reward with its code and its creator', async ({ server }) => {
    const { player } = await createHeldReward(server);

    const { body } = await player.api.get('/wallet?kind=reward');

    expect(body.items).toMatchObject([
      { state: 'held', offeredByName: 'Thảo', code: expect.stringMatching(/^[2-9A-HJ-NP-Z]{8}$/) },
    ]);
  });

  it('continues from nextCursor', async ({ server }) => {
    const { player } = await createHeldReward(server);
    const { body: firstPage } = await player.api.get('/wallet?limit=1');

    const { body } = await player.api.get('/wallet').query({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...body.items].map(({ kind }) => kind).sort()).toEqual([
      'badge',
      'reward',
    ]);
  });

  it.for([
    ['held', -1],
    ['expired', 0],
  ])(
    'shows state=%s at %i ms from the end of validUntil in the city',
    async ([expectedState, offsetMs], { server }) => {
      const { player } = await createHeldReward(server, { validUntil: '2027-01-08' });
      server.clock.advance(TIME_TO_SAIGON_MIDNIGHT_MS + offsetMs);

      const { body } = await player.api.get('/wallet?kind=reward');

      expect(body.items[0].state).toBe(expectedState);
    },
  );

  it('keeps the texts after the World is deleted', async ({ server }) => {
    const { world, player, item } = await createHeldReward(server);

    await world.creator.api.delete(`/worlds/${world.id}`).expect(204);

    expect((await player.api.get(`/wallet/${item.id}`)).body).toEqual({ ...item, worldId: null });
  });

  it('anonymizes a deleted creator', async ({ server }) => {
    const { world, player, item } = await createHeldReward(server);

    await server.database.delete(users).where(eq(users.id, world.creator.id));

    expect((await player.api.get(`/wallet/${item.id}`)).body).toEqual({
      ...item,
      offeredByName: null,
    });
  });
});

describe('POST /wallet/{id}/redeem', () => {
  it('marks the reward redeemed', async ({ server }) => {
    const { player, item } = await createHeldReward(server);

    const { body } = await player.api.post(`/wallet/${item.id}/redeem`);

    expect(body).toMatchObject({ state: 'redeemed', redeemedAt: '2027-01-08T10:00:00.000Z' });
  });

  it('accepts one of 10 simultaneous redemptions', async ({ server }) => {
    const { world, player, item } = await createHeldReward(server);

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => player.api.post(`/wallet/${item.id}/redeem`)),
    );

    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 1, 409: 9 });
    expect((await getEditorWorld(world)).checkpoints[0].reward.redeemedCount).toBe(1);
  });

  it('refuses an expired reward', async ({ server }) => {
    const { player, item } = await createHeldReward(server, { validUntil: '2027-01-08' });
    server.clock.advance(TIME_TO_SAIGON_MIDNIGHT_MS);

    const { body } = await player.api.post(`/wallet/${item.id}/redeem`);

    expect(body.code).toBe('reward_expired');
  });

  it("returns 404 for another user's reward", async ({ server }) => {
    const { world, item } = await createHeldReward(server);

    const response = await world.creator.api.post(`/wallet/${item.id}/redeem`);

    expect(response.status).toBe(404);
  });
});
