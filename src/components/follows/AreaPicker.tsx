import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useMoveCamera } from '../../contexts/MapCameraContext';
import type { Point } from '../../models/geo';
import { hasCenterMoved } from '../../services/follows/areaFields';
import { buildAreaCamera, type Area } from '../../services/follows/areaGeometry';
import { IconDisc } from '../common/IconDisc';
import { CircleOverlay } from '../map/CircleOverlay';
import { PointPicker } from '../map/PointPicker';

/** Fits the circle when its radius changes. A drag keeps the zoom that the user chose. */
function RadiusCamera({ area }: { area: Area }): null {
  const moveCamera = useMoveCamera();
  const fitCircle = useEffectEvent(() => moveCamera(buildAreaCamera(area)));
  useEffect(() => fitCircle(), [area.radiusM]);
  return null;
}

interface AreaPickerProps {
  area: Area;
  onMove: (center: Point) => void;
}

export function AreaPicker({ area, onMove }: AreaPickerProps): ReactElement {
  const [initialCamera] = useState(() => buildAreaCamera(area));
  return (
    <PointPicker
      initialCamera={initialCamera}
      marker={<IconDisc icon="bookmark" hue="blue" size={32} isSolid />}
      overlays={<CircleOverlay id="area" center={area} radiusM={area.radiusM} hue="blue" />}
      onChange={(center) => hasCenterMoved(area, center) && onMove(center)}
    >
      <RadiusCamera area={area} />
    </PointPicker>
  );
}
