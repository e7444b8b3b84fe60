import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, GuestState } from '../../components/common/EmptyState';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { BadgeGrid } from '../../components/wallet/BadgeGrid';
import { HeldReward } from '../../components/wallet/HeldReward';
import { PastRewards } from '../../components/wallet/PastRewards';
import { WalletSkeleton } from '../../components/wallet/WalletSkeleton';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { useWalletItems } from '../../hooks/wallet/useWallet';
import type { WalletItem, WalletItemKind } from '../../services/api/generated';
import { getDefaultKind, groupWalletItems } from '../../services/wallet/walletItems';

function WalletItems({ items, kind }: { items: WalletItem[]; kind: WalletItemKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { held, past, badges } = groupWalletItems(items, useNow());
  const action = {
    label: t('wallet.findWorld'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Worlds' }),
  };

  if (kind === 'badge') {
    if (badges.length > 0) return <BadgeGrid badges={badges} />;
    return (
      <EmptyState
        icon="medal"
        hue="purple"
        title={t('wallet.noBadgesTitle')}
        message={t('wallet.noBadgesMessage')}
        action={action}
      />
    );
  }
  return (
    <>
      {held.map((item) => (
        <HeldReward key={item.id} item={item} />
      ))}
      {held.length === 0 && (
        <EmptyState
          icon="gift"
          hue="amber"
          title={t('wallet.noRewardsTitle')}
          message={t('wallet.noRewardsMessage')}
          action={action}
          isCompact={past.length > 0}
        />
      )}
      {past.length > 0 && <PastRewards items={past} />}
    </>
  );
}

function OwnWallet(): ReactElement {
  const { t } = useTranslation();
  const query = useWalletItems();
  const { refetch } = query;
  const [selectedKind, setSelectedKind] = useState<WalletItemKind | null>(null);
  const kind = selectedKind ?? getDefaultKind(query.data ?? []);
  // The tab stays mounted, and a shop can redeem a code at any time.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <Screen header="tab" title={t('tabs.Wallet')} onRefresh={refetch}>
      <SegmentedControl
        options={[
          { value: 'reward', label: t('wallet.rewards') },
          { value: 'badge', label: t('wallet.badges') },
        ]}
        value={kind}
        onChange={setSelectedKind}
      />
      {query.data && <OfflineNotice message={t('wallet.offlineMessage')} />}
      <QueryView query={query} skeleton={<WalletSkeleton />}>
        {(items) => <WalletItems items={items} kind={kind} />}
      </QueryView>
    </Screen>
  );
}

export function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  if (useIsSignedIn()) return <OwnWallet />;
  return (
    <Screen header="tab" title={t('tabs.Wallet')}>
      <GuestState
        icon="wallet"
        hue="amber"
        title={t('wallet.guestTitle')}
        message={t('wallet.guestMessage')}
      />
    </Screen>
  );
}
