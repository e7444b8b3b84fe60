import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateTileBounds, findTileAt } from '../../src/modules/tiles/tile-grid.rules.js';

const SEED = { seed: 1, numRuns: 2000 };
const zoomArbitrary = fc.integer({ min: 8, max: 18 });

it('finds the tile of Bến Thành market', () => {
  expect(findTileAt({ lat: 10.77257, lng: 106.69801 }, 16)).toEqual({ z: 16, x: 52191, y: 30795 });
});

it('finds a tile whose half-open bounds contain the point', () => {
  const pointArbitrary = fc.record({
    lat: fc.double({ min: -85.05, max: 85.05, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });

  fc.assert(
    fc.property(pointArbitrary, zoomArbitrary, ({ lat, lng }, zoom) => {
      const { west, south, east, north } = calculateTileBounds(findTileAt({ lat, lng }, zoom));
      expect([west <= lng, lng < east, south < lat, lat <= north]).not.toContain(false);
    }),
    SEED,
  );
});

it('assigns the north-west corner of a tile to that tile', () => {
  const tileArbitrary = zoomArbitrary.chain((z) =>
    fc.record({ z: fc.constant(z), x: fc.nat(2 ** z - 1), y: fc.nat(2 ** z - 1) }),
  );

  fc.assert(
    fc.property(tileArbitrary, (tile) => {
      const { north, west } = calculateTileBounds(tile);
      expect(findTileAt({ lat: north, lng: west }, tile.z)).toEqual(tile);
    }),
    SEED,
  );
});
