import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  type GeoJSONSourceRef,
  Images,
  Layer,
  type LayerProps,
  type LngLat,
  Map as MapView,
  type MapProps,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import {
  createContext,
  type ReactElement,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';
import type { Point } from '../models/geo';
import {
  calculateCamera,
  calculateViewport,
  type CameraPosition,
  type CanvasSize,
  DEFAULT_ZOOM,
  MAX_ZOOM,
  MIN_ZOOM,
  OVERLAY_MAX_ZOOM,
} from '../services/map/camera';
import type {
  CameraTarget,
  MapCanvasProps,
  MapOverlayProps,
  MapRenderer,
} from '../services/map/MapRenderer';
import { MARKER_IMAGE_ASSETS } from '../services/map/markerImageAssets.gen';
import { PRESS_TOLERANCE, resolveOverlayPress } from '../services/map/overlayPress';

const HITBOX = {
  top: PRESS_TOLERANCE,
  right: PRESS_TOLERANCE,
  bottom: PRESS_TOLERANCE,
  left: PRESS_TOLERANCE,
};

/**
 * Counts style changes. After one, Android restores the sources in hash order, so the overlays
 * remount their sources to restore the drawing order.
 */
const StyleRevisionContext = createContext(0);

function toPoint([lng, lat]: LngLat): Point {
  return { lat, lng };
}

function toCameraStop({ center, zoom }: CameraPosition): { center: LngLat; zoom: number } {
  return { center: [center.lng, center.lat], zoom };
}

function NativeMapCanvas({
  ref,
  mapStyle,
  initialCamera,
  isInteractive,
  onViewportChange,
  onPress,
  onBasemapError,
  children,
}: MapCanvasProps): ReactElement {
  const [layout, setLayout] = useState<{ size: CanvasSize; firstCamera: CameraPosition }>();
  const [styleRevision, setStyleRevision] = useState(0);
  const cameraRef = useRef<CameraRef>(null);
  const restingCamera = useRef<CameraPosition>(null);
  const hasLoadedStyle = useRef(false);
  const deferredTarget = useRef<CameraTarget>(null);

  function moveCamera(target: CameraTarget, durationMs: number): void {
    // The native camera throws until the map is initialized.
    if (!layout || !hasLoadedStyle.current) {
      deferredTarget.current = target;
      return;
    }
    const { zoom } = restingCamera.current ?? layout.firstCamera;
    const stop = toCameraStop(calculateCamera(target, layout.size, zoom));
    cameraRef.current?.easeTo({ ...stop, duration: durationMs });
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  function reportViewport(): void {
    if (!layout) return;
    onViewportChange?.(calculateViewport(restingCamera.current ?? layout.firstCamera, layout.size));
  }
  const reportLayout = useEffectEvent(reportViewport);
  useEffect(() => reportLayout(), [layout]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const size = { width: nativeEvent.layout.width, height: nativeEvent.layout.height };
    // A zero-size map aborts iOS, so the map keeps its last size while its screen is hidden.
    if (size.width === 0 || size.height === 0) return;
    const firstCamera = layout?.firstCamera ?? calculateCamera(initialCamera, size, DEFAULT_ZOOM);
    setLayout({ size, firstCamera });
  }

  function handleStyleLoad(): void {
    if (hasLoadedStyle.current) setStyleRevision((revision) => revision + 1);
    hasLoadedStyle.current = true;
    if (deferredTarget.current) moveCamera(deferredTarget.current, 0);
    deferredTarget.current = null;
  }

  return (
    // VoiceOver can abort the app while features change. The pin list is the accessible view.
    <View
      testID="map-canvas"
      style={StyleSheet.absoluteFill}
      onLayout={handleLayout}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    >
      {layout && (
        <MapView
          testID="map"
          style={layout.size}
          // The library declares an older version of the style specification than the app's.
          mapStyle={mapStyle as MapProps['mapStyle']}
          // A surface view ignores rounded corners and screen transitions.
          androidView="texture"
          attribution={false}
          logo={false}
          compass={false}
          scaleBar={false}
          touchRotate={false}
          touchPitch={false}
          dragPan={isInteractive}
          touchZoom={isInteractive}
          doubleTapZoom={isInteractive}
          doubleTapHoldZoom={isInteractive}
          onPress={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.lngLat))}
          onRegionDidChange={({ nativeEvent }) => {
            // Until the style loads, events describe the default camera at 0°, 0°.
            if (!hasLoadedStyle.current) return;
            restingCamera.current = { center: toPoint(nativeEvent.center), zoom: nativeEvent.zoom };
            reportViewport();
          }}
          onDidFinishLoadingStyle={handleStyleLoad}
          onDidFailLoadingMap={() => onBasemapError?.()}
        >
          <Camera
            ref={cameraRef}
            testID="map-camera"
            initialViewState={toCameraStop(layout.firstCamera)}
            minZoom={MIN_ZOOM}
            maxZoom={MAX_ZOOM}
          />
          <Images testID="map-images" images={MARKER_IMAGE_ASSETS} />
          <StyleRevisionContext value={styleRevision}>{children}</StyleRevisionContext>
        </MapView>
      )}
    </View>
  );
}

function NativeMapOverlay({
  id,
  data,
  clustering,
  layers,
  onPress,
}: MapOverlayProps): ReactElement {
  const styleRevision = use(StyleRevisionContext);
  const sourceRef = useRef<GeoJSONSourceRef>(null);

  function handlePress(event: NativeSyntheticEvent<PressEventWithFeatures>): void {
    event.stopPropagation();
    const { features, lngLat } = event.nativeEvent;
    if (!sourceRef.current) return;
    void resolveOverlayPress(features, toPoint(lngLat), sourceRef.current).then(onPress);
  }

  return (
    <GeoJSONSource
      key={styleRevision}
      ref={sourceRef}
      id={id}
      testID={`map-overlay-${id}`}
      data={data}
      maxzoom={OVERLAY_MAX_ZOOM}
      cluster={clustering !== undefined}
      {...clustering}
      hitbox={HITBOX}
      onPress={onPress && handlePress}
    >
      {layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} />
      ))}
    </GeoJSONSource>
  );
}

export const nativeMapRenderer: MapRenderer = {
  Canvas: NativeMapCanvas,
  Overlay: NativeMapOverlay,
};
