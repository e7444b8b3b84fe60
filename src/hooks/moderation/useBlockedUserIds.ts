import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ListBlocksResponse } from '../../services/api/generated';
import { listBlocksOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '../../services/api/queryClient';
import { useIsSignedIn } from '../useCurrentUser';

/** Every block in one page. It is persisted, so that cached tiles are filtered offline too. */
export function useBlocks(): UseQueryResult<ListBlocksResponse, unknown> {
  const { client } = useRuntime();
  return useQuery({
    ...listBlocksOptions({ client }),
    ...PERSISTED_QUERY,
    enabled: useIsSignedIn(),
  });
}

/** Tiles are the same for everyone, so the app removes blocked authors from them itself. */
export function useBlockedUserIds(): ReadonlySet<string> {
  const { data } = useBlocks();
  return useMemo(() => new Set(data?.items.map(({ userId }) => userId)), [data]);
}
