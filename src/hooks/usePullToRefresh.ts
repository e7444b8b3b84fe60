import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { connectivityStore, selectIsOffline } from '../stores/connectivityStore';
import { showToast } from '../utils/toast';
import { useStoreApi } from './useAppStore';

/** The props of a `RefreshControl`. Its spinner shows for a pull, not for a background refetch. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const { t } = useTranslation();
  const connectivity = useStoreApi(connectivityStore);
  const [refreshing, setRefreshing] = useState(false);

  function finishRefresh(): void {
    setRefreshing(false);
    // A failed refetch keeps the old content, which would otherwise pass for new.
    if (selectIsOffline(connectivity.getState()))
      showToast('error', t('errors.network_unavailable'));
  }

  return {
    refreshing,
    onRefresh() {
      if (!refresh) return;
      setRefreshing(true);
      void refresh().finally(finishRefresh);
    },
  };
}
