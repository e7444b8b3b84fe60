import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import { deleteMe } from '../../services/api/generated';

/** Deletes the account on the server, then everything that this phone stores for it. */
export function useDeleteAccount(): UseMutationResult<
  unknown,
  Error,
  { userId: string; deleteContent: boolean }
> {
  const { client, sessionStore, stores } = useRuntime();
  return useMutation({
    retry: false,
    meta: { isErrorHandled: true },
    mutationFn: ({ deleteContent }) => deleteMe({ client, query: { deleteContent } }),
    onSuccess(_response, { userId }) {
      sessionStore.getState().endSession({ isExpired: false });
      stores.deleteAccountData(userId);
    },
  });
}
