import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { MARKER_COLORS } from '../../constants/mapColors';
import type { Point } from '../../models/geo';
import { MAX_ZOOM, MIN_ZOOM, TILE_SIZE } from './camera';
import { getRingImage, MARKER_ICON_SIZE, RING_STEP_COUNT } from './markerImages';

export const POSITION_SOURCE_ID = 'position';

const EQUATOR_LENGTH_M = 40_075_017;
const MIN_HALO_RADIUS = 23;

/** Returns the data of the position overlay, which is empty while `point` is null. */
export function buildPositionFeatures(
  point: Point | null,
  accuracyM: number | null,
): GeoJSON.FeatureCollection {
  if (!point) return { type: 'FeatureCollection', features: [] };

  const parallelLengthM = EQUATOR_LENGTH_M * Math.cos((point.lat * Math.PI) / 180);
  return {
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
        properties: { radiusAtZoom0: ((accuracyM ?? 0) / parallelLengthM) * TILE_SIZE },
      },
    ],
  };
}

function buildHaloRadius(zoom: number): ExpressionSpecification {
  return ['max', MIN_HALO_RADIUS, ['*', ['get', 'radiusAtZoom0'], 2 ** zoom]];
}

/** One stop per zoom level, because `zoom` may not appear inside `max`. */
const HALO_STOPS = Array.from(
  { length: MAX_ZOOM - MIN_ZOOM + 1 },
  (_, index) => MIN_ZOOM + index,
).flatMap((zoom) => [zoom, buildHaloRadius(zoom)]);

export const POSITION_LAYERS: LayerSpecification[] = [
  {
    id: 'position-halo',
    type: 'circle',
    source: POSITION_SOURCE_ID,
    paint: {
      'circle-radius': ['interpolate', ['exponential', 2], ['zoom'], ...HALO_STOPS],
      'circle-color': MARKER_COLORS.position,
      'circle-opacity': 0.2,
    },
  },
  {
    id: 'position-shadow',
    type: 'circle',
    source: POSITION_SOURCE_ID,
    paint: {
      'circle-radius': 14,
      'circle-color': MARKER_COLORS.shadow,
      'circle-opacity': 0.3,
      'circle-blur': 0.7,
      'circle-translate': [0, 1],
    },
  },
  {
    id: 'position-dot',
    type: 'circle',
    source: POSITION_SOURCE_ID,
    paint: {
      'circle-radius': 7,
      'circle-color': MARKER_COLORS.position,
      'circle-stroke-width': 3,
      'circle-stroke-color': MARKER_COLORS.outline,
    },
  },
  // Circles take no part in label placement, so an invisible icon keeps labels off the dot.
  {
    id: 'position-clearance',
    type: 'symbol',
    source: POSITION_SOURCE_ID,
    layout: {
      'icon-image': getRingImage(RING_STEP_COUNT),
      'icon-size': MARKER_ICON_SIZE,
      'icon-allow-overlap': true,
    },
    paint: { 'icon-opacity': 0 },
  },
];
