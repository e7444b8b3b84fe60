import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import {
  buildRadarFeatures,
  buildRadarLayers,
  RADAR_SOURCE_ID,
} from '../../../src/services/radar/radarLayers';

const CENTER = { lat: 10.7745, lng: 106.7 };

function createCell(userCount) {
  const bounds = { west: 106.699, south: 10.774, east: 106.701, north: 10.776 };
  return { id: `cell-${userCount}`, ...CENTER, bounds, userCount };
}

function listProperties(cells, kind) {
  return buildRadarFeatures(CENTER, 1000, cells)
    .features.map(({ properties }) => properties)
    .filter((properties) => properties.kind === kind);
}

describe('buildRadarFeatures', () => {
  it('draws three range rings when there is no cell', () => {
    expect(listProperties([], 'ring')).toHaveLength(3);
  });

  it('scales the density of each cell to the fullest one', () => {
    const cells = listProperties([createCell(3), createCell(12)], 'cell');

    expect(cells.map(({ density }) => density)).toEqual([0.25, 1]);
  });

  it('draws nothing without a centre', () => {
    expect(buildRadarFeatures(null, 1000, [createCell(3)]).features).toEqual([]);
  });
});

describe('buildRadarLayers', () => {
  it.each(['light', 'dark'])('is a valid style in the %s scheme', (scheme) => {
    const data = buildRadarFeatures(CENTER, 1000, [createCell(3)]);
    const sources = { [RADAR_SOURCE_ID]: { type: 'geojson', data } };

    expect(validateStyleMin({ version: 8, sources, layers: buildRadarLayers(scheme) })).toEqual([]);
  });
});
