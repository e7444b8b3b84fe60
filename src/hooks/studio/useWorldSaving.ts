import { useRuntime } from '../../contexts/RuntimeContext';
import {
  createWorld,
  saveCheckpoints,
  updateWorld,
  type EditorWorld,
} from '../../services/api/generated';
import { getEditorWorldQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { toCheckpointInput } from '../../services/studio/worldDrafts';
import { studioStore } from '../../stores/studioStore';
import { useStoreApi } from '../useAppStore';
import { useInvalidate } from '../useInvalidate';

/** Mutations of one scope run in turn, so an autosave cannot overtake a publish or a delete. */
export const WORLD_WRITE_SCOPE = { id: 'studio' };

interface WorldSaving {
  /** Sends the phone's edit, if the server does not have it yet. It is idempotent. */
  saveWorld: (worldId: string) => Promise<void>;
  cacheResponse: (response: { data: EditorWorld }) => void;
}

export function useWorldSaving(): WorldSaving {
  const { client, queryClient } = useRuntime();
  const store = useStoreApi(studioStore);
  const invalidate = useInvalidate();

  function cacheResponse({ data: world }: { data: EditorWorld }): void {
    queryClient.setQueryData(getEditorWorldQueryKey({ client, path: { id: world.id } }), world);
    invalidate('listMyWorlds', 'listWorlds', 'getWorld');
  }

  async function saveWorld(id: string): Promise<void> {
    const { editsByWorldId, updateEdit, markSaved } = store.getState();
    const edit = editsByWorldId[id];
    if (!edit?.isDirty) return;
    const { title, description, epilogue, locale, coverPhotoId, checkpoints } = edit.draft;
    const fields = { title, description, epilogue, locale, coverPhotoId };
    const request = { client, path: { id } };
    if (edit.isNew) {
      cacheResponse(await createWorld({ client, body: { id, ...fields } }));
      updateEdit(edit.draft, { isNew: false });
    }
    await saveCheckpoints({
      ...request,
      body: { checkpoints: checkpoints.map(toCheckpointInput) },
    });
    cacheResponse(await updateWorld({ ...request, body: fields }));
    markSaved(edit.draft);
  }

  return { saveWorld, cacheResponse };
}
