import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo, type ReactElement } from 'react';
import type { HueName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { Point } from '../../models/geo';
import { createCircle, createFeatureCollection } from '../../utils/geo';
import { MapOverlay } from './MapView';

interface CircleOverlayProps {
  id: string;
  center: Point;
  radiusM: number;
  hue: HueName;
  /** A dashed outline with no fill, for a limit. */
  isBoundary?: boolean;
}

export function CircleOverlay({
  id,
  center: { lat, lng },
  radiusM,
  hue,
  isBoundary,
}: CircleOverlayProps): ReactElement {
  const { ink } = useTheme().getHue(hue);
  const data = useMemo(
    () => createFeatureCollection([createCircle({ lat, lng }, radiusM)]),
    [lat, lng, radiusM],
  );
  const layers = useMemo(
    (): LayerSpecification[] => [
      {
        id: `${id}-fill`,
        source: id,
        type: 'fill',
        paint: { 'fill-color': ink, 'fill-opacity': isBoundary ? 0 : 0.14 },
      },
      {
        id: `${id}-line`,
        source: id,
        type: 'line',
        paint: {
          'line-color': ink,
          'line-width': 2,
          ...(isBoundary && { 'line-dasharray': [2, 2] }),
        },
      },
    ],
    [id, ink, isBoundary],
  );
  return <MapOverlay id={id} data={data} layers={layers} />;
}
