import {
  expression,
  featureFilter,
  type LayerSpecification,
  validateStyleMin,
  type ValidationError,
} from '@maplibre/maplibre-gl-style-spec';
import { CATEGORIES } from '../../../src/constants/categories';
import { MARKER_IMAGE_ASSETS } from '../../../src/services/map/markerImageAssets.gen';
import { getCheckpointImage, getPlaceImage } from '../../../src/services/map/markerImages';
import {
  buildPinLayers,
  PIN_CLUSTERING,
  type PinLayerOptions,
  type PinMarkerProperties,
} from '../../../src/services/map/pinLayers';
import {
  buildPositionFeatures,
  POSITION_LAYERS,
  POSITION_SOURCE_ID,
} from '../../../src/services/map/positionLayers';

function createLayers(overrides: Partial<PinLayerOptions> = {}): LayerSpecification[] {
  return buildPinLayers({ sourceId: 'pins', locale: 'en', isMuted: false, ...overrides });
}

function createPin(overrides: Partial<PinMarkerProperties> = {}): PinMarkerProperties {
  return { category: 'flooding', pinCount: 1, ...overrides };
}

function validateOverlay(sourceId: string, layers: LayerSpecification[]): ValidationError[] {
  const data: GeoJSON.FeatureCollection = { type: 'FeatureCollection', features: [] };
  return validateStyleMin({
    version: 8,
    sources: { [sourceId]: { type: 'geojson', data, cluster: true, ...PIN_CLUSTERING } },
    layers,
  });
}

/** Evaluates the style property `name` in each layer that draws a point with `properties`. */
function evaluateLayers(layers: LayerSpecification[], name: string, properties: object): unknown[] {
  const globals = { zoom: 18 };
  const feature = { type: 'Point' as const, properties: { ...properties } };
  return layers.flatMap((layer) => {
    const filter = 'filter' in layer ? layer.filter : undefined;
    const values: Record<string, unknown> = { ...layer.layout, ...layer.paint };
    if (!(name in values) || !featureFilter(filter, 'filter').filter(globals, feature)) return [];
    const parsed = expression.createExpression(values[name], name);
    if (parsed.result === 'error') throw new Error(`${name} of layer id=${layer.id} is invalid`);
    return [parsed.value.evaluateWithoutErrorHandling(globals, feature)];
  });
}

function listImages(pin: PinMarkerProperties, layers = createLayers()): unknown[] {
  return evaluateLayers(layers, 'icon-image', pin);
}

function listImageNames(layers: LayerSpecification[]): string[] {
  const images = layers.map((layer) => layer.type === 'symbol' && layer.layout?.['icon-image']);
  return JSON.stringify(images).match(/\w+-\w+/g) ?? [];
}

describe('pin layers', () => {
  it.each([false, true])('are valid with isMuted=%s', (isMuted) => {
    expect(validateOverlay('pins', createLayers({ isMuted }))).toEqual([]);
  });

  it('need no glyphs', () => {
    expect(JSON.stringify(createLayers())).not.toContain('text-field');
  });

  it('name exactly the bundled pin images', () => {
    const names = listImageNames([...createLayers(), ...createLayers({ locale: 'vi' })]);

    const bundledNames = Object.keys(MARKER_IMAGE_ASSETS).filter(
      (name) => !/^(place|checkpoint)-/.test(name),
    );
    expect(new Set(names)).toEqual(new Set(bundledNames));
  });

  it.each<[Partial<PinMarkerProperties>, string[]]>([
    [{ floodDepth: null }, ['ring-12', 'category-flooding']],
    [{ category: 'food', freshness: 0.5 }, ['ring-6', 'category-food']],
    [{ freshness: 0 }, ['ring-1', 'category-flooding']],
    [{ floodDepth: 'seat' }, ['ring-12', 'category-flooding', 'badge-seat']],
    [{ variant: 'scheduled' }, ['ring-scheduled', 'category-flooding', 'badge-scheduled']],
    [{ variant: 'cleared', floodDepth: 'seat' }, ['ring-12', 'category-flooding', 'badge-cleared']],
    [{ variant: 'pending' }, ['ring-12', 'category-flooding', 'pending-en']],
  ])('draw a pin with %j from %j', (overrides, expectedImages) => {
    expect(listImages(createPin(overrides))).toEqual(expectedImages);
  });

  it.each([
    [2, 'count-2'],
    [9, 'count-9'],
    [19, 'count-10'],
    [499, 'count-100'],
    [25_000, 'count-1000'],
  ])('label a cluster of %i pins with %s', (pinCount, expectedImage) => {
    expect(listImages(createPin({ pinCount }))).toEqual([expectedImage]);
  });

  it('colour a merged cluster by the category with the most pins', () => {
    const zeroCounts = Object.fromEntries(CATEGORIES.map((category) => [`${category}Count`, 0]));
    const cluster = { ...zeroCounts, point_count: 2, pinCount: 7, trafficCount: 2, dealCount: 5 };

    expect(evaluateLayers(createLayers(), 'circle-color', cluster)).toContain('#1F9150');
  });

  it('grey a pin when muted', () => {
    const layers = createLayers({ isMuted: true });

    expect(evaluateLayers(layers, 'circle-color', createPin())).toContain('#85878B');
  });

  it('keep the colour of a pending pin when muted', () => {
    const layers = createLayers({ isMuted: true });
    const pin = createPin({ variant: 'pending' });

    expect(evaluateLayers(layers, 'circle-color', pin)).toContain('#0784B8');
  });
});

describe('position layers', () => {
  function getHaloRadius(accuracyM: number | null): unknown {
    const [feature] = buildPositionFeatures({ lat: 10.7755, lng: 106.7005 }, accuracyM).features;
    return evaluateLayers(POSITION_LAYERS, 'circle-radius', { ...feature?.properties })[0];
  }

  it('are valid', () => {
    expect(validateOverlay(POSITION_SOURCE_ID, POSITION_LAYERS)).toEqual([]);
  });

  it('draw the halo to the scale of the map', () => {
    expect(getHaloRadius(50)).toBeCloseTo(170.5, 1);
  });

  it('draw the smallest halo when the accuracy is unknown', () => {
    expect(getHaloRadius(null)).toBe(23);
  });
});

describe('marker images', () => {
  it.each(['temple', 'market', 'cafe', 'park', 'other'] as const)('include place %s', (type) => {
    expect(MARKER_IMAGE_ASSETS).toHaveProperty(getPlaceImage(type));
  });

  it.each([1, 20, 'locked', 'unlocked'] as const)('include checkpoint %s', (marker) => {
    expect(MARKER_IMAGE_ASSETS).toHaveProperty(getCheckpointImage(marker));
  });
});
