import type { Bounds, Viewport } from '../../models/geo';
import { createFeatureCollection, createPointFeature, expandBoundsToGrid } from '../../utils/geo';
import type { Locale, PlaceSummary } from '../api/generated';
import { getPlaceImage } from '../map/markerImages';
import { getPlaceName } from './placeName';

const MIN_PLACE_ZOOM = 14;
/** Cafés outnumber every other type, so they appear only at street zoom. */
export const MIN_CAFE_ZOOM = 16;
/** Zooming in further reuses the same grid, and so the same response. */
const MAX_GRID_ZOOM = 16;

export interface PlaceMarkerProperties {
  placeId: string;
  name: string;
  image: string;
  /** The lower rank keeps its marker when two collide. */
  rank: number;
}

/**
 * Expands the viewport to a grid of tile-sized steps, so that most pans need no request.
 * Returns null when the map is zoomed out too far to show places.
 */
export function calculatePlaceBounds({ zoom, bounds }: Viewport): Bounds | null {
  if (zoom < MIN_PLACE_ZOOM) return null;
  const stepDegrees = 360 / 2 ** Math.min(Math.floor(zoom), MAX_GRID_ZOOM);
  return expandBoundsToGrid(bounds, stepDegrees);
}

/** `places` is in the server's order, most active first. */
export function toPlaceFeatures(places: PlaceSummary[], locale: Locale): GeoJSON.FeatureCollection {
  return createFeatureCollection(
    places.map((place, rank) =>
      createPointFeature(place, {
        placeId: place.id,
        name: getPlaceName(place, locale),
        image: getPlaceImage(place.type),
        rank,
      } satisfies PlaceMarkerProperties),
    ),
  );
}
