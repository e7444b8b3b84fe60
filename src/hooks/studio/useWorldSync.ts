import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { listMyWorlds } from '../../services/api/generated';
import { listInputErrors } from '../../services/studio/draftErrors';
import { studioStore } from '../../stores/studioStore';
import { useStoreApi } from '../useAppStore';
import { useConfig } from '../useConfig';
import { useIsSignedIn } from '../useCurrentUser';
import { useIsForeground } from '../useIsForeground';
import { useIsOffline } from '../useIsOffline';
import { useWorldSaving, WORLD_WRITE_SCOPE } from './useWorldSaving';

/**
 * Saves the draft Worlds that were left unsaved, at start, on reconnection and on return to the
 * foreground. A World whose save fails stays on the phone, and its editor shows the reason.
 */
export function useWorldSync(): void {
  const { client } = useRuntime();
  const rules = useConfig().world;
  const store = useStoreApi(studioStore);
  const { saveWorld } = useWorldSaving();
  const isSignedIn = useIsSignedIn();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  async function saveDrafts(): Promise<void> {
    const worldIds = Object.values(store.getState().editsByWorldId)
      .filter(({ isDirty, draft }) => isDirty && listInputErrors(draft, rules).length === 0)
      .map(({ draft }) => draft.id);
    if (worldIds.length === 0) return;
    // The status comes from the server, because another phone may have published the World.
    const { items } = (await listMyWorlds({ client })).data;
    const liveIds = items.filter(({ status }) => status !== 'draft').map(({ id }) => id);
    await Promise.allSettled(worldIds.filter((id) => !liveIds.includes(id)).map(saveWorld));
  }

  const { mutate } = useMutation({
    mutationFn: saveDrafts,
    scope: WORLD_WRITE_SCOPE,
    meta: { isErrorHandled: true },
  });
  useEffect(() => {
    if (isSignedIn && isForeground && !isOffline) mutate();
  }, [isSignedIn, isForeground, isOffline, mutate]);
}
