import { useRuntime } from '../../contexts/RuntimeContext';
import { enqueueRevocation } from '../../services/auth/revocationQueue';
import { pushStore } from '../../stores/pushStore';

/**
 * Returns a function that ends the session on this phone at once, with or without a connection.
 * `useSessionRevocation` then tells the server. Drafts stay with their account.
 */
export function useSignOut(): () => void {
  const { services, sessionStore, stores } = useRuntime();
  return () => {
    const { session, endSession } = sessionStore.getState();
    if (!session) return;
    const push = stores.get(pushStore);
    enqueueRevocation(services.secureStorage, {
      sessionToken: session.token,
      pushToken: push.getState().token,
    });
    // The next session registers a new push token, which a late revocation cannot remove.
    push.setState({ token: null });
    endSession({ isExpired: false });
  };
}
