import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PLACE_STYLES } from '../../constants/places';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useLocale } from '../../hooks/useFormatter';
import type { Pin } from '../../services/api/generated';
import {
  getCommunityOptions,
  getPlaceOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { getPlaceName } from '../../services/places/placeName';
import { IconDisc } from '../common/IconDisc';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** The pin's place and community. One that cannot be loaded is left out. */
export function PinLinks({ pin: { placeId, communityId } }: { pin: Pin }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = useRuntime();
  const locale = useLocale();
  const { data: place } = useQuery({
    ...getPlaceOptions({ client, path: { id: placeId ?? '' } }),
    enabled: placeId !== null,
  });
  const { data: community } = useQuery({
    ...getCommunityOptions({ client, path: { id: communityId ?? '' } }),
    enabled: communityId !== null,
  });
  if (!place && !community) return null;

  return (
    <ListGroup>
      {place && (
        <ListRow
          leading={<IconDisc {...PLACE_STYLES[place.type]} isSquare />}
          title={getPlaceName(place, locale)}
          subtitle={t('pins.nearbyPlace')}
          onPress={() => navigation.dispatch(StackActions.push('Place', { placeId }))}
        />
      )}
      {community && (
        <ListRow
          leading={<IconDisc icon="account-group" hue="indigo" isSquare />}
          title={community.name}
          subtitle={t('pins.postedToCommunity')}
          onPress={() => navigation.dispatch(StackActions.push('Community', { communityId }))}
        />
      )}
    </ListGroup>
  );
}
