import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getDraftStatus } from '../../services/drafts/pinDraft';
import { dialogStore } from '../../stores/dialogStore';
import { draftActivityStore } from '../../stores/draftActivityStore';
import { draftStore } from '../../stores/draftStore';
import { useStoreApi } from '../useAppStore';
import { useConfig } from '../useConfig';
import { useDialog } from '../useDialog';
import { useFormatter } from '../useFormatter';
import { useDraftActions } from './useDraftActions';

/** Returns a function that asks "Still true?" about each stale draft, once per app launch. */
export function useStaleDraftPrompt(): () => Promise<void> {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const config = useConfig();
  const { formatAge } = useFormatter();
  const { chooseOption } = useDialog();
  const { resendDraft, discardDraft } = useDraftActions();
  const drafts = useStoreApi(draftStore);
  const activity = useStoreApi(draftActivityStore);
  const dialog = useStoreApi(dialogStore);
  const askedDraftIds = useRef(new Set<string>());

  return async () => {
    for (const draft of drafts.getState().drafts) {
      const { lockedDraftId, sendingDraftIds } = activity.getState();
      if (dialog.getState().requests.length > 0 || lockedDraftId !== null) return;
      if (getDraftStatus(draft, config, clock.now()) !== 'stale') continue;
      if (askedDraftIds.current.has(draft.id) || sendingDraftIds.includes(draft.id)) continue;
      askedDraftIds.current.add(draft.id);
      const answer = await chooseOption({
        title: t('drafts.statuses.stale'),
        message: t('drafts.staleMessage', {
          title: draft.title,
          age: formatAge(draft.savedAt, clock.now()),
        }),
        options: [
          { value: 'post', label: t('drafts.postStale') },
          { value: 'discard', label: t('drafts.discardStale'), isDestructive: true },
        ],
        cancelLabel: t('drafts.decideLater'),
      });
      if (answer === 'post') resendDraft(draft);
      if (answer === 'discard') discardDraft(draft);
    }
  };
}
