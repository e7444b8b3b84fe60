import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ExplorationSummary, ExploredCells } from '../../services/api/generated';
import {
  getExplorationSummaryOptions,
  getExploredCellsOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '../../services/api/queryClient';
import { explorationStore } from '../../stores/explorationStore';
import { useAppStore } from '../useAppStore';
import { useIsSignedIn } from '../useCurrentUser';

const QUERY_OPTIONS = { ...PERSISTED_QUERY, refetchOnMount: 'always' } as const;

interface SummaryQuery {
  data: ExplorationSummary | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

function useExploredCellsQuery(): UseQueryResult<ExploredCells, unknown> {
  const { client } = useRuntime();
  return useQuery({
    ...getExploredCellsOptions({ client }),
    ...QUERY_OPTIONS,
    enabled: useIsSignedIn(),
  });
}

/** The cells that the server holds and those that are pending on the phone. */
export function useExploredCellIds(): string[] {
  const { data } = useExploredCellsQuery();
  const pendingCells = useAppStore(explorationStore, (state) => state.pendingCells);
  return useMemo(
    () => [...(data?.cellIds ?? []), ...pendingCells.map(({ cellId }) => cellId)],
    [data, pendingCells],
  );
}

/** Loads, fails and retries with the cells, so that a failed load never looks like a map in fog. */
export function useExplorationSummary(): SummaryQuery {
  const { client } = useRuntime();
  const cells = useExploredCellsQuery();
  const summary = useQuery({ ...getExplorationSummaryOptions({ client }), ...QUERY_OPTIONS });
  return {
    data: cells.data && summary.data,
    error: cells.error ?? summary.error,
    isFetching: cells.isFetching || summary.isFetching,
    refetch: () => Promise.all([cells.refetch(), summary.refetch()]),
  };
}
