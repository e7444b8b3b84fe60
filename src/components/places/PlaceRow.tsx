import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PLACE_STYLES } from '../../constants/places';
import { SIZES } from '../../constants/theme';
import { useDistanceM } from '../../hooks/location/usePosition';
import { useFormatter, useLocale } from '../../hooks/useFormatter';
import type { PlaceSummary } from '../../services/api/generated';
import { getPlaceName } from '../../services/places/placeName';
import { joinDetails } from '../../utils/text';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';

/** A row that opens the Place page. */
export function PlaceRow({ place }: { place: PlaceSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const { formatDistance } = useFormatter();
  const distanceM = useDistanceM(place);

  function openPlace(): void {
    Keyboard.dismiss();
    navigation.navigate('Place', { placeId: place.id });
  }

  return (
    <ListRow
      leading={<IconDisc {...PLACE_STYLES[place.type]} size={SIZES.pin} isSquare />}
      title={getPlaceName(place, locale)}
      subtitle={joinDetails(
        t(`places.types.${place.type}`),
        distanceM !== null && formatDistance(distanceM),
      )}
      onPress={openPlace}
    />
  );
}
