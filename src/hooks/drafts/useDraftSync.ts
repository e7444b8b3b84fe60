import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { DraftQueue, type DraftOutcome } from '../../services/drafts/DraftQueue';
import { getDraftStatus, type PinDraft } from '../../services/drafts/pinDraft';
import { sendFollowUp } from '../../services/drafts/pinFollowUp';
import { publishDraft } from '../../services/drafts/publishDraft';
import { uploadPhoto } from '../../services/photos/uploadPhoto';
import { connectivityStore } from '../../stores/connectivityStore';
import { draftActivityStore } from '../../stores/draftActivityStore';
import { draftStore } from '../../stores/draftStore';
import { showToast } from '../../utils/toast';
import { useFreshPosition, useLocationAccess } from '../location/usePosition';
import { usePinCache } from '../pins/usePinCache';
import { useAppStore, useStoreApi } from '../useAppStore';
import { useConfig } from '../useConfig';
import { useIsSignedIn } from '../useCurrentUser';
import { useIsForeground } from '../useIsForeground';
import { useIsOffline } from '../useIsOffline';
import { useStaleDraftPrompt } from './useStaleDraftPrompt';

/** After this long the pin is posted without its photo, which a follow-up attaches. */
const DRAFT_UPLOAD_TIMEOUT_MS = 5000;

function useCanSend(): boolean {
  const isConnected = useAppStore(connectivityStore, (state) => state.isConnected);
  const isForeground = useIsForeground();
  return useLocationAccess() === 'granted' && isConnected && isForeground;
}

/** Keeps a `DraftQueue` of the signed-in account in `draftActivityStore`. */
function useDraftQueue(canSend: boolean): void {
  const { t } = useTranslation();
  const { services, client, clock } = useRuntime();
  const config = useConfig();
  const isSignedIn = useIsSignedIn();
  const drafts = useStoreApi(draftStore);
  const activity = useStoreApi(draftActivityStore);
  const getFreshPosition = useFreshPosition();
  const { invalidatePins } = usePinCache();

  const getCanSend = useEffectEvent(() => canSend);
  const getStatus = useEffectEvent((draft: PinDraft) => getDraftStatus(draft, config, clock.now()));
  const refetchPins = useEffectEvent(invalidatePins);
  const announceOutcome = useEffectEvent(({ title }: PinDraft, outcome: DraftOutcome) => {
    if (outcome.status === 'refused') showToast('error', t('drafts.refused', { title }));
    if (outcome.status !== 'posted') return;
    showToast(
      'success',
      t(outcome.isPhotoDeferred ? 'drafts.postedWithoutPhoto' : 'drafts.posted', { title }),
    );
  });

  useEffect(() => {
    if (!isSignedIn) return;
    const { photos } = services;
    const queue = new DraftQueue({
      drafts,
      activity,
      canSend: getCanSend,
      getStatus,
      uploadPhoto: async (photo, onProgress) => {
        const upload = { client, photos, photo, onProgress, timeoutMs: DRAFT_UPLOAD_TIMEOUT_MS };
        return (await uploadPhoto(upload)).id;
      },
      publishDraft: async (draft, signal) =>
        publishDraft(draft, { client, signal, devicePosition: await getFreshPosition() }),
      sendFollowUp: (followUp, signal) =>
        sendFollowUp(followUp, { client, photos, signal }).then(refetchPins),
      deletePhoto: (photo) => void photos.deletePhoto(photo),
      onPosted: refetchPins,
      onBackgroundOutcome: announceOutcome,
    });
    activity.setState({ queue });
    return () => {
      queue.stop();
      activity.setState({ queue: null });
    };
  }, [isSignedIn, drafts, activity, services, client, getFreshPosition]);
}

/** Posts the stored drafts at launch, on reconnecting and on returning to the foreground. */
export function useDraftSync(): void {
  const canSend = useCanSend();
  const isOffline = useIsOffline();
  const queue = useAppStore(draftActivityStore, (state) => state.queue);
  const hasLockedDraft = useAppStore(draftActivityStore, (state) => state.lockedDraftId !== null);
  const promptForStaleDrafts = useEffectEvent(useStaleDraftPrompt());
  useDraftQueue(canSend);

  useEffect(() => {
    if (canSend && !hasLockedDraft) void queue?.sendPendingDrafts();
  }, [queue, canSend, hasLockedDraft]);

  useEffect(() => {
    if (queue && canSend && !isOffline) void promptForStaleDrafts();
  }, [queue, canSend, isOffline]);
}
