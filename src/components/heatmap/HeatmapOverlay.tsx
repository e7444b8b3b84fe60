import { useMemo, type ReactElement } from 'react';
import { useHeatmap } from '../../hooks/map/useHeatmap';
import {
  buildHeatFeatures,
  HEATMAP_LAYERS,
  HEATMAP_SOURCE_ID,
} from '../../services/map/heatmapLayers';
import { createFeatureCollection } from '../../utils/geo';
import { MapOverlay } from '../map/MapView';

export function HeatmapOverlay(): ReactElement {
  const { data: heatmap, isEnabled } = useHeatmap();
  const data = useMemo(
    () => (heatmap && isEnabled ? buildHeatFeatures(heatmap) : createFeatureCollection([])),
    [heatmap, isEnabled],
  );
  return <MapOverlay id={HEATMAP_SOURCE_ID} data={data} layers={HEATMAP_LAYERS} />;
}
