import { useEffect, useEffectEvent } from 'react';
import { useMoveCamera } from '../../contexts/MapCameraContext';
import type { CameraTarget } from '../../services/map/MapRenderer';

/** Moves the enclosing map whenever the values in `target` change. */
export function MapCamera({ target }: { target: CameraTarget }): null {
  const moveCamera = useMoveCamera();
  const moveToTarget = useEffectEvent(() => moveCamera(target));
  const serializedTarget = JSON.stringify(target);
  useEffect(() => moveToTarget(), [serializedTarget]);
  return null;
}
