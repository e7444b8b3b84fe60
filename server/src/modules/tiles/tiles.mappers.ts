import { round, sortBy } from 'es-toolkit';
import { isProbablyCleared } from '../pins/pins.rules.js';
import type { MarkerRow, PinGroup } from './tiles.repository.js';
import type { TileView } from './tiles.rules.js';
import type { PinCluster, PinMarker, Tile } from './tiles.schemas.js';

// About 0.1 m and 1 m. Further digits do not compress.
const MARKER_DECIMALS = 6;
export const CENTROID_DECIMALS = 5;

function toMarker(row: MarkerRow, view: TileView): PinMarker {
  return {
    id: row.id,
    lat: round(row.lat, MARKER_DECIMALS),
    lng: round(row.lng, MARKER_DECIMALS),
    category: row.category,
    createdAt: new Date(row.createdAt),
    expiresAt: new Date(row.expiresAt),
    eventAt: row.eventAt ? new Date(row.eventAt) : undefined,
    // Past tiles with author ids would let anyone rebuild a person's movements.
    authorId: view.kind === 'live' ? (row.authorId ?? undefined) : undefined,
    floodDepth: row.floodDepth ?? undefined,
    // The votes describe the present, not the moment that a past tile shows.
    isProbablyCleared: (view.kind !== 'past' && isProbablyCleared(row)) || undefined,
  };
}

function toCluster({ lat, lng, pinCount, categoryCounts }: PinGroup): PinCluster {
  return {
    lat: round(lat, CENTROID_DECIMALS),
    lng: round(lng, CENTROID_DECIMALS),
    pinCount,
    categoryCounts,
  };
}

export function toTile(groups: PinGroup[], view: TileView): Tile {
  const markerRows = groups.flatMap((group) => group.marker ?? []);
  return {
    // Sorted, so that the same pins give the same ETag on every instance.
    pins: sortBy(markerRows, ['id']).map((row) => toMarker(row, view)),
    clusters: groups.filter((group) => !group.marker).map(toCluster),
  };
}
