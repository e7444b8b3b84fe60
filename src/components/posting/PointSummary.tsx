import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useDistanceM } from '../../hooks/location/usePosition';
import { useFormatter, useLocale } from '../../hooks/useFormatter';
import type { Point } from '../../models/geo';
import { getNearestPlaceOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { getPlaceName } from '../../services/places/placeName';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

interface PointSummaryProps {
  point: Point;
  maxTitleLines: number;
}

/** "Near Ben Thanh Market" over "40 m from you". */
export function PointSummary({ point, maxTitleLines }: PointSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const locale = useLocale();
  const { formatDistance } = useFormatter();
  const distanceM = useDistanceM(point);
  const place = useQuery(getNearestPlaceOptions({ client, query: point })).data?.place;
  const isAtDevice = distanceM === 0;
  return (
    <Column isFlexible>
      <Text variant="rowTitle" numberOfLines={maxTitleLines}>
        {place
          ? t('posting.nearPlace', { name: getPlaceName(place, locale) })
          : t(isAtDevice ? 'posting.yourPosition' : 'posting.chosenSpot')}
      </Text>
      {distanceM !== null && (
        <Text variant="caption" color="textSecondary">
          {isAtDevice
            ? t('posting.atYourPosition')
            : t('posting.distanceFromYou', { distance: formatDistance(distanceM) })}
        </Text>
      )}
    </Column>
  );
}
