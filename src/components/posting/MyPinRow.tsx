import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HueName } from '../../constants/theme';
import { useMapNavigation } from '../../hooks/map/useMapNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { calculateFreshness } from '../../models/pin';
import type { Pin } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../common/ListRow';
import { Tag } from '../common/Tag';
import { PinMarker } from '../pins/PinMarker';

const STATUS_HUES = { active: 'green', expired: 'gray', hidden: 'red' } satisfies Record<
  string,
  HueName
>;

export function MyPinRow({ pin }: { pin: Pin }): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const { openPinScreen } = useMapNavigation();
  const now = useNow();
  const freshness = calculateFreshness(pin, now);
  const status = pin.status === 'hidden' ? 'hidden' : freshness > 0 ? 'active' : 'expired';
  return (
    <ListRow
      leading={
        <PinMarker category={pin.category} freshness={freshness} isGreyed={status !== 'active'} />
      }
      title={pin.title}
      subtitle={joinDetails(
        formatAge(pin.createdAt, now),
        pin.confirmCount > 0 && t('posting.confirmCount', { count: pin.confirmCount }),
      )}
      trailing={<Tag label={t(`posting.statuses.${status}`)} hue={STATUS_HUES[status]} />}
      onPress={() => openPinScreen(pin)}
    />
  );
}
