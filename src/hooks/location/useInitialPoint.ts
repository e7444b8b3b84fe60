import { useState } from 'react';
import type { Point } from '../../models/geo';
import { locationStore } from '../../stores/locationStore';
import { useNearbyCenter } from './usePosition';
import { useStoreApi } from '../useAppStore';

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
