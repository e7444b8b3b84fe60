import { describe, expect } from 'vitest';
import {
  CITY_TILE,
  getTile,
  getTilePinIds,
  hideAndPublishPin,
  insertTestPins,
  STREET_TILE,
  waitUntil,
} from '../support/map.js';
import { insertTestPin } from '../support/pin-factory.js';
import { it } from '../support/test-server.js';

const EXPIRED_PIN = { createdAt: new Date('2027-01-08T07:30:00Z'), status: 'expired' };
const ONE_HOUR_AGO = '2027-01-08T09:00:00Z';

describe('past tiles', () => {
  it.for([
    ['2027-01-08T07:29:59.999Z', 0],
    ['2027-01-08T07:30:00.000Z', 1],
    ['2027-01-08T09:29:59.999Z', 1],
    ['2027-01-08T09:30:00.000Z', 0],
  ])(
    'at %s shows %i of a pin that lived from 07:30 to 09:30',
    async ([timestamp, expectedCount], { server }) => {
      await insertTestPin(server, EXPIRED_PIN);

      expect(await getTilePinIds(server, STREET_TILE, timestamp)).toHaveLength(expectedCount);
    },
  );

  it('carries no author id', async ({ server }) => {
    const author = await server.createUser();
    await insertTestPin(server, { ...EXPIRED_PIN, authorId: author.id });

    const tile = await getTile(server, STREET_TILE, ONE_HOUR_AGO);

    expect(tile.pins[0]).not.toHaveProperty('authorId');
  });

  it('clusters a dense tile', async ({ server }) => {
    await insertTestPins(server, 26, EXPIRED_PIN);

    const tile = await getTile(server, STREET_TILE, ONE_HOUR_AGO);

    expect(tile.clusters).toMatchObject([{ pinCount: 26 }]);
  });

  it('drops a hidden pin from a cached tile', async ({ server }) => {
    const pin = await insertTestPin(server, EXPIRED_PIN);
    await getTile(server, CITY_TILE, ONE_HOUR_AGO);

    await hideAndPublishPin(server, pin);

    await waitUntil(async () =>
      expect(await getTilePinIds(server, CITY_TILE, ONE_HOUR_AGO)).toEqual([]),
    );
  });
});

describe('future tiles', () => {
  it.for([
    ['2027-01-14T23:59:59+07:00', 0],
    ['2027-01-15T00:00:00+07:00', 1],
    ['2027-01-15T23:59:59+07:00', 1],
    ['2027-01-16T00:00:00+07:00', 0],
  ])(
    'at %s shows %i of an event at 00:30 on 15 January in Saigon',
    async ([timestamp, expectedCount], { server }) => {
      await insertTestPin(server, { category: 'event', eventAt: new Date('2027-01-14T17:30:00Z') });

      expect(await getTilePinIds(server, STREET_TILE, timestamp)).toHaveLength(expectedCount);
    },
  );

  it('omits a pin without an event time', async ({ server }) => {
    await insertTestPin(server, { category: 'food' });

    expect(await getTilePinIds(server, STREET_TILE, '2027-01-10T10:00:00Z')).toEqual([]);
  });
});

it.for(['2026-12-01T00:00:00Z', '2027-03-01T00:00:00Z', 'yesterday'])(
  'returns 400 for timestamp=%s',
  async (timestamp, { server }) => {
    const response = await server.guest.get(`/tiles/${STREET_TILE}`).query({ timestamp });

    expect(response.body).toMatchObject({ code: 'validation_failed', fields: ['timestamp'] });
  },
);
