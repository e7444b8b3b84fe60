import { useState } from 'react';

/** The props of a `RefreshControl`. Its spinner shows for a pull, not for a background refetch. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      if (!refresh) return;
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}
