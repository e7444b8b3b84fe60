import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { listInputErrors } from '../../services/studio/draftErrors';
import { useConfig } from '../useConfig';
import { useIsOffline } from '../useIsOffline';
import type { WorldEditor } from './useWorldEditor';
import { useWorldRequests } from './useWorldRequests';
import { WORLD_WRITE_SCOPE } from './useWorldSaving';

const AUTOSAVE_DELAY_MS = 1000;

export type SaveState = 'saved' | 'saving' | 'unpublished' | 'incomplete' | 'offline' | 'failed';

/** Saves a draft World after a pause in typing, on reconnection and on leaving the editor. */
export function useAutosave({ draft, isDirty, isLive }: WorldEditor): {
  saveState: SaveState;
  saveError: unknown;
  retrySave: () => void;
} {
  const rules = useConfig().world;
  const isOffline = useIsOffline();
  const { saveEdit, recordFieldErrors } = useWorldRequests(draft);
  const { mutate, error } = useMutation({
    mutationFn: saveEdit,
    scope: WORLD_WRITE_SCOPE,
    meta: { isErrorHandled: true },
    onError: recordFieldErrors,
  });

  function getSaveState(): SaveState {
    if (!isDirty) return 'saved';
    if (isLive) return 'unpublished';
    if (listInputErrors(draft, rules).length > 0) return 'incomplete';
    if (isOffline) return 'offline';
    return error ? 'failed' : 'saving';
  }

  const saveState = getSaveState();
  const canSave = saveState === 'saving' || saveState === 'failed';
  useEffect(() => {
    if (!canSave) return;
    const timer = setTimeout(mutate, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canSave, draft, mutate]);

  const saveOnExit = useEffectEvent(() => {
    if (canSave) mutate();
  });
  useEffect(() => () => saveOnExit(), []);

  return { saveState, saveError: error, retrySave: () => mutate() };
}
