import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Point } from '../../models/geo';
import type { DevicePosition } from '../../services/api/generated';
import type { LocationAccess } from '../../services/location/LocationService';
import { requestPosition } from '../../services/location/requestPosition';
import { locationStore } from '../../stores/locationStore';
import { calculateDistanceM, roundPoint } from '../../utils/geo';
import { useAppStore } from '../useAppStore';
import { useCity } from '../useConfig';

const MAX_FIX_AGE_MS = 15_000;
const DISTANCE_STEP_M = 10;

export function useLocationAccess(): LocationAccess | null {
  return useAppStore(locationStore, ({ access }) => access);
}

/** The latest fix. The caller renders on each one, so keep it a small component. */
export function usePosition(): DevicePosition | null {
  return useAppStore(locationStore, ({ position }) => position);
}

/** The distance from the device to `point` in steps of 10 m, or null without a fix. */
export function useDistanceM(point: Point): number | null {
  return useAppStore(
    locationStore,
    ({ position }) =>
      position &&
      Math.round(calculateDistanceM(position, point) / DISTANCE_STEP_M) * DISTANCE_STEP_M,
  );
}

/** The centre for "near me" queries: the device's point to about 100 m, or else the chosen city. */
export function useNearbyCenter(): Point {
  const city = useCity();
  const { lat, lng } = useAppStore(
    locationStore,
    useShallow(({ position, lastKnownPoint }) => roundPoint(position ?? lastKnownPoint ?? city)),
  );
  return useMemo(() => ({ lat, lng }), [lat, lng]);
}

/** Returns a function that yields a fix for a write. It rejects with `PositionUnavailableError`. */
export function useFreshPosition(): () => Promise<DevicePosition> {
  const { services, stores } = useRuntime();
  return useCallback(async () => {
    const store = stores.get(locationStore);
    const { position, positionAt } = store.getState();
    if (position && Date.now() - positionAt <= MAX_FIX_AGE_MS) return position;
    const freshPosition = await requestPosition(services.location);
    store.setState({ position: freshPosition, positionAt: Date.now() });
    return freshPosition;
  }, [services, stores]);
}
