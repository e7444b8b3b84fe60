import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import { signOut } from '../../services/api/generated';
import { useUnregisterPush } from '../notifications/useUnregisterPush';

/** Ends the session on this phone, with or without a connection. Drafts stay with their account. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { client, sessionStore } = useRuntime();
  const unregisterPush = useUnregisterPush();
  return useMutation({
    async mutationFn() {
      await unregisterPush();
      const { session, endSession } = sessionStore.getState();
      // Ending it first keeps a request in flight from reporting the revoked token as expired.
      endSession({ isExpired: false });
      void signOut({ client, auth: session?.token, throwOnError: false });
    },
  });
}
