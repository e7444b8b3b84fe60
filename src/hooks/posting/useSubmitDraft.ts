import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { toRefusal } from '../../services/api/errors';
import { MAX_DRAFT_COUNT, type PinDraft } from '../../services/drafts/pinDraft';
import type { LocalPhoto } from '../../services/photos/PhotoService';
import { buildDraft, convertDraftToForm, type PinContent } from '../../services/posting/pinForm';
import { draftActivityStore } from '../../stores/draftActivityStore';
import { draftStore } from '../../stores/draftStore';
import { showToast } from '../../utils/toast';
import { useMapNavigation } from '../map/useMapNavigation';
import { useStoreApi } from '../useAppStore';
import { useSignInGate } from '../useSignInGate';
import type { PinFormController } from './usePinForm';

/** Returns a function that stores the form as a draft, sends it and returns to the map. */
export function useSubmitDraft(
  { form, releaseDiscardGuard, showRefusal }: PinFormController,
  existingDraftId: string | undefined,
): (content: PinContent) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, clock } = useRuntime();
  const { showPostedPin } = useMapNavigation();
  const requireSignIn = useSignInGate();
  const drafts = useStoreApi(draftStore);
  const activity = useStoreApi(draftActivityStore);
  const [id] = useState(() => existingDraftId ?? randomUUID());

  async function replaceStoredPhoto(
    storedPhoto: LocalPhoto | null,
    photo: LocalPhoto | null,
  ): Promise<LocalPhoto | null> {
    if (photo?.uri === storedPhoto?.uri) return storedPhoto;
    const persistedPhoto = photo && (await services.photos.persistPhoto(photo));
    if (storedPhoto) void services.photos.deletePhoto(storedPhoto);
    return persistedPhoto;
  }

  function showQueuedDraft(): void {
    activity.setState({ queuedDraftId: id });
    showToast('info', t('drafts.queued'));
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }));
    // The attempt may have ended an expired session. The draft posts after the next sign-in.
    requireSignIn();
  }

  async function sendDraft(draft: PinDraft): Promise<void> {
    const outcome = await activity.getState().queue?.submitDraft(draft);
    if (!outcome) return requireSignIn();
    if (outcome.status === 'refused') {
      form.reset(convertDraftToForm(draft));
      return showRefusal(t('posting.notPosted'), outcome.refusal);
    }
    releaseDiscardGuard();
    if (outcome.status === 'pending') return showQueuedDraft();
    showToast(
      'success',
      outcome.isPhotoDeferred
        ? t('drafts.postedWithoutPhoto', { title: draft.title })
        : t('posting.posted'),
    );
    showPostedPin(outcome.pin);
  }

  return async (content) => {
    const storedDrafts = drafts.getState().drafts;
    const previousDraft = storedDrafts.find((draft) => draft.id === id);
    if (!previousDraft && storedDrafts.length >= MAX_DRAFT_COUNT)
      return showToast('error', t('drafts.limitReached', { count: MAX_DRAFT_COUNT }));
    try {
      const photo = await replaceStoredPhoto(previousDraft?.photo ?? null, content.photo);
      await sendDraft(
        buildDraft({ ...content, photo }, { id, savedAt: clock.now(), previousDraft }),
      );
    } catch (error) {
      showRefusal(t('posting.notSaved'), toRefusal(error));
    }
  };
}
