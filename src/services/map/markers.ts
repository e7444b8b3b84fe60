import type { Point } from '../../models/geo';
import { calculateFreshness, isScheduled } from '../../models/pin';
import { createFeatureCollection, createPointFeature } from '../../utils/geo';
import type { Pin, PinCategory, PinCluster, PinMarker, Tile } from '../api/generated';
import type { PinMarkerProperties } from './pinLayers';

/** A pin, or with no `pinId` a cluster that the server made. */
export type Marker = PinMarkerProperties & Point & { pinId?: string };

interface MarkerFilter {
  /** Empty means all. */
  categories: PinCategory[];
  blockedUserIds: ReadonlySet<string>;
  /** The moment that the map shows. */
  time: number;
}

export function toPinMarker(pin: PinMarker | Pin, time: number): Marker {
  const { id: pinId, lat, lng, category, floodDepth } = pin;
  const variant = pin.isProbablyCleared ? 'cleared' : isScheduled(pin, time) ? 'scheduled' : 'live';
  return {
    pinId,
    lat,
    lng,
    category,
    floodDepth,
    variant,
    pinCount: 1,
    freshness: calculateFreshness(pin, time),
  };
}

function toClusterMarker(
  { lat, lng, categoryCounts }: PinCluster,
  isShown: (category: PinCategory) => boolean,
): Marker[] {
  const counts = (Object.entries(categoryCounts) as [PinCategory, number][])
    .filter(([category]) => isShown(category))
    .sort(([, first], [, second]) => second - first);
  const [leadingCategory] = counts[0] ?? [];
  const pinCount = counts.reduce((sum, [, count]) => sum + count, 0);
  return leadingCategory ? [{ lat, lng, category: leadingCategory, pinCount }] : [];
}

/** Merges tiles into markers. A cached pin drops out when it expires, without a new tile. */
export function buildMarkers(
  tiles: Tile[],
  { categories, blockedUserIds, time }: MarkerFilter,
): Marker[] {
  const isShown = (category: PinCategory): boolean =>
    categories.length === 0 || categories.includes(category);
  return tiles.flatMap(({ pins, clusters }) => [
    ...pins
      .filter((pin) => isShown(pin.category) && !blockedUserIds.has(pin.authorId ?? ''))
      .map((pin) => toPinMarker(pin, time))
      .filter((marker) => marker.freshness !== 0),
    ...clusters.flatMap((cluster) => toClusterMarker(cluster, isShown)),
  ]);
}

export function toMarkerFeatures(markers: Marker[]): GeoJSON.FeatureCollection {
  return createFeatureCollection(markers.map((marker) => createPointFeature(marker, marker)));
}

/** Reads the point from the geometry: a cluster that MapLibre merged has none in its properties. */
export function fromMarkerFeature({ geometry, properties }: GeoJSON.Feature): Marker {
  const [lng, lat] = (geometry as GeoJSON.Point).coordinates;
  return { lat, lng, ...properties } as Marker;
}
