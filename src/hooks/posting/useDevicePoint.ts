import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Point } from '../../models/geo';
import { locationStore } from '../../stores/locationStore';
import { useFreshPosition } from '../location/usePosition';
import { useStoreApi } from '../useAppStore';

export interface DevicePoint {
  point: Point | null;
  hasFailed: boolean;
  /** Resolves to null when no fix arrives in time. */
  requestPoint: () => Promise<Point | null>;
}

/** Where the device was when the form opened: a rider has moved on by the time they post. */
export function useDevicePoint(): DevicePoint {
  const getFreshPosition = useFreshPosition();
  const location = useStoreApi(locationStore);
  const { data, isError, mutate, mutateAsync } = useMutation({
    mutationFn: async (): Promise<Point> => {
      const { lat, lng } = await getFreshPosition();
      return { lat, lng };
    },
    meta: { isErrorHandled: true },
  });
  useEffect(() => mutate(), [mutate]);
  // A fix that arrives after the timeout is used without a manual retry.
  useEffect(() => {
    if (isError) return location.subscribe(({ position }) => position && mutate());
  }, [isError, location, mutate]);
  return {
    point: data ?? null,
    hasFailed: isError,
    requestPoint: () => mutateAsync().catch(() => null),
  };
}
