import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { isNotFound } from '../../services/api/errors';
import type { Pin } from '../../services/api/generated';
import { getPinOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { getPinPhase, type PinPhase } from '../../services/pins/pinState';

/** The event stream covers only the tiles of the Map tab, and no comments, so an open pin polls. */
export const PIN_REFETCH_INTERVAL_MS = 30_000;
export const COUNTDOWN_INTERVAL_MS = 1000;

export function usePin(pinId: string): UseQueryResult<Pin, unknown> {
  const { client } = useRuntime();
  return useQuery({
    ...getPinOptions({ client, path: { id: pinId } }),
    // A refetch would replace the notice of a removed pin with a skeleton.
    refetchInterval: ({ state }) => !isNotFound(state.error) && PIN_REFETCH_INTERVAL_MS,
    refetchOnWindowFocus: ({ state }) => !isNotFound(state.error),
  });
}

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, COUNTDOWN_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The caller renders when the pin starts or expires, not on each tick. */
export function usePinPhase(pin: Pin): PinPhase {
  const { clock } = useRuntime();
  return useSyncExternalStore(subscribeToTicks, () => getPinPhase(pin, clock.now()));
}
