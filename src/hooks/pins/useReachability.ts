import type { Point } from '../../models/geo';
import { getReachability, type Reachability } from '../../services/pins/pinState';
import { useDistanceM, useLocationAccess } from '../location/usePosition';
import { useConfig } from '../useConfig';
import { useIsOffline } from '../useIsOffline';

export function useReachability(point: Point): Reachability {
  return getReachability({
    isOffline: useIsOffline(),
    hasLocationAccess: useLocationAccess() === 'granted',
    distanceM: useDistanceM(point),
    confirmRadiusM: useConfig().pin.confirmRadiusM,
  });
}
