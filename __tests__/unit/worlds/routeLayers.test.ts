import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import {
  buildRouteFeatures,
  buildRouteLineLayers,
  ROUTE_LINE_SOURCE_ID,
  ROUTE_MARKER_LAYERS,
  ROUTE_SOURCE_ID,
} from '../../../src/services/worlds/routeLayers';
import { moveNorth } from '../../support/positions';

it('builds layers that the style specification accepts', () => {
  const data = buildRouteFeatures([moveNorth(0), moveNorth(100)]);

  const errors = validateStyleMin({
    version: 8,
    sources: {
      [ROUTE_LINE_SOURCE_ID]: { type: 'geojson', data },
      [ROUTE_SOURCE_ID]: { type: 'geojson', data },
    },
    layers: [...buildRouteLineLayers('#0A62D6'), ...ROUTE_MARKER_LAYERS],
  });

  expect(errors).toEqual([]);
});

it('numbers only the next checkpoint', () => {
  const points = ['unlocked', 'next', 'locked'].map((state, index) => ({
    ...moveNorth(index * 100),
    state,
  }));

  const [, ...markers] = buildRouteFeatures(points).features;

  expect(markers.map(({ properties }) => properties.image)).toEqual([
    'checkpoint-unlocked',
    'checkpoint-2',
    'checkpoint-locked',
  ]);
});

it('draws no line for one checkpoint', () => {
  const { features } = buildRouteFeatures([moveNorth(0)]);

  expect(features.map(({ geometry }) => geometry.type)).toEqual(['Point']);
});
