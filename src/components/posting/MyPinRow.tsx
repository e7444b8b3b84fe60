import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapNavigation } from '../../hooks/map/useMapNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { calculateFreshness, isScheduled } from '../../models/pin';
import type { Pin } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { PinMarker } from '../pins/PinMarker';

export function MyPinRow({ pin }: { pin: Pin }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatDateTime } = useFormatter();
  const { openPinScreen } = useMapNavigation();
  const now = useNow();
  const freshness = calculateFreshness(pin, now);
  const status = pin.status === 'hidden' ? 'hidden' : freshness > 0 ? 'active' : 'expired';
  const subtitle =
    status === 'active' && pin.eventAt && isScheduled(pin, now)
      ? joinDetails(t('posting.statuses.scheduled'), formatDateTime(pin.eventAt, now))
      : joinDetails(t(`posting.statuses.${status}`), formatAge(pin.createdAt, now));
  return (
    <ListRow
      leading={
        <PinMarker category={pin.category} freshness={freshness} isGreyed={status !== 'active'} />
      }
      title={pin.title}
      subtitle={subtitle}
      trailing={
        pin.confirmCount > 0 && (
          <Row
            role="img"
            aria-label={t('posting.confirmCount', { count: pin.confirmCount })}
            gap="xs"
          >
            <Icon name="eye-check-outline" size={18} color="textSecondary" />
            <Text variant="captionStrong" color="textSecondary">
              {pin.confirmCount}
            </Text>
          </Row>
        )
      }
      onPress={() => openPinScreen(pin)}
    />
  );
}
