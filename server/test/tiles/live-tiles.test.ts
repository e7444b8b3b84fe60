import { hoursToMilliseconds } from 'date-fns';
import { describe, expect } from 'vitest';
import { calculateTileBounds } from '../../src/modules/tiles/tile-grid.rules.js';
import { getTile, getTilePinIds, insertTestPins, STREET_TILE } from '../support/map.js';
import { insertTestPin } from '../support/pin-factory.js';
import { it } from '../support/test-server.js';

describe('markers', () => {
  it('returns a live pin without its empty fields', async ({ server }) => {
    const pin = await insertTestPin(server);

    expect(await getTile(server, STREET_TILE)).toEqual({
      pins: [
        {
          id: pin.id,
          lat: 10.77257,
          lng: 106.69801,
          category: 'flooding',
          createdAt: '2027-01-08T10:00:00.000Z',
          expiresAt: '2027-01-08T12:00:00.000Z',
        },
      ],
      clusters: [],
    });
  });

  it('includes the optional fields that are set', async ({ server }) => {
    const { id: authorId } = await server.createUser();
    const eventAt = new Date('2027-01-08T11:00:00Z');
    await insertTestPin(server, { authorId, eventAt, floodDepth: 'seat', goneVoteCount: 2 });

    expect((await getTile(server, STREET_TILE)).pins).toMatchObject([
      {
        authorId,
        eventAt: '2027-01-08T11:00:00.000Z',
        floodDepth: 'seat',
        isProbablyCleared: true,
      },
    ]);
  });

  it.for(['hidden', 'deleted', 'expired'])(
    'omits a pin with status=%s',
    async (status, { server }) => {
      await insertTestPin(server, { status });

      expect(await getTilePinIds(server, STREET_TILE)).toEqual([]);
    },
  );

  it('puts a pin on the corner of four tiles in exactly one', async ({ server }) => {
    const { north, west } = calculateTileBounds({ z: 16, x: 52191, y: 30795 });
    const pin = await insertTestPin(server, { lat: north, lng: west });
    const tileKeys = ['16/52190/30794', '16/52191/30794', '16/52190/30795', '16/52191/30795'];

    const idsByTile = await Promise.all(tileKeys.map((key) => getTilePinIds(server, key)));

    expect(idsByTile).toEqual([[], [], [], [pin.id]]);
  });

  it('puts a pin at lng=180 in the last column', async ({ server }) => {
    const pin = await insertTestPin(server, { lat: 0, lng: 180 });

    expect(await getTilePinIds(server, '8/255/128')).toEqual([pin.id]);
  });
});

describe('clusters', () => {
  it('returns 25 pins as markers', async ({ server }) => {
    await insertTestPins(server, 25);

    expect(await getTilePinIds(server, STREET_TILE)).toHaveLength(25);
  });

  it('returns 26 pins as a cluster with counts by category', async ({ server }) => {
    await insertTestPins(server, 25);
    await insertTestPin(server, { category: 'food' });

    expect(await getTile(server, STREET_TILE)).toEqual({
      pins: [],
      clusters: [
        { lat: 10.77257, lng: 106.69801, pinCount: 26, categoryCounts: { flooding: 25, food: 1 } },
      ],
    });
  });

  it('keeps a pin that is alone in its cell as a marker', async ({ server }) => {
    await insertTestPins(server, 25);
    const pin = await insertTestPin(server, { lng: 106.695 });

    expect(await getTile(server, STREET_TILE)).toMatchObject({
      pins: [{ id: pin.id, lng: 106.695, expiresAt: '2027-01-08T12:00:00.000Z' }],
      clusters: [{ pinCount: 25 }],
    });
  });
});

describe('expiry of a cached tile', () => {
  const expiresAt = new Date('2027-01-08T10:00:01Z');

  it('drops a marker at expiresAt', async ({ server }) => {
    await insertTestPin(server, { expiresAt });
    await getTile(server, STREET_TILE);

    server.clock.advance(1000);

    expect(await getTilePinIds(server, STREET_TILE)).toEqual([]);
  });

  it('drops a clustered pin at expiresAt', async ({ server }) => {
    await insertTestPins(server, 26);
    await insertTestPin(server, { expiresAt });
    await getTile(server, STREET_TILE);

    server.clock.advance(1000);

    expect((await getTile(server, STREET_TILE)).clusters).toMatchObject([{ pinCount: 26 }]);
  });

  it('shows the pin again when the clock moves back', async ({ server }) => {
    const pin = await insertTestPin(server);
    server.clock.advance(hoursToMilliseconds(3));
    await getTile(server, STREET_TILE);

    server.clock.advance(-hoursToMilliseconds(3));

    expect(await getTilePinIds(server, STREET_TILE)).toEqual([pin.id]);
  });
});

describe('HTTP', () => {
  it('returns 304 for the current ETag', async ({ server }) => {
    const { headers } = await server.guest.get(`/tiles/${STREET_TILE}`);

    const response = await server.guest
      .get(`/tiles/${STREET_TILE}`)
      .set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });

  it('returns 200 for the ETag of a previous body', async ({ server }) => {
    await insertTestPin(server);
    const { headers } = await server.guest.get(`/tiles/${STREET_TILE}`);
    server.clock.advance(hoursToMilliseconds(2));

    const response = await server.guest
      .get(`/tiles/${STREET_TILE}`)
      .set('If-None-Match', headers.etag);

    expect(response.status).toBe(200);
  });

  it.for([
    ['gzip', 'gzip'],
    ['identity', undefined],
  ])(
    'answers Accept-Encoding=%s with Content-Encoding=%s',
    async ([accepted, expected], { server }) => {
      const response = await server.guest
        .get(`/tiles/${STREET_TILE}`)
        .set('Accept-Encoding', accepted);

      expect(response.headers['content-encoding']).toBe(expected);
      expect(response.body).toEqual({ pins: [], clusters: [] });
    },
  );

  it.for(['7/0/0', '19/0/0', '8/256/0', '8/0/-1', '8/1.5/0', '8/a/0', '1e400/0/0'])(
    'returns 400 for the address %s',
    async (tileKey, { server }) => {
      const response = await server.guest.get(`/tiles/${tileKey}`);

      expect(response.body).toMatchObject({ status: 400, code: 'validation_failed' });
    },
  );
});
