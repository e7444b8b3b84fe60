import { useRuntime } from '../../contexts/RuntimeContext';
import type { WorldDraft } from '../../models/worldDraft';
import { getFailureCode, getProblem } from '../../services/api/errors';
import {
  createWorld,
  deleteWorld,
  publishWorld,
  saveCheckpoints,
  unpublishWorld,
  updateWorld,
  type EditorWorld,
} from '../../services/api/generated';
import { getEditorWorldQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { toDraftErrors } from '../../services/studio/draftErrors';
import { toCheckpointInput } from '../../services/studio/worldDrafts';
import { studioStore } from '../../stores/studioStore';
import { useStoreApi } from '../useAppStore';
import { useInvalidate } from '../useInvalidate';

interface WorldRequests {
  /** Sends the phone's edit, if the server does not have it yet. */
  saveEdit: () => Promise<void>;
  publishEdit: () => Promise<void>;
  unpublishSavedWorld: () => Promise<void>;
  deleteSavedWorld: () => Promise<void>;
  /** Marks the fields that `error` names. Returns false when it names none. */
  recordFieldErrors: (error: unknown) => boolean;
}

/** The writes of the World editor. Each is idempotent, so a retry is safe. */
export function useWorldRequests(draft: WorldDraft): WorldRequests {
  const { client, queryClient } = useRuntime();
  const store = useStoreApi(studioStore);
  const invalidate = useInvalidate();
  const request = { client, path: { id: draft.id } };

  function storeResponse({ data }: { data: EditorWorld }): void {
    queryClient.setQueryData(getEditorWorldQueryKey(request), data);
    invalidate('listMyWorlds', 'listWorlds', 'getWorld');
  }

  async function saveEdit(): Promise<void> {
    const { editsByWorldId, updateEdit, markSaved } = store.getState();
    const edit = editsByWorldId[draft.id];
    if (!edit?.isDirty) return;
    const { id, title, description, epilogue, locale, coverPhotoId, checkpoints } = edit.draft;
    const fields = { title, description, epilogue, locale, coverPhotoId };
    if (edit.isNew) {
      storeResponse(await createWorld({ client, body: { id, ...fields } }));
      updateEdit(edit.draft, { isNew: false });
    }
    await saveCheckpoints({
      ...request,
      body: { checkpoints: checkpoints.map(toCheckpointInput) },
    });
    storeResponse(await updateWorld({ ...request, body: fields }));
    markSaved(edit.draft);
  }

  return {
    saveEdit,
    async publishEdit() {
      await saveEdit();
      storeResponse(await publishWorld(request));
    },
    unpublishSavedWorld: async () => storeResponse(await unpublishWorld(request)),
    async deleteSavedWorld() {
      try {
        if (!store.getState().editsByWorldId[draft.id]?.isNew) await deleteWorld(request);
      } catch (error) {
        if (getFailureCode(error) !== 'not_found') throw error;
      }
      store.getState().removeWorld(draft.id);
      invalidate('listMyWorlds', 'listWorlds');
    },
    recordFieldErrors(error) {
      const problem = getProblem(error);
      const errors = problem ? toDraftErrors(problem, draft) : [];
      if (errors.length > 0) store.getState().updateEdit(draft, { review: { draft, errors } });
      return errors.length > 0;
    },
  };
}
