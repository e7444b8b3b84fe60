import { useEffect } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { sendQueuedRevocations } from '../../services/auth/revocationQueue';
import { useIsSignedIn } from '../useCurrentUser';
import { useIsOffline } from '../useIsOffline';

/** Revokes signed-out sessions on the server: after a sign-out, on reconnect and at start-up. */
export function useSessionRevocation(): void {
  const { client, services } = useRuntime();
  const isOffline = useIsOffline();
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (!isOffline) void sendQueuedRevocations(client, services.secureStorage);
  }, [isOffline, isSignedIn, client, services]);
}
