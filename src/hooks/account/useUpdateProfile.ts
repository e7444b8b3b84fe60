import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import { updateMe, type UpdateMeData, type User } from '../../services/api/generated';
import { getMeQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';

type ProfileChanges = UpdateMeData['body'];

export function useUpdateProfile({ isErrorHandled = false } = {}): UseMutationResult<
  User,
  Error,
  ProfileChanges
> {
  const { client, queryClient, sessionStore } = useRuntime();
  return useMutation({
    // Changes reach the server in the order in which the user made them.
    scope: { id: 'profile' },
    meta: { isErrorHandled },
    mutationFn: async (body: ProfileChanges) => (await updateMe({ client, body })).data,
    onSuccess(user) {
      sessionStore.getState().updateUser(user);
      queryClient.setQueryData(getMeQueryKey({ client }), user);
    },
  });
}
