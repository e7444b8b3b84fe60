import { hoursToMilliseconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { seedPins } from '../../dev/seed/pins.seed.js';
import { seedUsers } from '../../dev/seed/users.seed.js';
import { pins } from '../../src/db/schema/pins.js';
import { isLivePin } from '../../src/modules/pins/pin-views.repository.js';
import { it } from '../support/test-server.js';
import { insertCommunity, insertMembership } from './support.js';

async function runSeed({ context }) {
  await seedPins(context, await seedUsers(context));
}

describe('seedPins', () => {
  it('adds nothing when it runs again', async ({ server }) => {
    await runSeed(server);
    const expectedCount = await server.database.$count(pins);

    await runSeed(server);

    expect(await server.database.$count(pins)).toBe(expectedCount);
  });

  it('tops up the live pins a day later', async ({ server }) => {
    await runSeed(server);
    server.clock.advance(hoursToMilliseconds(24));

    await runSeed(server);

    expect(await server.database.$count(pins, isLivePin(server.clock.now()))).toBe(90);
  });

  it('tags pins to a community whose name matches their topic', async ({ server }) => {
    const users = await seedUsers(server.context);
    const { id: communityId } = await insertCommunity(server, { name: 'Saigon Runners' });
    await insertMembership(server, communityId, users.neighbors[0]);

    await seedPins(server.context, users);

    expect(await server.database.$count(pins, eq(pins.communityId, communityId))).toBe(3);
  });

  it('gives Lê Lợi a history of evening floods', async ({ server }) => {
    await runSeed(server);

    const { body } = await server.guest
      .get('/flood-history')
      .query({ lat: 10.7751, lng: 106.7015 });

    expect(body.history.peakWindow).toEqual({ startHour: 17, endHour: 19 });
  });
});
