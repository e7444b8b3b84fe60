import { useState } from 'react';
import type { Point } from '../../models/geo';
import { locationStore } from '../../stores/locationStore';
import { useStoreApi } from '../useAppStore';
import { useNearbyCenter } from './usePosition';

/** Where a point picker starts: the device's point at mount, or `useNearbyCenter` without a fix. */
export function useInitialPoint(): Point {
  const location = useStoreApi(locationStore);
  const nearbyCenter = useNearbyCenter();
  const [initialPoint] = useState(() => {
    const { lat, lng } = location.getState().position ?? nearbyCenter;
    return { lat, lng };
  });
  return initialPoint;
}
