import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';

const OPERATION_IDS = ['listFollows', 'listFollowPins', 'listCommunities'];

/** Refetches the Following tab, which stays mounted, on each visit. Returns the same refetch. */
export function useRefreshFollowing(): () => Promise<unknown> {
  const { queryClient } = useRuntime();
  const refresh = useCallback(
    () =>
      Promise.all(
        OPERATION_IDS.map((_id) =>
          queryClient.invalidateQueries({ queryKey: [{ _id }] }, { cancelRefetch: false }),
        ),
      ),
    [queryClient],
  );
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  return refresh;
}
