import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { CheckpointDraft, WorldDraft } from '../../models/worldDraft';
import type { EditorWorld } from '../../services/api/generated';
import { getEditorWorldOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '../../services/api/queryClient';
import { listUnresolvedErrors, type DraftError } from '../../services/studio/draftErrors';
import { toWorldDraft } from '../../services/studio/worldDrafts';
import { studioStore } from '../../stores/studioStore';
import { useAppStore, useStoreApi } from '../useAppStore';

export interface WorldEditor {
  draft: WorldDraft;
  /** The server's copy, with status, stock and player counts. Absent before the first save. */
  savedWorld: EditorWorld | undefined;
  isDirty: boolean;
  /** True unless the World is known to be a draft. Players may see a save, so none is automatic. */
  isLive: boolean;
  errors: DraftError[];
  updateWorld: (changes: Partial<WorldDraft>) => void;
  updateCheckpoint: (checkpointId: string, changes: Partial<CheckpointDraft>) => void;
}

/** The phone's edit of a World, or else the server's copy. `editor` is absent until there is one. */
export function useWorldEditor(worldId: string): {
  editor: WorldEditor | undefined;
  query: UseQueryResult<EditorWorld, unknown>;
} {
  const { client } = useRuntime();
  const store = useStoreApi(studioStore);
  const edit = useAppStore(studioStore, (state) => state.editsByWorldId[worldId]);
  const knownAnswers = useAppStore(studioStore, (state) => state.answersByWorldId[worldId]);
  const query = useQuery({
    ...getEditorWorldOptions({ client, path: { id: worldId } }),
    ...PERSISTED_QUERY,
    enabled: !edit?.isNew,
  });
  const savedWorld = query.data;
  const editedDraft = edit?.draft;
  const draft = useMemo(
    () => editedDraft ?? (savedWorld && toWorldDraft(savedWorld, knownAnswers)),
    [editedDraft, savedWorld, knownAnswers],
  );
  if (!draft) return { editor: undefined, query };

  // Read at the time of the change, which for a photo upload is long after this render.
  const getDraft = (): WorldDraft => store.getState().editsByWorldId[worldId]?.draft ?? draft;
  const updateWorld: WorldEditor['updateWorld'] = (changes) =>
    store.getState().updateEdit(draft, { draft: { ...getDraft(), ...changes }, isDirty: true });
  const editor: WorldEditor = {
    draft,
    savedWorld,
    isDirty: edit?.isDirty ?? false,
    isLive: !edit?.isNew && savedWorld?.status !== 'draft',
    errors: edit?.review ? listUnresolvedErrors(edit.review, draft) : [],
    updateWorld,
    updateCheckpoint: (checkpointId, changes) =>
      updateWorld({
        checkpoints: getDraft().checkpoints.map((checkpoint) =>
          checkpoint.id === checkpointId ? { ...checkpoint, ...changes } : checkpoint,
        ),
      }),
  };
  return { editor, query };
}
