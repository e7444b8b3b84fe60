import { hoursToMilliseconds } from 'date-fns';
import { describe, expect } from 'vitest';
import { seedPins } from '../../dev/seed/pins.seed.js';
import { seedUsers } from '../../dev/seed/users.seed.js';
import { pins } from '../../src/db/schema/pins.js';
import { isLivePin } from '../../src/modules/pins/pin-views.repository.js';
import { it } from '../support/test-server.js';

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

  it('gives Lê Lợi a history of evening floods', async ({ server }) => {
    await runSeed(server);

    const { body } = await server.guest
      .get('/flood-history')
      .query({ lat: 10.7751, lng: 106.7015 });

    expect(body.history.peakWindow).toEqual({ startHour: 17, endHour: 19 });
  });
});
