import { useCallback } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { buildOperationKey, type OperationId } from '../services/api/operationKey';

/** Returns a function that refetches every query of the named API operations. */
export function useInvalidate(): (...operationIds: OperationId[]) => void {
  const { queryClient } = useRuntime();
  return useCallback(
    (...operationIds) => {
      for (const operationId of operationIds)
        void queryClient.invalidateQueries({ queryKey: buildOperationKey(operationId) });
    },
    [queryClient],
  );
}
