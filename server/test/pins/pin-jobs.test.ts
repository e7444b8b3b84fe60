import { randomUUID } from 'node:crypto';
import { hoursToMilliseconds, minutesToMilliseconds, subHours } from 'date-fns';
import { describe, expect } from 'vitest';
import { confirmations, pins } from '../../src/db/schema/pins.js';
import { insertTestPin, postTestPin, sendConfirmation } from '../support/pin-factory.js';
import { BEN_THANH } from '../support/points.js';
import { it, START_TIME } from '../support/test-server.js';
import { getUserXp, runJob } from './support.js';

const FLOOD_RETENTION_MS = hoursToMilliseconds(2 + 30 * 24);

describe('expire_pins', () => {
  it.for([
    ['active', 1, 'active'],
    ['active', 2, 'expired'],
    ['hidden', 2, 'hidden'],
  ])(
    'leaves a flood with status=%s and ageHours=%i as %s',
    async ([status, ageHours, expectedStatus], { server }) => {
      await insertTestPin(server, { status, createdAt: subHours(START_TIME, ageHours) });

      await runJob(server, 'expire_pins');

      expect(await server.database.select().from(pins)).toMatchObject([{ status: expectedStatus }]);
    },
  );
});

describe('purge_confirmation_coordinates', () => {
  it.for([
    [59, BEN_THANH],
    [60, { lat: null, lng: null }],
  ])('after %i minutes leaves %o', async ([ageMinutes, expectedPoint], { server }) => {
    await sendConfirmation(await server.createUser(), await insertTestPin(server)).expect(201);
    server.clock.advance(minutesToMilliseconds(ageMinutes));

    await runJob(server, 'purge_confirmation_coordinates');

    expect(await server.database.select().from(confirmations)).toMatchObject([expectedPoint]);
  });
});

describe('purge_pins', () => {
  it('keeps a pin until 30 days after its expiry', async ({ server }) => {
    await insertTestPin(server);
    server.clock.advance(FLOOD_RETENTION_MS - 1);

    await runJob(server, 'purge_pins');

    expect(await server.database.$count(pins)).toBe(1);
  });

  it('deletes more pins than one batch holds', async ({ server }) => {
    const pin = await insertTestPin(server);
    await server.database
      .insert(pins)
      .values(Array.from({ length: 1000 }, () => ({ ...pin, id: randomUUID() })));
    server.clock.advance(FLOOD_RETENTION_MS);

    await runJob(server, 'purge_pins');

    expect(await server.database.$count(pins)).toBe(0);
  });

  it('keeps the XP of the author', async ({ server }) => {
    const author = await server.createUser();
    await postTestPin(author);
    server.clock.advance(FLOOD_RETENTION_MS);

    await runJob(server, 'purge_pins');

    expect(await getUserXp(author)).toBe(10);
  });
});
