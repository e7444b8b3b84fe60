import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDistanceM } from '../../hooks/location/usePosition';
import { useFormatter } from '../../hooks/useFormatter';
import type { Place } from '../../services/api/generated';
import { StatRow } from '../common/StatRow';

export function PlaceStats({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormatter();
  const distanceM = useDistanceM(place);
  const stats = [
    {
      value: formatNumber(place.activity7d),
      label: t('places.activityLabel', { count: place.activity7d }),
    },
    {
      value: formatNumber(place.memoryCount),
      label: t('places.memoryLabel', { count: place.memoryCount }),
    },
  ];
  if (distanceM !== null)
    stats.push({ value: formatDistance(distanceM), label: t('places.fromYou') });
  return <StatRow stats={stats} />;
}
