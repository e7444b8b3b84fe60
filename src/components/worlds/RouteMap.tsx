import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useCity } from '../../hooks/useConfig';
import { buildRouteCamera } from '../../services/worlds/routeCamera';
import {
  buildRouteFeatures,
  buildRouteLineLayers,
  ROUTE_LINE_SOURCE_ID,
  ROUTE_MARKER_LAYERS,
  ROUTE_SOURCE_ID,
  type RoutePoint,
} from '../../services/worlds/routeLayers';
import { MapCamera } from '../map/MapCamera';
import { MapOverlay, MapView } from '../map/MapView';
import { PositionOverlay } from '../map/PositionOverlay';

interface RouteOverlayProps {
  /** Memoize it. */
  points: RoutePoint[];
  /** Overlays to draw over the line and under the markers. */
  children?: ReactNode;
}

/** Checkpoint markers joined by a dotted line, for the `overlays` of any map. */
export function RouteOverlay({ points, children }: RouteOverlayProps): ReactElement {
  const { accent } = useTheme().colors;
  const data = useMemo(() => buildRouteFeatures(points), [points]);
  const lineLayers = useMemo(() => buildRouteLineLayers(accent), [accent]);
  return (
    <>
      <MapOverlay id={ROUTE_LINE_SOURCE_ID} data={data} layers={lineLayers} />
      {children}
      <MapOverlay id={ROUTE_SOURCE_ID} data={data} layers={ROUTE_MARKER_LAYERS} />
    </>
  );
}

interface RouteMapProps {
  /** In walking order. With none, the map shows the city. Memoize it. */
  points: RoutePoint[];
  /** The height that the status bar and floating buttons cover. */
  topInset?: number;
  /** Must give the map its size. */
  style: StyleProp<ViewStyle>;
}

/** A still map fitted to a route. It takes no gestures, so it can sit in a scroll view. */
export function RouteMap({ points, topInset = 0, style }: RouteMapProps): ReactElement {
  const camera = buildRouteCamera(points, useCity(), topInset);
  return (
    <MapView
      isInteractive={false}
      initialCamera={camera}
      style={style}
      overlays={
        <RouteOverlay points={points}>
          <PositionOverlay />
        </RouteOverlay>
      }
    >
      <MapCamera target={camera} />
    </MapView>
  );
}
