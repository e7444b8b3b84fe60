import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getFailureCode } from '../../services/api/errors';
import { getWalletItem, redeemWalletItem, type WalletItem } from '../../services/api/generated';
import { listWalletItemsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import type { Client } from '../../services/api/generated/client';
import { PERSISTED_QUERY } from '../../services/api/queryClient';
import { fetchWalletItems } from '../../services/wallet/walletItems';
import { showToast } from '../../utils/toast';
import { useIsSignedIn } from '../useCurrentUser';

function buildWalletOptions(client: Client): ReturnType<typeof queryOptions<WalletItem[]>> {
  return queryOptions<WalletItem[]>({
    queryKey: [...listWalletItemsQueryKey({ client }), 'all'],
    queryFn: () => fetchWalletItems(client),
    ...PERSISTED_QUERY,
  });
}

export function useWalletItems(): UseQueryResult<WalletItem[]> {
  const { client } = useRuntime();
  return useQuery({ ...buildWalletOptions(client), enabled: useIsSignedIn() });
}

/** Returns a function that stores the Wallet for offline use, also before its tab was ever opened. */
export function useRefreshWallet(): () => void {
  const { client, queryClient } = useRuntime();
  return () => void queryClient.prefetchQuery({ ...buildWalletOptions(client), staleTime: 0 });
}

async function redeemReward(client: Client, id: string): Promise<WalletItem> {
  try {
    return (await redeemWalletItem({ client, path: { id } })).data;
  } catch (error) {
    // The shop redeemed it first, or this is the retry of a call whose response was lost.
    if (getFailureCode(error) !== 'already_redeemed') throw error;
    return (await getWalletItem({ client, path: { id } })).data;
  }
}

export function useRedeemReward(): UseMutationResult<WalletItem, Error, string> {
  const { t } = useTranslation();
  const { client, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (id: string) => redeemReward(client, id),
    onSuccess(redeemedItem) {
      queryClient.setQueryData<WalletItem[]>(buildWalletOptions(client).queryKey, (items) =>
        items?.map((item) => (item.id === redeemedItem.id ? redeemedItem : item)),
      );
      showToast('success', t('wallet.redeemedToast'));
    },
  });
}
