import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import { joinCommunity, leaveCommunity } from '../../services/api/generated';
import {
  getCommunityQueryKey,
  listCommunitiesQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { useSignInGate } from '../useSignInGate';

interface Membership {
  isSaving: boolean;
  /** A guest signs in first. */
  join: () => void;
  leave: () => void;
}

export function useMembership(communityId: string): Membership {
  const { client, queryClient } = useRuntime();
  const requireSignIn = useSignInGate();
  const path = { id: communityId };
  const mutation = useMutation({
    async mutationFn(shouldJoin: boolean) {
      if (shouldJoin) await joinCommunity({ client, path });
      else await leaveCommunity({ client, path });
    },
    // Awaited, so that the button stays busy until the screen shows the new membership.
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: getCommunityQueryKey({ client, path }) }),
        queryClient.invalidateQueries({ queryKey: listCommunitiesQueryKey({ client }) }),
      ]),
  });
  return {
    isSaving: mutation.isPending,
    join: () => requireSignIn(() => mutation.mutate(true)),
    leave: () => mutation.mutate(false),
  };
}
