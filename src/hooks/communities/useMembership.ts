import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import { joinCommunity, leaveCommunity } from '../../services/api/generated';
import { useInvalidate } from '../useInvalidate';
import { useSignInGate } from '../useSignInGate';

interface Membership {
  isSaving: boolean;
  /** A guest signs in first. */
  join: () => void;
  leave: () => void;
}

export function useMembership(communityId: string): Membership {
  const { client, queryClient } = useRuntime();
  const invalidate = useInvalidate();
  const requireSignIn = useSignInGate();
  const path = { id: communityId };
  const mutation = useMutation({
    async mutationFn(shouldJoin: boolean) {
      if (shouldJoin) await joinCommunity({ client, path });
      else await leaveCommunity({ client, path });
    },
    // Awaited, so that the button stays busy until the screen shows the new membership.
    onSuccess: () => {
      invalidate('getCommunity');
      return queryClient.invalidateQueries({ queryKey: [{ _id: 'listCommunities' }] });
    },
  });
  return {
    isSaving: mutation.isPending,
    join: () => requireSignIn(() => mutation.mutate(true)),
    leave: () => mutation.mutate(false),
  };
}
