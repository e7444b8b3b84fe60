import { useCallback } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import type * as operations from '../services/api/generated/sdk.gen';

type OperationId = keyof typeof operations;

/** Returns a function that refetches every query of the named API operations, whatever their parameters. */
export function useInvalidate(): (...operationIds: OperationId[]) => void {
  const { queryClient } = useRuntime();
  return useCallback(
    (...operationIds) => {
      // A generated query key starts with an object that names its operation in `_id`.
      for (const _id of operationIds) void queryClient.invalidateQueries({ queryKey: [{ _id }] });
    },
    [queryClient],
  );
}
