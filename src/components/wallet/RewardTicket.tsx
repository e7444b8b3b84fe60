import { useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';
import { RADII, SPACING } from '../../constants/theme';
import { TICKET_GRADIENTS } from '../../constants/worldArtwork';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { RewardOffer } from '../../services/wallet/walletItems';
import { selectVariant } from '../../utils/variants';
import { Icon } from '../common/Icon';
import { Card, Column } from '../common/Layout';
import { Text } from '../common/Text';

const NOTCH_SIZE = 22;
/** A longer offer gets a smaller font, so that the code stays on the first screen. */
const MAX_LARGE_OFFER_LENGTH = 40;

/** A shop's offer as a ticket. `children` go on the stub, under the perforation. */
export function RewardTicket({
  reward,
  children,
}: {
  reward: RewardOffer;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const gradientId = useId();
  const gradient = selectVariant(TICKET_GRADIENTS, reward.shopName ?? '');
  const isOfferShort = (reward.offer ?? '').length <= MAX_LARGE_OFFER_LENGTH;
  const notchStyle = [styles.notch, { backgroundColor: colors.background }];
  return (
    <Card isFlush style={styles.ticket}>
      <View style={{ backgroundColor: gradient.end }}>
        <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor={gradient.start} />
              <Stop offset={1} stopColor={gradient.end} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          <Line
            x1={0}
            y1="100%"
            x2="100%"
            y2="100%"
            stroke={colors.surface}
            strokeWidth={4}
            strokeDasharray="6 5"
          />
        </Svg>
        <View style={styles.watermark}>
          <Icon name="gift" size={124} color="onColor" />
        </View>
        <Column gap="sm" style={styles.offer}>
          <Text variant="captionStrong" color="onColor">
            {reward.shopName}
          </Text>
          <Text
            role="heading"
            variant={isOfferShort ? 'title' : 'headline'}
            color="onColor"
            style={isOfferShort && styles.largeOffer}
          >
            {reward.offer}
          </Text>
          <Column>
            <Text variant="caption" color="onColor">
              {t('wallet.offeredBy', { name: reward.offeredByName ?? t('common.formerExplorer') })}
            </Text>
            <Text variant="caption" color="onColor">
              {/* Noon UTC falls on the same calendar day in the city's time zone. */}
              {t('wallet.validUntil', { date: formatDate(`${reward.validUntil}T12:00:00Z`) })}
            </Text>
          </Column>
        </Column>
      </View>
      <View>
        <View style={[notchStyle, { left: -NOTCH_SIZE / 2 }]} />
        <View style={[notchStyle, { right: -NOTCH_SIZE / 2 }]} />
        <Column gap="sm" style={styles.stub}>
          {children}
        </Column>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { borderRadius: RADII.panel },
  offer: { padding: SPACING.lg, paddingBottom: 20 },
  largeOffer: { fontSize: 24, lineHeight: 31 },
  watermark: {
    position: 'absolute',
    right: -SPACING.sm,
    bottom: SPACING.sm,
    opacity: 0.13,
    transform: [{ rotate: '-12deg' }],
  },
  notch: {
    position: 'absolute',
    top: -NOTCH_SIZE / 2,
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: RADII.round,
  },
  stub: { padding: SPACING.lg },
});
