import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDistanceM } from '../../hooks/location/usePosition';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { calculateFreshness, isScheduled } from '../../models/pin';
import type { Pin } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PinMarker } from './PinMarker';

interface PinRowProps {
  pin: Pin;
  /** Replaces the category's name in the second line. */
  detail?: string;
  /** The time whose age the row shows. It defaults to the pin's creation. */
  timestamp?: string;
  onPress: () => void;
}

/** The age is on the second line, so that the title has the row's whole width. */
export function PinRow({
  pin,
  detail,
  timestamp = pin.createdAt,
  onPress,
}: PinRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDateTime, formatShortAge } = useFormatter();
  const now = useNow();
  const distanceM = useDistanceM(pin);
  const freshness = calculateFreshness(pin, now);
  const subtitle = joinDetails(
    detail ?? t(`categories.${pin.category}`),
    pin.isProbablyCleared && t('map.probablyCleared'),
    isScheduled(pin, now) && pin.eventAt && formatDateTime(pin.eventAt, now),
    distanceM !== null && formatDistance(distanceM),
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <PinMarker
        category={pin.category}
        freshness={freshness}
        isGreyed={freshness === 0 || pin.isProbablyCleared}
      />
      <Column isFlexible>
        <Text variant="rowTitle" numberOfLines={2}>
          {pin.title}
        </Text>
        <Row align="flex-end" justify="space-between">
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.age}>
            {formatShortAge(timestamp, now)}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  age: { flexShrink: 0 },
});
