import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import { startWorld, type WorldDetail } from '../../services/api/generated';
import { getWorldQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { findNextCheckpoint } from '../../services/worlds/progress';
import { useInvalidate } from '../useInvalidate';
import { useSignInGate } from '../useSignInGate';
import type { WorldParams } from './useWorld';

interface WorldPlayback {
  /** Starts the World if needed, then opens its next checkpoint or its finale. */
  playWorld: (world: WorldDetail) => void;
  isStarting: boolean;
}

export function usePlayWorld(params: WorldParams): WorldPlayback {
  const navigation = useNavigation();
  const { client, queryClient } = useRuntime();
  const requireSignIn = useSignInGate();
  const invalidate = useInvalidate();
  const request = { client, path: { id: params.worldId } };

  function openNextStep(world: WorldDetail): void {
    const checkpoint = findNextCheckpoint(world);
    if (checkpoint) navigation.navigate('Checkpoint', { ...params, checkpointId: checkpoint.id });
    else navigation.navigate('WorldFinale', params);
  }

  const start = useMutation({
    mutationFn: async () => (await startWorld(request)).data,
    onSuccess(world) {
      queryClient.setQueryData(getWorldQueryKey(request), world);
      invalidate('listWorlds');
      // Not a callback of `mutate`: signing in reloads the World, which unmounts this hook's caller.
      if (navigation.isFocused()) openNextStep(world);
    },
  });

  return {
    isStarting: start.isPending,
    playWorld(world) {
      if (params.isPreview || world.progress) openNextStep(world);
      else requireSignIn(() => start.mutate());
    },
  };
}
