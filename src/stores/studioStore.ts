import type { WorldDraft } from '../models/worldDraft';
import type { DraftReview } from '../services/studio/draftErrors';
import type { StoreDefinition } from './StoreRegistry';

export interface WorldEdit {
  draft: WorldDraft;
  /** The server does not have this World yet. */
  isNew: boolean;
  /**
   * The server does not have `draft` yet. An edit outlives its save, because replacing it with the
   * server's trimmed copy would rewrite a field while the user types.
   */
  isDirty: boolean;
  review: DraftReview | null;
}

interface StudioState {
  editsByWorldId: Record<string, WorldEdit>;
  /** The texts of saved answers, which the server cannot return. */
  answersByWorldId: Record<string, string[]>;
  /** Merges `changes` into the edit of `draft`'s World, starting one if there is none. */
  updateEdit: (draft: WorldDraft, changes: Partial<WorldEdit>) => void;
  markSaved: (savedDraft: WorldDraft) => void;
  removeEdit: (worldId: string) => void;
  removeCleanEdits: () => void;
  removeWorld: (worldId: string) => void;
}

function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

export const studioStore: StoreDefinition<StudioState> = {
  name: 'studio',
  scope: 'account',
  create: (set, get) => ({
    editsByWorldId: {},
    answersByWorldId: {},
    updateEdit(draft, changes) {
      const { editsByWorldId } = get();
      const edit = editsByWorldId[draft.id] ?? {
        draft,
        isNew: false,
        isDirty: false,
        review: null,
      };
      set({ editsByWorldId: { ...editsByWorldId, [draft.id]: { ...edit, ...changes } } });
    },
    markSaved(savedDraft) {
      const { editsByWorldId, answersByWorldId, updateEdit } = get();
      const answers = savedDraft.checkpoints.flatMap((checkpoint) => checkpoint.answers);
      set({ answersByWorldId: { ...answersByWorldId, [savedDraft.id]: answers } });
      // What was typed during the request stays dirty.
      if (editsByWorldId[savedDraft.id]?.draft === savedDraft)
        updateEdit(savedDraft, { isDirty: false });
    },
    removeEdit: (worldId) => set({ editsByWorldId: omitKey(get().editsByWorldId, worldId) }),
    removeCleanEdits() {
      const dirtyEntries = Object.entries(get().editsByWorldId).filter(([, edit]) => edit.isDirty);
      set({ editsByWorldId: Object.fromEntries(dirtyEntries) });
    },
    removeWorld: (worldId) =>
      set(({ editsByWorldId, answersByWorldId }) => ({
        editsByWorldId: omitKey(editsByWorldId, worldId),
        answersByWorldId: omitKey(answersByWorldId, worldId),
      })),
  }),
};
