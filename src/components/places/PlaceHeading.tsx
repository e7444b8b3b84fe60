import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PLACE_STYLES } from '../../constants/places';
import { useLocale } from '../../hooks/useFormatter';
import type { Place } from '../../services/api/generated';
import { getAlternativeName, getPlaceName } from '../../services/places/placeName';
import { Column, Row } from '../common/Layout';
import { NameHeading } from '../common/NameHeading';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';

export function PlaceHeading({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const name = getPlaceName(place, locale);
  const alternativeName = getAlternativeName(place, locale);
  return (
    <Column gap="xs">
      <NameHeading name={name} />
      <Row isWrapping>
        <Tag {...PLACE_STYLES[place.type]} label={t(`places.types.${place.type}`)} />
        {alternativeName !== null && (
          <Text variant="control" color="textSecondary">
            {alternativeName}
          </Text>
        )}
      </Row>
    </Column>
  );
}
