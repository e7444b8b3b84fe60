import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { FOG_COLORS } from '../../constants/exploration';
import type { ColorScheme } from '../../constants/theme';
import type { Bounds } from '../../models/geo';
import { createFeatureCollection, toPolygonCoordinates } from '../../utils/geo';

export const FOG_SOURCE_ID = 'fog';

const PROJECTION_BOUNDS = { west: -180, south: -85, east: 180, north: 85 };
/** Bottom first. */
const LAYER_KINDS = ['tint', 'fog'] as const;

function createAreaFeature(
  kind: (typeof LAYER_KINDS)[number],
  rectangles: Bounds[],
): GeoJSON.Feature {
  const coordinates = rectangles.map(toPolygonCoordinates);
  return { type: 'Feature', geometry: { type: 'MultiPolygon', coordinates }, properties: { kind } };
}

export function buildFogFeatures(rectangles: Bounds[]): GeoJSON.FeatureCollection {
  return createFeatureCollection([
    createAreaFeature('tint', [PROJECTION_BOUNDS]),
    createAreaFeature('fog', rectangles),
  ]);
}

export function buildFogLayers(scheme: ColorScheme): LayerSpecification[] {
  return LAYER_KINDS.map((kind) => ({
    id: `${FOG_SOURCE_ID}-${kind}`,
    source: FOG_SOURCE_ID,
    type: 'fill',
    filter: ['==', ['get', 'kind'], kind],
    // Antialiasing would draw a seam wherever two rectangles meet.
    paint: { 'fill-color': FOG_COLORS[scheme][kind], 'fill-antialias': false },
  }));
}
