import type { Bounds, Point } from '../../models/geo';
import { calculateBounds, calculateCircleBounds, calculateDistanceM } from '../../utils/geo';
import type { Marker } from './markers';

/** Markers closer than this still overlap at the last tile zoom. */
const MIN_SEPARABLE_DISTANCE_M = 15;
const ZOOM_STEP = 2;

export type MarkerPressAction =
  | { type: 'pin'; pinId: string }
  | { type: 'pinGroup'; pinIds: string[] }
  | { type: 'pinArea'; bounds: Bounds }
  | { type: 'zoom'; center: Point; zoom: number };

/** A cluster zooms in, or lists its pins when zooming cannot separate them. */
export function resolveMarkerPress(
  markers: Marker[],
  zoom: number,
  maxZoom: number,
): MarkerPressAction {
  const { west, south, east, north } = calculateBounds(markers);
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const spreadM = calculateDistanceM({ lat: south, lng: west }, { lat: north, lng: east });
  const pinIds = markers.flatMap(({ pinId }) => pinId ?? []);
  const hasServerCluster = pinIds.length < markers.length;

  if (zoom < maxZoom && (hasServerCluster || spreadM >= MIN_SEPARABLE_DISTANCE_M)) {
    return { type: 'zoom', center, zoom: Math.min(maxZoom, zoom + ZOOM_STEP) };
  }
  if (hasServerCluster) {
    return {
      type: 'pinArea',
      bounds: calculateCircleBounds(center, spreadM / 2 + MIN_SEPARABLE_DISTANCE_M),
    };
  }
  const [pinId] = pinIds;
  return pinId && pinIds.length === 1 ? { type: 'pin', pinId } : { type: 'pinGroup', pinIds };
}
