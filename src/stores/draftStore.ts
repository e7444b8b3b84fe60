import type { PinDraft } from '../services/drafts/pinDraft';
import type { StoreDefinition } from './StoreRegistry';

export interface DraftState {
  /** Oldest first. */
  drafts: PinDraft[];
  /** Adds the draft, or replaces the one with the same id. */
  saveDraft: (draft: PinDraft) => void;
  updateDraft: (draftId: string, changes: Partial<PinDraft>) => void;
  deleteDraft: (draftId: string) => void;
}

export const draftStore: StoreDefinition<DraftState> = {
  name: 'drafts',
  scope: 'account',
  create: (set) => ({
    drafts: [],
    saveDraft: (draft) =>
      set(({ drafts }) => ({ drafts: [...drafts.filter(({ id }) => id !== draft.id), draft] })),
    updateDraft: (draftId, changes) =>
      set(({ drafts }) => ({
        drafts: drafts.map((draft) => (draft.id === draftId ? { ...draft, ...changes } : draft)),
      })),
    deleteDraft: (draftId) =>
      set(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) })),
  }),
};
