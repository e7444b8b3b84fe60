import type { Query } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { buildOperationKey, type OperationId } from '../services/api/operationKey';
import { refetchLatest } from '../services/api/refetchLatest';

function hasNoData({ state }: Query): boolean {
  return state.data === undefined;
}

/** Returns a function that refetches every query of the named API operations. */
export function useInvalidate(): (...operationIds: OperationId[]) => void {
  const { queryClient } = useRuntime();
  return useCallback(
    (...operationIds) => {
      for (const queryKey of operationIds.map(buildOperationKey)) {
        // Invalidation restarts a refetch, but joins a first load, which may predate the write.
        const isLoading = queryClient.isFetching({ queryKey, predicate: hasNoData }) > 0;
        if (isLoading) void refetchLatest(queryClient, queryKey);
        else void queryClient.invalidateQueries({ queryKey });
      }
    },
    [queryClient],
  );
}
