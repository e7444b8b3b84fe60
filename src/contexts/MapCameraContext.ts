import { createContext, use } from 'react';
import type { CameraTarget } from '../services/map/MapRenderer';

type MoveCamera = (target: CameraTarget) => void;

export const MapCameraContext = createContext<MoveCamera | null>(null);

/** Moves the camera of the enclosing `MapView`. */
export function useMoveCamera(): MoveCamera {
  const moveCamera = use(MapCameraContext);
  if (!moveCamera) throw new Error('useMoveCamera requires an enclosing MapView');
  return moveCamera;
}
