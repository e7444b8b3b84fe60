import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import {
  buildMapboxUrls,
  buildMapStyle,
  type MapStyleOptions,
} from '../../../src/services/map/mapStyle';

function createOptions(overrides: Partial<MapStyleOptions> = {}): MapStyleOptions {
  const basemap = buildMapboxUrls('pk.test');
  return { basemap, scheme: 'light', locale: 'en', isMuted: false, ...overrides };
}

describe('buildMapStyle', () => {
  it.each<Partial<MapStyleOptions>>([
    { scheme: 'light', isMuted: false },
    { scheme: 'light', isMuted: true },
    { scheme: 'dark', isMuted: false },
    { scheme: 'dark', isMuted: true },
    { locale: 'vi' },
    { basemap: null },
  ])('returns a valid style for %j', (overrides) => {
    expect(validateStyleMin(buildMapStyle(createOptions(overrides)))).toEqual([]);
  });

  it('has only a background when basemap is null', () => {
    expect(buildMapStyle(createOptions({ basemap: null, scheme: 'dark' }))).toEqual({
      version: 8,
      sources: {},
      layers: [{ id: 'land', type: 'background', paint: { 'background-color': '#18232C' } }],
    });
  });

  it('prefers the district name in the given locale', () => {
    const { layers } = buildMapStyle(createOptions({ locale: 'vi' }));

    expect(layers.find(({ id }) => id === 'district-label')).toMatchObject({
      layout: { 'text-field': ['coalesce', ['get', 'name_vi'], ['get', 'name']] },
    });
  });
});

describe('buildMapboxUrls', () => {
  it('adds the token to the tile and glyph templates', () => {
    expect(buildMapboxUrls('pk.test')).toEqual({
      tileUrl:
        'https://api.mapbox.com/v4/mapbox.mapbox-streets-v8/{z}/{x}/{y}.mvt?access_token=pk.test',
      glyphUrl:
        'https://api.mapbox.com/fonts/v1/mapbox/{fontstack}/{range}.pbf?access_token=pk.test',
    });
  });
});
