import type { DraftQueue } from '../services/drafts/DraftQueue';
import type { StoreDefinition } from './StoreRegistry';

export interface DraftActivity {
  /** The signed-in account's queue. Null for a guest. */
  queue: DraftQueue | null;
  sendingDraftIds: string[];
  /** The draft that is open in the form. The queue skips it. */
  editedDraftId: string | null;
  /** The draft that the user queued last. The map centres on it. */
  queuedDraftId: string | null;
  setIsSending: (draftId: string, isSending: boolean) => void;
}

export const draftActivityStore: StoreDefinition<DraftActivity> = {
  name: 'draftActivity',
  scope: 'memory',
  create: (set) => ({
    queue: null,
    sendingDraftIds: [],
    editedDraftId: null,
    queuedDraftId: null,
    setIsSending: (draftId, isSending) =>
      set(({ sendingDraftIds }) => ({
        sendingDraftIds: isSending
          ? [...sendingDraftIds, draftId]
          : sendingDraftIds.filter((id) => id !== draftId),
      })),
  }),
};
