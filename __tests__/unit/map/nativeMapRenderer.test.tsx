import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { nativeMapRenderer } from '../../../src/native/nativeMapRenderer';
import type {
  MapCanvasProps,
  MapHandle,
  MapOverlayProps,
} from '../../../src/services/map/MapRenderer';
import { buildMapStyle } from '../../../src/services/map/mapStyle';
import { buildPinLayers, PIN_CLUSTERING } from '../../../src/services/map/pinLayers';
import { cameraModule, geoJsonSourceModule } from './maplibreModules';

// Hoisted above the imports, so the native modules exist when the library looks them up.
jest.mock('@maplibre/maplibre-react-native', () => {
  jest.requireActual('./maplibreModules');
  return jest.requireActual('@maplibre/maplibre-react-native');
});

const { Canvas, Overlay } = nativeMapRenderer;
const CENTER = { lat: 10.7755, lng: 106.7005 };

function getElement(testId: string) {
  return screen.getByTestId(testId, { includeHiddenElements: true });
}

function layOutCanvas(width: number, height: number) {
  fireEvent(getElement('map-canvas'), 'layout', { nativeEvent: { layout: { width, height } } });
}

/** Calls the native view's handler directly: `fireEvent` skips views without a pointer target. */
async function emitNativeEvent(testId: string, handlerName: string, nativeEvent: object = {}) {
  const stopPropagation = jest.fn();
  await act(async () => getElement(testId).props[handlerName]({ nativeEvent, stopPropagation }));
  return { stopPropagation };
}

function renderCanvas(
  canvas: Partial<MapCanvasProps> = {},
  overlay: Partial<MapOverlayProps> = {},
) {
  render(
    <Canvas
      mapStyle={buildMapStyle({ basemap: null, scheme: 'light', locale: 'en', isMuted: false })}
      initialCamera={{ center: CENTER, zoom: 15 }}
      isInteractive
      {...canvas}
    >
      <Overlay
        id="pins"
        data={{ type: 'FeatureCollection', features: [] }}
        clustering={PIN_CLUSTERING}
        layers={buildPinLayers({ sourceId: 'pins', locale: 'en', isMuted: false })}
        {...overlay}
      />
    </Canvas>,
  );
}

function mountMap(canvas?: Partial<MapCanvasProps>, overlay?: Partial<MapOverlayProps>) {
  renderCanvas(canvas, overlay);
  layOutCanvas(400, 800);
  fireEvent(getElement('map-view'), 'layout');
}

function loadStyle() {
  return emitNativeEvent('map', 'onDidFinishLoadingStyle');
}

function createMarker(lng: number, properties: GeoJSON.GeoJsonProperties = {}): GeoJSON.Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, 10.77] }, properties };
}

function pressOverlay(features: GeoJSON.Feature[]) {
  return emitNativeEvent('map-overlay-pins', 'onPress', { features, lngLat: [106.7, 10.77] });
}

beforeEach(() => jest.clearAllMocks());

describe('Canvas', () => {
  it('does not mount the map at a zero size', () => {
    renderCanvas();

    layOutCanvas(400, 0);

    expect(screen.queryByTestId('map-view', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the size of the map when its screen collapses', () => {
    mountMap();

    layOutCanvas(0, 0);

    expect(getElement('map-view').props.style).toEqual({ width: 400, height: 800 });
  });

  it('hides the map from screen readers', () => {
    mountMap();

    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('turns off ornaments, rotation and pitch', () => {
    mountMap();

    expect(getElement('map').props).toMatchObject({
      attribution: false,
      logo: false,
      compass: false,
      touchRotate: false,
      touchPitch: false,
    });
  });

  it('turns off panning and zooming when it is not interactive', () => {
    mountMap({ isInteractive: false });

    expect(getElement('map').props).toMatchObject({ dragPan: false, touchZoom: false });
  });

  it('registers the marker images', () => {
    mountMap();

    expect(getElement('map-images').props.images).toHaveProperty('category-flooding');
  });

  it('reports the viewport after the first layout', () => {
    const onViewportChange = jest.fn();

    mountMap({ onViewportChange });

    expect(onViewportChange.mock.calls).toMatchObject([
      [{ zoom: 15, bounds: { west: expect.closeTo(106.69621, 5) } }],
    ]);
  });

  it('reports the viewport when the camera comes to rest', async () => {
    const onViewportChange = jest.fn();
    mountMap({ onViewportChange });
    await loadStyle();

    await emitNativeEvent('map', 'onRegionDidChange', { center: [106.68, 10.79], zoom: 13 });

    expect(onViewportChange).toHaveBeenLastCalledWith(
      expect.objectContaining({ center: { lat: 10.79, lng: 106.68 }, zoom: 13 }),
    );
  });

  it('applies padding as an offset of the centre', async () => {
    const ref = createRef<MapHandle>();
    mountMap({ ref });
    await loadStyle();

    const padding = { top: 0, right: 0, bottom: 400, left: 0 };
    ref.current?.moveCamera({ center: CENTER, padding }, 300);

    expect(cameraModule.setStop).toHaveBeenCalledWith(expect.anything(), {
      center: [expect.closeTo(106.7005, 5), expect.closeTo(10.77128, 5)],
      zoom: 15,
      duration: 300,
      easing: 'ease',
    });
  });

  it('defers a camera move until the style has loaded', async () => {
    const ref = createRef<MapHandle>();
    mountMap({ ref });
    ref.current?.moveCamera({ center: CENTER, zoom: 17 }, 300);

    await loadStyle();

    expect(cameraModule.setStop.mock.calls).toMatchObject([
      [expect.anything(), { zoom: 17, duration: 0 }],
    ]);
  });

  it('reports the point of a press', async () => {
    const onPress = jest.fn();
    mountMap({ onPress });

    await emitNativeEvent('map', 'onPress', { lngLat: [106.7, 10.77] });

    expect(onPress).toHaveBeenCalledWith({ lat: 10.77, lng: 106.7 });
  });

  it('reports a failed basemap', async () => {
    const onBasemapError = jest.fn();
    mountMap({ onBasemapError });

    await emitNativeEvent('map', 'onDidFailLoadingMap');

    expect(onBasemapError).toHaveBeenCalledTimes(1);
  });
});

describe('Overlay', () => {
  it('remounts its source after a style change', async () => {
    mountMap();
    await loadStyle();
    const firstSource = getElement('map-overlay-pins');

    await loadStyle();

    expect(Object.is(getElement('map-overlay-pins'), firstSource)).toBe(false);
  });

  it('reports the marker nearest to the press', async () => {
    const onPress = jest.fn();
    const nearestMarker = createMarker(106.7001);
    mountMap({}, { onPress });

    await pressOverlay([createMarker(106.7004), nearestMarker]);

    expect(onPress).toHaveBeenCalledWith({ feature: nearestMarker, members: [nearestMarker] });
  });

  it('reports the members of a merged cluster', async () => {
    const onPress = jest.fn();
    const members = [createMarker(106.7001), createMarker(106.7002)];
    const cluster = createMarker(106.7, { cluster_id: 7, point_count: 2 });
    geoJsonSourceModule.getClusterLeaves.mockResolvedValue(members);
    mountMap({}, { onPress });

    await pressOverlay([cluster]);

    expect(onPress).toHaveBeenCalledWith({ feature: cluster, members });
  });

  it('keeps its press from the canvas', async () => {
    mountMap({}, { onPress: jest.fn() });

    const { stopPropagation } = await pressOverlay([createMarker(106.7)]);

    expect(stopPropagation).toHaveBeenCalledTimes(1);
  });
});
