import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { FOG_COLORS } from '../../constants/exploration';
import type { ColorScheme } from '../../constants/theme';
import type { Bounds } from '../../models/geo';
import { createFeatureCollection } from '../../utils/geo';

export const FOG_SOURCE_ID = 'fog';

export function buildFogFeatures(rectangles: Bounds[]): GeoJSON.FeatureCollection {
  const coordinates = rectangles.map(({ west, south, east, north }) => [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ]);
  return createFeatureCollection([
    { type: 'Feature', geometry: { type: 'MultiPolygon', coordinates }, properties: {} },
  ]);
}

export function buildFogLayers(scheme: ColorScheme): LayerSpecification[] {
  return [
    {
      id: FOG_SOURCE_ID,
      source: FOG_SOURCE_ID,
      type: 'fill',
      // Antialiasing would draw a seam wherever two rectangles meet.
      paint: { 'fill-color': FOG_COLORS[scheme], 'fill-antialias': false },
    },
  ];
}
