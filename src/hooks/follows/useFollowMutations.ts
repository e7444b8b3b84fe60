import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import {
  createFollow,
  deleteFollow,
  updateFollow,
  type Follow,
} from '../../services/api/generated';
import { getFollowQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import type { AreaFields } from '../../services/follows/areaFields';
import { useInvalidate } from '../useInvalidate';
import { useFollows } from './useFollows';

/** Returns a function that shows a saved follow on its own screen and refetches the lists. */
function useCacheFollow(): (follow: Follow) => Promise<unknown> {
  const { client, queryClient } = useRuntime();
  const invalidate = useInvalidate();
  const { refetch } = useFollows();
  return (follow) => {
    queryClient.setQueryData(getFollowQueryKey({ client, path: { id: follow.id } }), follow);
    invalidate('listFollowPins');
    return refetch();
  };
}

/** Updates the follow `followId`, or creates one when it is undefined. */
export function useSaveFollow(
  followId: string | undefined,
): UseMutationResult<Follow, unknown, AreaFields> {
  const { client } = useRuntime();
  const [newId] = useState(randomUUID);
  return useMutation({
    async mutationFn(fields: AreaFields) {
      const response = followId
        ? await updateFollow({ client, path: { id: followId }, body: fields })
        : await createFollow({ client, body: { id: newId, ...fields } });
      return response.data;
    },
    onSuccess: useCacheFollow(),
  });
}

export function useDeleteFollow(): UseMutationResult<unknown, unknown, string> {
  const { client } = useRuntime();
  const { refetch } = useFollows();
  return useMutation({
    mutationFn: (id: string) => deleteFollow({ client, path: { id } }),
    onSuccess: () => refetch(),
  });
}

/** The props of an area's notification switch. It moves at once, and back if the save fails. */
export function useNotifySwitch({ id, notify }: Follow): {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
} {
  const { client } = useRuntime();
  const mutation = useMutation({
    mutationFn: async (isOn: boolean) =>
      (await updateFollow({ client, path: { id }, body: { notify: isOn } })).data,
    scope: { id: `follow-${id}` },
    onSuccess: useCacheFollow(),
  });
  return { isOn: mutation.isPending ? mutation.variables : notify, onChange: mutation.mutate };
}
