import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import { deleteMe } from '../../services/api/generated';
import { draftStore } from '../../stores/draftStore';

/** Deletes the account on the server, then everything that this phone stores for it. */
export function useDeleteAccount(): UseMutationResult<
  unknown,
  Error,
  { userId: string; deleteContent: boolean }
> {
  const { client, services, sessionStore, stores } = useRuntime();
  return useMutation({
    retry: false,
    meta: { isErrorHandled: true },
    mutationFn: ({ deleteContent }) => deleteMe({ client, query: { deleteContent } }),
    onSuccess(_response, { userId }) {
      const { drafts, followUps } = stores.get(draftStore, userId).getState();
      sessionStore.getState().endSession({ isExpired: false });
      stores.deleteAccountData(userId);
      for (const { photo } of [...drafts, ...followUps])
        if (photo) void services.photos.deletePhoto(photo);
    },
  });
}
