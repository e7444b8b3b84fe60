import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MAP_COLORS } from '../../constants/mapColors';
import { SPACING } from '../../constants/theme';
import { MapCameraContext } from '../../contexts/MapCameraContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useLocale } from '../../hooks/useFormatter';
import type {
  CameraTarget,
  MapCanvasProps,
  MapHandle,
  MapOverlayProps,
} from '../../services/map/MapRenderer';
import { buildMapStyle } from '../../services/map/mapStyle';
import { MapAttribution } from './MapAttribution';

const CAMERA_DURATION_MS = 450;

interface MapViewProps extends Pick<
  MapCanvasProps,
  'initialCamera' | 'onViewportChange' | 'onPress' | 'onBasemapError'
> {
  isInteractive?: boolean;
  /** Greys the basemap. */
  isMuted?: boolean;
  /** Pass false where a sheet or a panel covers the corner and shows the attribution itself. */
  hasAttribution?: boolean;
  /** `MapOverlay` components, bottom first. Keep them mounted and give them empty data. */
  overlays?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Controls and sheets over the map. They can call `useMoveCamera`. */
  children?: ReactNode;
}

export function MapView({
  isInteractive = true,
  isMuted = false,
  hasAttribution = true,
  overlays,
  style = styles.fill,
  children,
  ...canvasProps
}: MapViewProps): ReactElement {
  const { basemap, mapRenderer } = useRuntime().services;
  const { scheme } = useTheme();
  const locale = useLocale();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapHandle>(null);
  const mapStyle = useMemo(
    () => buildMapStyle({ basemap, scheme, locale, isMuted }),
    [basemap, scheme, locale, isMuted],
  );
  const moveCamera = useCallback(
    (target: CameraTarget) =>
      mapRef.current?.moveCamera(target, isMotionReduced ? 0 : CAMERA_DURATION_MS),
    [isMotionReduced],
  );

  return (
    <MapCameraContext value={moveCamera}>
      <View style={[styles.frame, { backgroundColor: MAP_COLORS[scheme].land }, style]}>
        {/* VoiceOver can abort the app while map features change, so lists stand in for the map. */}
        <View aria-hidden style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}>
          <mapRenderer.Canvas
            {...canvasProps}
            ref={mapRef}
            mapStyle={mapStyle}
            isInteractive={isInteractive}
          >
            {overlays}
          </mapRenderer.Canvas>
        </View>
        {hasAttribution && (
          <View style={styles.attribution}>
            <MapAttribution />
          </View>
        )}
        {children}
      </View>
    </MapCameraContext>
  );
}

/** One GeoJSON source and its layers. Memoize `data` and `layers`: a new object redraws them. */
export function MapOverlay(props: MapOverlayProps): ReactElement {
  const { Overlay } = useRuntime().services.mapRenderer;
  return <Overlay {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  attribution: { position: 'absolute', left: SPACING.sm, bottom: SPACING.xs },
});
