import { ApiError } from '../../http/api-error.js';
import type { Bounds } from '../../utils/geo.js';
import { calculateCoveringZoom, listTilesInBounds, type TileAddress } from './tile-grid.rules.js';
import { TILE_RULES } from './tiles.rules.js';

const TILES_PER_SIDE = 3;
const MAX_TILE_COUNT = 36;

/** Splits an arbitrary box into tiles, whose cached values serve every box that overlaps them. */
export function listCoveringTiles(bounds: Bounds, maxZoom = TILE_RULES.maxZoom): TileAddress[] {
  const zoom = calculateCoveringZoom(bounds, TILES_PER_SIDE, {
    minZoom: TILE_RULES.minZoom,
    maxZoom,
  });
  const tiles = listTilesInBounds(bounds, zoom);
  if (tiles.length > MAX_TILE_COUNT) {
    throw new ApiError(
      'validation_failed',
      `The box covers tileCount=${tiles.length}, above maxTileCount=${MAX_TILE_COUNT}`,
    );
  }
  return tiles;
}
