import geohash from 'ngeohash';
import { ApiError } from '../../http/api-error.js';
import type { Bounds } from '../../utils/geo.js';

/** Returns the smallest box that contains both corner cells in full. */
export function decodeGeohashBox(southWestGeohash: string, northEastGeohash: string): Bounds {
  const [south, west] = geohash.decode_bbox(southWestGeohash);
  const [, , north, east] = geohash.decode_bbox(northEastGeohash);
  if (south >= north || west >= east) {
    throw new ApiError(
      'validation_failed',
      'southWestGeohash lies north or east of northEastGeohash',
      {
        fields: ['southWestGeohash', 'northEastGeohash'],
      },
    );
  }
  return { west, south, east, north };
}
