import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import {
  listCommunitiesQueryKey,
  listFollowsQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { useInvalidate } from '../useInvalidate';

/** Refetches the Following tab, which stays mounted, on each visit. Returns the same refetch. */
export function useRefreshFollowing(): () => Promise<unknown> {
  const { client, queryClient } = useRuntime();
  const invalidate = useInvalidate();
  const refresh = useCallback(() => {
    invalidate('listFollowPins');
    return Promise.all([
      queryClient.invalidateQueries({ queryKey: listFollowsQueryKey({ client }) }),
      queryClient.invalidateQueries({ queryKey: listCommunitiesQueryKey({ client }) }),
    ]);
  }, [client, queryClient, invalidate]);
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  return refresh;
}
