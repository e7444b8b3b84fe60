import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDistanceM } from '../../hooks/location/usePosition';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { calculateFreshness, isScheduled } from '../../models/pin';
import type { Pin } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { PinMarker } from './PinMarker';

interface PinRowProps {
  pin: Pin;
  /** Replaces the category's name in the second line. */
  detail?: string;
  /** The time whose age the row shows. It defaults to the pin's creation. */
  timestamp?: string;
  onPress: () => void;
}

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
    <ListRow
      leading={
        <PinMarker
          category={pin.category}
          freshness={freshness}
          isGreyed={freshness === 0 || pin.isProbablyCleared}
        />
      }
      title={pin.title}
      subtitle={subtitle}
      trailing={
        <Text variant="caption" color="textSecondary">
          {formatShortAge(timestamp, now)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
