import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getFailureCode } from '../../services/api/errors';
import { deletePin, endPin } from '../../services/api/generated';
import { mapStore } from '../../stores/mapStore';
import { showToast } from '../../utils/toast';
import { useConfig } from '../useConfig';
import { useDialog } from '../useDialog';
import { usePinCache } from './usePinCache';

interface PinRemoval {
  askAndEnd: () => Promise<void>;
  askAndDelete: () => Promise<void>;
}

/** The two ways in which an author takes a pin off the map. */
export function usePinRemoval(pinId: string, onDeleted: () => void): PinRemoval {
  const { t } = useTranslation();
  const { client, stores } = useRuntime();
  const { xp } = useConfig();
  const { askConfirmation } = useDialog();
  const { invalidatePins } = usePinCache();
  const request = { client, path: { id: pinId } };

  function finishRemoval(message: string): void {
    const store = stores.get(mapStore);
    if (store.getState().postedPin?.id === pinId) store.setState({ postedPin: null });
    invalidatePins();
    showToast('success', message);
  }

  const ending = useMutation({
    mutationFn: () => endPin(request),
    onSuccess: () => finishRemoval(t('pins.end.done')),
  });
  const deletion = useMutation({
    async mutationFn() {
      try {
        await deletePin(request);
      } catch (error) {
        // This is also the answer to a retry whose first attempt was committed.
        if (getFailureCode(error) !== 'not_found') throw error;
      }
    },
    onSuccess: () => finishRemoval(t('pins.delete.done')),
  });

  return {
    async askAndEnd() {
      const isConfirmed = await askConfirmation({
        title: t('pins.end.question'),
        message: t('pins.end.message'),
        confirmLabel: t('pins.end.confirm'),
      });
      if (isConfirmed) ending.mutate();
    },
    async askAndDelete() {
      const isConfirmed = await askConfirmation({
        title: t('pins.delete.question'),
        message: t('pins.delete.message', { xp: xp.pin }),
        confirmLabel: t('pins.delete.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) deletion.mutate(undefined, { onSuccess: onDeleted });
    },
  };
}
