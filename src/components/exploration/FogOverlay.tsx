import { useMemo, type ReactElement } from 'react';
import { useTheme } from '../../contexts/ThemeContext';
import { useExploredCellIds } from '../../hooks/exploration/useExploration';
import type { Bounds } from '../../models/geo';
import { buildCellGrid, buildFogRectangles } from '../../services/exploration/fog';
import {
  buildFogFeatures,
  buildFogLayers,
  FOG_SOURCE_ID,
} from '../../services/exploration/fogLayers';
import { MapOverlay } from '../map/MapView';

export function FogOverlay({ viewport }: { viewport: Bounds }): ReactElement {
  const { scheme } = useTheme();
  const cellIds = useExploredCellIds();
  const grid = useMemo(() => buildCellGrid(cellIds), [cellIds]);
  const data = useMemo(
    () => buildFogFeatures(buildFogRectangles(grid, viewport)),
    [grid, viewport],
  );
  const layers = useMemo(() => buildFogLayers(scheme), [scheme]);
  return <MapOverlay id={FOG_SOURCE_ID} data={data} layers={layers} />;
}
