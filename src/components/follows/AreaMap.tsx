import { useMemo, type ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import type { Pin } from '../../services/api/generated';
import { buildAreaCamera, type Area } from '../../services/follows/areaGeometry';
import { toPinMarker } from '../../services/map/markers';
import { CircleOverlay } from '../map/CircleOverlay';
import { MapCamera } from '../map/MapCamera';
import { MapView } from '../map/MapView';
import { MarkerOverlay } from '../map/MarkerOverlay';
import { PositionOverlay } from '../map/PositionOverlay';
import { StatusBarScrim } from '../map/StatusBarScrim';

/** Keeps a marker on the circle's edge above the map's attribution. */
const ATTRIBUTION_INSET = 16;

interface AreaMapProps {
  area: Area;
  pins: Pin[];
  height: number;
  /** Added to `height` when the map reaches under the status bar. */
  topInset?: number;
}

/** A still map of an area's circle and pins. A live map is costly: show one per screen. */
export function AreaMap({ area, pins, height, topInset = 0 }: AreaMapProps): ReactElement {
  const now = useNow();
  const markers = useMemo(() => pins.map((pin) => toPinMarker(pin, now)), [pins, now]);
  const camera = buildAreaCamera(area, { top: topInset, bottom: ATTRIBUTION_INSET });
  return (
    <MapView
      initialCamera={camera}
      isInteractive={false}
      style={{ height: height + topInset }}
      overlays={
        <>
          <CircleOverlay id="area" center={area} radiusM={area.radiusM} hue="blue" />
          <PositionOverlay />
          <MarkerOverlay id="area-pins" markers={markers} isClustered />
        </>
      }
    >
      <MapCamera target={camera} />
      {topInset > 0 && <StatusBarScrim />}
    </MapView>
  );
}
