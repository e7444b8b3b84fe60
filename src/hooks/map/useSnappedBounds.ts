import { useShallow } from 'zustand/react/shallow';
import type { Bounds } from '../../models/geo';
import { mapStore } from '../../stores/mapStore';
import { snapBounds } from '../../utils/geo';
import { useAppStore } from '../useAppStore';

const NO_BOUNDS: Bounds = { west: 0, south: 0, east: 0, north: 0 };

/** The area in view on a coarse grid, so that a short pan causes no request and no render. */
export function useSnappedBounds(isEnabled = true): Bounds {
  return useAppStore(
    mapStore,
    useShallow(({ viewport }) => (viewport && isEnabled ? snapBounds(viewport) : NO_BOUNDS)),
  );
}
