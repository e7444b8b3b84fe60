import { useEffect, useMemo, useState } from 'react';
import type { Checkpoint, DevicePosition } from '../../services/api/generated';
import {
  calculateArrivalExpiresAt,
  getFixStatus,
  type Arrival,
  type FixStatus,
} from '../../services/worlds/proximity';
import { locationStore } from '../../stores/locationStore';
import { useFreshPosition, useLocationAccess } from '../location/usePosition';
import { useAppStore } from '../useAppStore';
import { useConfig } from '../useConfig';

export type ProximityStatus = FixStatus | 'noAccess';

export interface Proximity {
  status: ProximityStatus;
  /** Yields the last accurate fix inside the radius while it is recent, or else a new fix. */
  getUnlockPosition: () => Promise<DevicePosition>;
}

/** Whether the device is at `checkpoint`. An arrival outlasts a short drift or a poor fix. */
export function useProximity({ lat, lng, radiusM }: Checkpoint): Proximity {
  const { maxAccuracyM } = useConfig().world;
  const area = useMemo(
    () => ({ lat, lng, radiusM, maxAccuracyM }),
    [lat, lng, radiusM, maxAccuracyM],
  );
  const access = useLocationAccess();
  const getFreshPosition = useFreshPosition();
  const position = useAppStore(locationStore, (state) => state.position);
  const receivedAt = useAppStore(locationStore, (state) => state.positionAt);
  const fixStatus = getFixStatus(position, area);

  const [arrival, setArrival] = useState<Arrival | null>(null);
  const [expiredArrival, setExpiredArrival] = useState<Arrival | null>(null);
  if (position && fixStatus === 'arrived' && arrival?.receivedAt !== receivedAt)
    setArrival({ position, receivedAt });

  useEffect(() => {
    if (!arrival) return;
    const timer = setTimeout(
      () => setExpiredArrival(arrival),
      calculateArrivalExpiresAt(arrival) - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [arrival]);

  const status = arrival && arrival !== expiredArrival ? 'arrived' : fixStatus;
  return {
    status: access === null || access === 'granted' ? status : 'noAccess',
    // Timers pause in the background, so the age is checked again here.
    getUnlockPosition: async () =>
      arrival && Date.now() <= calculateArrivalExpiresAt(arrival)
        ? arrival.position
        : getFreshPosition(),
  };
}
