import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getFailureCode, isRetryable } from '../../services/api/errors';
import { addExploredCells, type ExploredCells } from '../../services/api/generated';
import { buildOperationKey } from '../../services/api/operationKey';
import { refetchLatest } from '../../services/api/refetchLatest';
import { explorationStore } from '../../stores/explorationStore';
import { useStoreApi } from '../useAppStore';
import { useConfig } from '../useConfig';
import { useIsSignedIn } from '../useCurrentUser';
import { useInvalidate } from '../useInvalidate';
import { useIsForeground } from '../useIsForeground';
import { useIsOffline } from '../useIsOffline';

function canSucceedLater(error: unknown): boolean {
  return isRetryable(error) || ['rate_limited', 'unauthenticated'].includes(getFailureCode(error));
}

/** Keeps `cellIds` out of the fog once they are no longer pending. */
function cacheCellIds(queryClient: QueryClient, cellIds: string[]): void {
  const queryKey = buildOperationKey('getExploredCells');
  queryClient.setQueriesData<ExploredCells>(
    { queryKey },
    (cached) => cached && { cellIds: [...new Set([...cached.cellIds, ...cellIds])] },
  );
  // The response of a running request may lack them.
  if (queryClient.isFetching({ queryKey }) > 0) void refetchLatest(queryClient, queryKey);
}

/** Sends pending cells. A failed batch waits for the next cell, reconnection or foreground period. */
export function useCellUpload(): void {
  const { client, queryClient } = useRuntime();
  const store = useStoreApi(explorationStore);
  const invalidate = useInvalidate();
  const { maxCellsPerRequest } = useConfig().exploration;
  const isSignedIn = useIsSignedIn();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isSignedIn || !isForeground || isOffline) return;
    let isSending = false;

    async function sendBatch(): Promise<void> {
      const cells = store.getState().pendingCells.slice(0, maxCellsPerRequest);
      if (isSending || cells.length === 0) return;
      isSending = true;
      try {
        const { data: gain } = await addExploredCells({ client, body: { cells } });
        cacheCellIds(
          queryClient,
          cells.map(({ cellId }) => cellId),
        );
        if (gain.newCellCount > 0) invalidate('getMe', 'getExplorationSummary');
      } catch (error) {
        if (canSucceedLater(error)) return;
      } finally {
        isSending = false;
      }
      // The subscription below then sends the next batch.
      store.getState().removeCells(cells);
    }

    void sendBatch();
    return store.subscribe(() => void sendBatch());
  }, [
    isSignedIn,
    isForeground,
    isOffline,
    store,
    client,
    queryClient,
    invalidate,
    maxCellsPerRequest,
  ]);
}
