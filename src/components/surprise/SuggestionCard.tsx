import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PLACE_STYLES } from '../../constants/places';
import { SPACING } from '../../constants/theme';
import { useFormatter, useLocale } from '../../hooks/useFormatter';
import type { Suggestion } from '../../services/api/generated';
import { getPlaceName } from '../../services/places/placeName';
import { Card, Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { PlacePicture } from '../places/PlacePicture';

const MAX_PICTURE_HEIGHT = 164;
const PICTURE_WINDOW_RATIO = 0.24;

function describeReason({ reason, isRepeat }: Suggestion, t: TFunction): string {
  if (isRepeat) return t('surprise.reasons.repeat');
  if (reason.code === 'active') return t('surprise.reasons.active', { count: reason.activity7d });
  return t(`surprise.reasons.${reason.code}`);
}

export function SuggestionCard({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDistance } = useFormatter();
  const windowHeight = useWindowDimensions().height;
  const { place, walkingDistanceM, walkingMinutes } = suggestion;
  return (
    <Card isFlush>
      <PlacePicture
        place={place}
        height={Math.min(MAX_PICTURE_HEIGHT, Math.round(windowHeight * PICTURE_WINDOW_RATIO))}
      />
      <Column gap="sm" aria-live="polite" style={styles.details}>
        <Column>
          <Text role="heading" variant="title" numberOfLines={2}>
            {getPlaceName(place, locale)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeReason(suggestion, t)}
          </Text>
        </Column>
        <Row isWrapping>
          <Tag {...PLACE_STYLES[place.type]} label={t(`places.types.${place.type}`)} />
          <Tag
            icon="walk"
            label={t('surprise.walk', {
              distance: formatDistance(walkingDistanceM),
              duration: t('units.minutes', { count: walkingMinutes }),
            })}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
