import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { HEAT_COLORS } from '../../constants/heatColors';
import { createFeatureCollection, createPointFeature } from '../../utils/geo';
import type { Heatmap } from '../api/generated';

export const HEATMAP_SOURCE_ID = 'heatmap';

/** The square root keeps quiet streets visible beside the busiest one. */
export function buildHeatFeatures({ cells, maxWeight }: Heatmap): GeoJSON.FeatureCollection {
  return createFeatureCollection(
    cells.map((cell) => createPointFeature(cell, { weight: Math.sqrt(cell.weight / maxWeight) })),
  );
}

const [quiet, calm, lively, busy, busiest] = HEAT_COLORS;

export const HEATMAP_LAYERS: LayerSpecification[] = [
  {
    id: 'heatmap',
    type: 'heatmap',
    source: HEATMAP_SOURCE_ID,
    paint: {
      'heatmap-weight': ['get', 'weight'],
      'heatmap-intensity': 1.4,
      'heatmap-radius': ['interpolate', ['linear'], ['zoom'], 11, 36, 13, 50, 15, 84],
      'heatmap-opacity': 0.8,
      'heatmap-color': [
        'interpolate',
        ['linear'],
        ['heatmap-density'],
        0,
        `${quiet}00`,
        0.2,
        `${quiet}80`,
        0.4,
        calm,
        0.6,
        lively,
        0.78,
        busy,
        1,
        busiest,
      ],
    },
  },
];
