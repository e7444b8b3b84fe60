import { useCallback } from 'react';
import type { Point } from '../../models/geo';
import { isInPrivateZone } from '../../services/privateZones/privateZones';
import { privateZoneStore } from '../../stores/privateZoneStore';
import { useStoreApi } from '../useAppStore';

/** Returns a function that tests a point against the zones as they are at the time of the call. */
export function useIsInPrivateZone(): (point: Point) => boolean {
  const store = useStoreApi(privateZoneStore);
  return useCallback((point) => isInPrivateZone(store.getState().zones, point), [store]);
}
