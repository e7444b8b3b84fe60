import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { eraseExploredCells } from '../../services/api/generated';
import { explorationStore } from '../../stores/explorationStore';
import { showToast } from '../../utils/toast';
import { useStoreApi } from '../useAppStore';
import { useDialog } from '../useDialog';
import { useInvalidate } from '../useInvalidate';

/** Returns a function that asks, then erases the explored cells on the server and on the phone. */
export function useEraseExploredCells(): () => Promise<void> {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const store = useStoreApi(explorationStore);
  const invalidate = useInvalidate();
  const { askConfirmation } = useDialog();
  const { mutate } = useMutation({
    mutationFn: () => eraseExploredCells({ client }),
    onSuccess() {
      store.setState({ pendingCells: [] });
      invalidate('getExploredCells', 'getExplorationSummary');
      showToast('success', t('exploration.erase.done'));
    },
  });
  return async () => {
    const isConfirmed = await askConfirmation({
      title: t('exploration.erase.title'),
      message: t('exploration.erase.message'),
      confirmLabel: t('exploration.erase.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  };
}
