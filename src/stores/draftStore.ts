import type { PinDraft } from '../services/drafts/pinDraft';
import type { PinFollowUp } from '../services/drafts/pinFollowUp';
import type { StoreDefinition } from './StoreRegistry';

export interface DraftState {
  /** Oldest first. */
  drafts: PinDraft[];
  /** Oldest first, at most one for each pin. */
  followUps: PinFollowUp[];
  /** Adds the draft, or replaces the one with the same id. */
  saveDraft: (draft: PinDraft) => void;
  updateDraft: (draftId: string, changes: Partial<PinDraft>) => void;
  deleteDraft: (draftId: string) => void;
  addFollowUp: (followUp: PinFollowUp) => void;
  deleteFollowUp: (pinId: string) => void;
}

export const draftStore: StoreDefinition<DraftState> = {
  name: 'drafts',
  scope: 'account',
  create: (set) => ({
    drafts: [],
    followUps: [],
    saveDraft: (draft) =>
      set(({ drafts }) => ({ drafts: [...drafts.filter(({ id }) => id !== draft.id), draft] })),
    updateDraft: (draftId, changes) =>
      set(({ drafts }) => ({
        drafts: drafts.map((draft) => (draft.id === draftId ? { ...draft, ...changes } : draft)),
      })),
    deleteDraft: (draftId) =>
      set(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) })),
    addFollowUp: (followUp) => set(({ followUps }) => ({ followUps: [...followUps, followUp] })),
    deleteFollowUp: (pinId) =>
      set(({ followUps }) => ({ followUps: followUps.filter((other) => other.pinId !== pinId) })),
  }),
};
