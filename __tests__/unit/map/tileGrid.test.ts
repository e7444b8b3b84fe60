import { DEFAULT_CONFIG } from '../../../src/services/api/generated/config.gen';
import { listTileKeys } from '../../../src/services/map/tileGrid';

const BEN_THANH_BOUNDS = { west: 106.698, south: 10.772, east: 106.699, north: 10.773 };

it('lists the tile that holds a small viewport', () => {
  expect(listTileKeys({ zoom: 15.9, bounds: BEN_THANH_BOUNDS }, DEFAULT_CONFIG.tile)).toEqual([
    '15/26095/15397',
  ]);
});

it('lists both tiles of a viewport that crosses a border', () => {
  const bounds = { ...BEN_THANH_BOUNDS, east: 106.7 };

  expect(listTileKeys({ zoom: 15, bounds }, DEFAULT_CONFIG.tile)).toEqual([
    '15/26095/15397',
    '15/26096/15397',
  ]);
});

it("stays at the server's last zoom when the camera is closer", () => {
  const [tileKey] = listTileKeys({ zoom: 19, bounds: BEN_THANH_BOUNDS }, DEFAULT_CONFIG.tile);

  expect(tileKey).toMatch(/^18\//);
});
