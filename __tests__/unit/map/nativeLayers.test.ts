import { buildPinLayers } from '../../../src/services/map/pinLayers';
import {
  buildPlaceLayers,
  buildSuggestedPlaceLayers,
} from '../../../src/services/places/placeLayers';
import { ROUTE_MARKER_LAYERS } from '../../../src/services/worlds/routeLayers';

// The style specification allows a number, but the library's Android code reads an array and throws.
it.each([
  ['pin', buildPinLayers({ sourceId: 'pins', locale: 'en', isMuted: false })],
  ['place', buildPlaceLayers('light')],
  ['suggested place', buildSuggestedPlaceLayers('light')],
  ['route', ROUTE_MARKER_LAYERS],
])('gives no %s layer a numeric icon-padding', (_name, layers) => {
  expect(layers.filter(({ layout }) => typeof layout?.['icon-padding'] === 'number')).toEqual([]);
});
