import { useMemo, type ReactElement } from 'react';
import { useTheme } from '../../contexts/ThemeContext';
import { useRadar } from '../../hooks/radar/useRadar';
import { useAppStore } from '../../hooks/useAppStore';
import { useConfig } from '../../hooks/useConfig';
import {
  buildRadarFeatures,
  buildRadarLayers,
  RADAR_SOURCE_ID,
} from '../../services/radar/radarLayers';
import { locationStore } from '../../stores/locationStore';
import { MapOverlay } from '../map/MapView';

/** The range rings and the cells with people, while Radar is open. */
export function RadarOverlay(): ReactElement {
  const { scheme } = useTheme();
  const { radiusM } = useConfig().radar;
  const { isActive, query } = useRadar();
  const center = useAppStore(locationStore, ({ position }) => (isActive ? position : null));
  const cells = query.data?.cells;
  const data = useMemo(
    () => buildRadarFeatures(center, radiusM, cells ?? []),
    [center, radiusM, cells],
  );
  const layers = useMemo(() => buildRadarLayers(scheme), [scheme]);
  return <MapOverlay id={RADAR_SOURCE_ID} data={data} layers={layers} />;
}
