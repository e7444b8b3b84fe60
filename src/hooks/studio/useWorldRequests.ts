import { useRuntime } from '../../contexts/RuntimeContext';
import type { WorldDraft } from '../../models/worldDraft';
import { getFailureCode, getProblem } from '../../services/api/errors';
import { deleteWorld, publishWorld, unpublishWorld } from '../../services/api/generated';
import { toDraftErrors } from '../../services/studio/draftErrors';
import { studioStore } from '../../stores/studioStore';
import { useStoreApi } from '../useAppStore';
import { useInvalidate } from '../useInvalidate';
import { useWorldSaving } from './useWorldSaving';

interface WorldRequests {
  saveEdit: () => Promise<void>;
  publishEdit: () => Promise<void>;
  unpublishSavedWorld: () => Promise<void>;
  deleteSavedWorld: () => Promise<void>;
  /** Marks the fields that `error` names. Returns false when it names none. */
  recordFieldErrors: (error: unknown) => boolean;
}

/** The writes of the World editor. Each is idempotent, so a retry is safe. */
export function useWorldRequests(draft: WorldDraft): WorldRequests {
  const { client } = useRuntime();
  const store = useStoreApi(studioStore);
  const invalidate = useInvalidate();
  const { saveWorld, cacheResponse } = useWorldSaving();
  const request = { client, path: { id: draft.id } };

  return {
    saveEdit: () => saveWorld(draft.id),
    async publishEdit() {
      await saveWorld(draft.id);
      cacheResponse(await publishWorld(request));
    },
    unpublishSavedWorld: async () => cacheResponse(await unpublishWorld(request)),
    async deleteSavedWorld() {
      try {
        if (!store.getState().editsByWorldId[draft.id]?.isNew) await deleteWorld(request);
      } catch (error) {
        if (getFailureCode(error) !== 'not_found') throw error;
      }
      store.getState().removeWorld(draft.id);
      invalidate('listMyWorlds', 'listWorlds', 'getWorld');
    },
    recordFieldErrors(error) {
      const problem = getProblem(error);
      const errors = problem ? toDraftErrors(problem, draft) : [];
      if (errors.length > 0) store.getState().updateEdit(draft, { review: { draft, errors } });
      return errors.length > 0;
    },
  };
}
