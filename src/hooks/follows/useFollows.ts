import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Follow } from '../../services/api/generated';
import { listFollowsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '../useCurrentUser';

/** The user's followed areas, newest first. */
export function useFollows(): UseQueryResult<Follow[], unknown> {
  const { client } = useRuntime();
  return useQuery({
    ...listFollowsOptions({ client }),
    select: ({ items }) => items,
    enabled: useIsSignedIn(),
  });
}
