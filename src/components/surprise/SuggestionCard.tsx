import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLACE_STYLES } from '../../constants/places';
import { SPACING } from '../../constants/theme';
import { useFormatter, useLocale } from '../../hooks/useFormatter';
import type { Suggestion } from '../../services/api/generated';
import { getPlaceName } from '../../services/places/placeName';
import { Card, Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { PlacePicture } from '../places/PlacePicture';

const MIN_PICTURE_HEIGHT = 72;

interface SuggestionCardProps {
  suggestion: Suggestion;
  /** The picture takes what the text leaves of it, so that the buttons below stay in place. */
  height: number;
}

function describeReason({ reason, isRepeat }: Suggestion, t: TFunction): string {
  if (isRepeat) return t('surprise.reasons.repeat');
  if (reason.code === 'active') return t('surprise.reasons.active', { count: reason.activity7d });
  return t(`surprise.reasons.${reason.code}`);
}

export function SuggestionCard({ suggestion, height }: SuggestionCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDistance } = useFormatter();
  const [pictureHeight, setPictureHeight] = useState(MIN_PICTURE_HEIGHT);
  const { place, walkingDistanceM, walkingMinutes } = suggestion;
  return (
    <Card isFlush style={{ minHeight: height }}>
      <View
        style={styles.picture}
        onLayout={({ nativeEvent }) => setPictureHeight(nativeEvent.layout.height)}
      >
        <View style={StyleSheet.absoluteFill}>
          <PlacePicture place={place} height={pictureHeight} />
        </View>
      </View>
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
          {place.type !== 'other' && (
            <Tag {...PLACE_STYLES[place.type]} label={t(`places.types.${place.type}`)} />
          )}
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
  picture: { flexGrow: 1, minHeight: MIN_PICTURE_HEIGHT },
  details: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
