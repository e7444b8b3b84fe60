import type { DraftQueue } from '../services/drafts/DraftQueue';
import type { StoreDefinition } from './StoreRegistry';

export interface DraftActivity {
  /** The signed-in account's queue. Null for a guest. */
  queue: DraftQueue | null;
  sendingDraftIds: string[];
  /** By draft id, from 0 to 1, for the photos that are being uploaded. */
  uploadProgress: Record<string, number | null>;
  /** The draft that is open in the form or in the discard dialog. The queue skips it. */
  lockedDraftId: string | null;
  /** The draft that the user queued last. The map centres on it. */
  queuedDraftId: string | null;
  setIsSending: (draftId: string, isSending: boolean) => void;
  setUploadProgress: (draftId: string, progress: number | null) => void;
}

export const draftActivityStore: StoreDefinition<DraftActivity> = {
  name: 'draftActivity',
  scope: 'memory',
  create: (set) => ({
    queue: null,
    sendingDraftIds: [],
    uploadProgress: {},
    lockedDraftId: null,
    queuedDraftId: null,
    setIsSending: (draftId, isSending) =>
      set(({ sendingDraftIds }) => ({
        sendingDraftIds: isSending
          ? [...sendingDraftIds, draftId]
          : sendingDraftIds.filter((id) => id !== draftId),
      })),
    setUploadProgress: (draftId, progress) =>
      set(({ uploadProgress }) => ({ uploadProgress: { ...uploadProgress, [draftId]: progress } })),
  }),
};
