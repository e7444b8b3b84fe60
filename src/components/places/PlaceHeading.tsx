import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PLACE_STYLES } from '../../constants/places';
import { useDistanceM } from '../../hooks/location/usePosition';
import { useFormatter, useLocale } from '../../hooks/useFormatter';
import type { Place } from '../../services/api/generated';
import { getAlternativeName, getPlaceName } from '../../services/places/placeName';
import { Column, Row } from '../common/Layout';
import { StatRow } from '../common/StatRow';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';

const MAX_DISPLAY_NAME_LENGTH = 36;

export function PlaceHeading({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const name = getPlaceName(place, locale);
  return (
    <Column gap="xs">
      <Text role="heading" variant={name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}>
        {name}
      </Text>
      <Row isWrapping>
        <Tag {...PLACE_STYLES[place.type]} label={t(`places.types.${place.type}`)} />
        <Text variant="control" color="textSecondary">
          {getAlternativeName(place, locale)}
        </Text>
      </Row>
    </Column>
  );
}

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
