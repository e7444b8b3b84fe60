import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import {
  buildPlaceLayers,
  buildSuggestedPlaceLayers,
  PLACE_SOURCE_ID,
  SUGGESTED_PLACE_SOURCE_ID,
} from '../../../src/services/places/placeLayers';
import { calculatePlaceBounds, toPlaceFeatures } from '../../../src/services/places/placeMarkers';
import { getAlternativeName } from '../../../src/services/places/placeName';

const MARKET = {
  id: 'place-1',
  name: 'Ben Thanh Market',
  nameVi: 'Chợ Bến Thành',
  type: 'market',
  lat: 10.7725,
  lng: 106.698,
};

function createViewport({ west = 106.7, zoom = 15 } = {}) {
  return { zoom, bounds: { west, south: 10.77, east: west + 0.005, north: 10.785 } };
}

describe('calculatePlaceBounds', () => {
  it('expands the viewport to the grid', () => {
    expect(calculatePlaceBounds(createViewport())).toEqual({
      west: 106.69921875,
      south: 10.7666015625,
      east: 106.710205078125,
      north: 10.78857421875,
    });
  });

  it('returns the same bounds after a short pan', () => {
    expect(calculatePlaceBounds(createViewport({ west: 106.703 }))).toEqual(
      calculatePlaceBounds(createViewport({ west: 106.7 })),
    );
  });

  it('returns null at city zoom', () => {
    expect(calculatePlaceBounds(createViewport({ zoom: 13.9 }))).toBeNull();
  });
});

describe('toPlaceFeatures', () => {
  it.each([
    ['en', MARKET, 'Ben Thanh Market'],
    ['vi', MARKET, 'Chợ Bến Thành'],
    ['vi', { ...MARKET, nameVi: null }, 'Ben Thanh Market'],
  ])('names a marker for locale %s (case %#)', (locale, place, expectedName) => {
    expect(toPlaceFeatures([place], locale).features[0].properties.name).toBe(expectedName);
  });
});

describe('getAlternativeName', () => {
  it('returns the name in the other language', () => {
    expect(getAlternativeName(MARKET, 'en')).toBe('Chợ Bến Thành');
  });

  it('returns null for a place with one name', () => {
    expect(getAlternativeName({ ...MARKET, nameVi: null }, 'vi')).toBeNull();
  });
});

describe('place layers', () => {
  it.each(['light', 'dark'])('are a valid style in the %s scheme', (scheme) => {
    const source = { type: 'geojson', data: toPlaceFeatures([MARKET], 'en') };
    const style = {
      version: 8,
      glyphs: 'https://fonts.quanh.test/{fontstack}/{range}.pbf',
      sources: { [PLACE_SOURCE_ID]: source, [SUGGESTED_PLACE_SOURCE_ID]: source },
      layers: [...buildPlaceLayers(scheme), ...buildSuggestedPlaceLayers(scheme)],
    };

    expect(validateStyleMin(style)).toEqual([]);
  });
});
