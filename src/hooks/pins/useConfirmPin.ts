import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getFailureCode } from '../../services/api/errors';
import { confirmPin, getPin, type FloodDepth, type Pin } from '../../services/api/generated';
import { showToast } from '../../utils/toast';
import { useFreshPosition } from '../location/usePosition';
import { useConfig } from '../useConfig';
import { usePinCache } from './usePinCache';

export interface Confirmation {
  pinId: string;
  /** For a flooding pin only. */
  floodDepth?: FloodDepth;
}

/** "I see it too". The caller has passed the sign-in and location gates; the outcome is toasted. */
export function useConfirmPin(): UseMutationResult<Pin, Error, Confirmation> {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { xp } = useConfig();
  const getFreshPosition = useFreshPosition();
  const { storePin, invalidatePins } = usePinCache();

  return useMutation({
    async mutationFn({ pinId, floodDepth }) {
      const path = { id: pinId };
      const devicePosition = await getFreshPosition();
      try {
        return (await confirmPin({ client, path, body: { devicePosition, floodDepth } })).data;
      } catch (error) {
        // This is also the answer to a retry whose first attempt was committed.
        if (getFailureCode(error) !== 'already_confirmed') throw error;
        return (await getPin({ client, path })).data;
      }
    },
    onSuccess(pin) {
      storePin(pin);
      void notificationAsync(NotificationFeedbackType.Success);
      showToast('success', t('pins.confirmThanks', { xp: xp.confirmation }));
    },
    onError: invalidatePins,
  });
}
