import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type { AppServices } from '../AppServices';
import { isRetryable } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persistedAgeMs?: number };
    /** A failed mutation shows a toast, unless its caller shows the error itself. */
    mutationMeta: { isErrorHandled?: boolean };
  }
}

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 2;
const PERSISTED_AGE_MS = hoursToMilliseconds(21 * 24);

/** Spread into a query's options to keep its data across restarts, for use offline. */
export const PERSISTED_QUERY = {
  meta: { persistedAgeMs: PERSISTED_AGE_MS },
  gcTime: PERSISTED_AGE_MS,
};

interface QueryClientOptions {
  isConnected: () => boolean;
  onMutationError: (error: unknown) => void;
}

export function createQueryClient({
  isConnected,
  onMutationError,
}: QueryClientOptions): QueryClient {
  const shouldRetry = (failureCount: number, error: unknown): boolean =>
    failureCount < MAX_RETRY_COUNT && isRetryable(error) && isConnected();
  // `always` lets a request fail while offline. A paused one would look like endless loading.
  const requestOptions = { retry: shouldRetry, networkMode: 'always' } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...requestOptions, staleTime: STALE_TIME_MS },
      mutations: requestOptions,
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.isErrorHandled) onMutationError(error);
      },
    }),
  });
}

export function createPersistOptions({
  storage,
  appVersion,
}: AppServices): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries' }),
    maxAge: PERSISTED_AGE_MS,
    buster: appVersion,
    hydrateOptions: { defaultOptions: { queries: { gcTime: PERSISTED_AGE_MS } } },
    dehydrateOptions: {
      // A query whose refetch failed is in the error state, but its data is still the last copy.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined &&
        Date.now() - state.dataUpdatedAt < (meta?.persistedAgeMs ?? -Infinity),
    },
  };
}
