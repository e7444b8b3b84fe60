import { groupBy, round, sortBy, sumBy } from 'es-toolkit';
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
    createdAt: row.createdAt,
    expiresAt: row.expiresAt,
    eventAt: row.eventAt ?? undefined,
    // Past tiles with author ids would let anyone rebuild a person's movements.
    authorId: view.kind === 'live' ? (row.authorId ?? undefined) : undefined,
    floodDepth: row.floodDepth ?? undefined,
    // The votes describe the present, not the moment that a past tile shows.
    isProbablyCleared: (view.kind !== 'past' && isProbablyCleared(row)) || undefined,
  };
}

function toCluster(groups: PinGroup[]): PinCluster {
  const pinCount = sumBy(groups, (group) => group.pinCount);
  const calculateMean = (axis: 'lat' | 'lng'): number =>
    round(sumBy(groups, (group) => group[axis] * group.pinCount) / pinCount, CENTROID_DECIMALS);
  return {
    lat: calculateMean('lat'),
    lng: calculateMean('lng'),
    pinCount,
    categoryCounts: Object.fromEntries(groups.map((group) => [group.category, group.pinCount])),
  };
}

/** Sorted, so that the same pins give the same ETag on every instance. */
export function toMarkerTile(rows: MarkerRow[], view: TileView): Tile {
  return { pins: sortBy(rows, ['id']).map((row) => toMarker(row, view)), clusters: [] };
}

/** A cell with one pin becomes a marker, and any other a cluster. */
export function toClusterTile(groups: PinGroup[], view: TileView): Tile {
  const tile: Tile = { pins: [], clusters: [] };
  for (const cellGroups of Object.values(groupBy(groups, (group) => group.cellIndex))) {
    const onlyMarker = cellGroups.length === 1 && cellGroups[0]?.marker;
    if (onlyMarker) tile.pins.push(toMarker(onlyMarker, view));
    else tile.clusters.push(toCluster(cellGroups));
  }
  return tile;
}
