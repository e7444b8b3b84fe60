import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { buildHeatFeatures, HEATMAP_LAYERS } from '../../../src/services/map/heatmapLayers';

const data = buildHeatFeatures({ cells: [{ lat: 10.77, lng: 106.7, weight: 2 }], maxWeight: 8 });

it('is a valid style', () => {
  expect(
    validateStyleMin({
      version: 8,
      sources: { heatmap: { type: 'geojson', data } },
      layers: HEATMAP_LAYERS,
    }),
  ).toEqual([]);
});

it('draws a quarter of the largest weight at half strength', () => {
  expect(data.features[0].properties).toEqual({ weight: 0.5 });
});
