import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDialog } from '../../hooks/useDialog';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRedeemReward } from '../../hooks/wallet/useWallet';
import type { WalletItem } from '../../services/api/generated';
import { formatRewardCode } from '../../services/wallet/walletItems';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { RewardTicket } from './RewardTicket';

export function HeldReward({ item }: { item: WalletItem }): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const isOffline = useIsOffline();
  const redemption = useRedeemReward();
  const code = item.code ?? '';

  async function confirmRedemption(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('wallet.redeemTitle'),
      message: t('wallet.redeemMessage', { offer: item.offer, shopName: item.shopName }),
      confirmLabel: t('wallet.redeemConfirm'),
      cancelLabel: t('wallet.redeemCancel'),
    });
    if (isConfirmed) redemption.mutate(item.id);
  }

  return (
    <RewardTicket reward={item}>
      <Column>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('wallet.showCode')}
        </Text>
        <Text
          // Spaces make a screen reader spell the code out.
          aria-label={t('wallet.codeLabel', { characters: Array.from(code).join(' ') })}
          variant="display"
          isCentered
          selectable
          maxFontSizeMultiplier={1.1}
          style={styles.code}
        >
          {formatRewardCode(code)}
        </Text>
      </Column>
      <Button
        variant="secondary"
        label={t(isOffline ? 'wallet.redeemOffline' : 'wallet.markRedeemed')}
        isDisabled={isOffline}
        isLoading={redemption.isPending}
        onPress={() => void confirmRedemption()}
      />
    </RewardTicket>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 34, lineHeight: 46, letterSpacing: 3 } });
