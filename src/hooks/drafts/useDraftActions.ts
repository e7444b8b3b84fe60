import { useRuntime } from '../../contexts/RuntimeContext';
import type { PinDraft } from '../../services/drafts/pinDraft';
import { draftActivityStore } from '../../stores/draftActivityStore';
import { draftStore } from '../../stores/draftStore';
import { useStoreApi } from '../useAppStore';

interface DraftActions {
  /** Makes a refused or stale draft pending again, and sends it if that is possible now. */
  resendDraft: (draft: PinDraft) => void;
  discardDraft: (draft: PinDraft) => void;
}

export function useDraftActions(): DraftActions {
  const { clock } = useRuntime();
  const drafts = useStoreApi(draftStore);
  const activity = useStoreApi(draftActivityStore);
  return {
    resendDraft({ id }) {
      drafts.getState().updateDraft(id, { refusal: null, savedAt: clock.now() });
      void activity.getState().queue?.sendPendingDrafts();
    },
    discardDraft: (draft) => activity.getState().queue?.discardDraft(draft),
  };
}
