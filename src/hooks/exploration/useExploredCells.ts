import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { eraseExploredCells } from '../../services/api/generated';
import { getExploredCellsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '../../services/api/queryClient';
import { explorationStore } from '../../stores/explorationStore';
import { showToast } from '../../utils/toast';
import { useAppStore, useStoreApi } from '../useAppStore';
import { useIsSignedIn } from '../useCurrentUser';
import { useDialog } from '../useDialog';
import { useInvalidate } from '../useInvalidate';

/** The cells that the server holds and those that still wait on the phone. */
export function useExploredCellIds(): string[] {
  const { client } = useRuntime();
  const pendingCells = useAppStore(explorationStore, (state) => state.pendingCells);
  const { data } = useQuery({
    ...getExploredCellsOptions({ client }),
    ...PERSISTED_QUERY,
    enabled: useIsSignedIn(),
    refetchOnMount: 'always',
  });
  return useMemo(
    () => [...(data?.cellIds ?? []), ...pendingCells.map(({ cellId }) => cellId)],
    [data, pendingCells],
  );
}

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
