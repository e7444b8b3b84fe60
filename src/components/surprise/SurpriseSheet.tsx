import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useLocationAccess } from '../../hooks/location/usePosition';
import { useOpenDropPin } from '../../hooks/map/useOpenDropPin';
import { useSuggestion } from '../../hooks/surprise/useSuggestion';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Card, Row } from '../common/Layout';
import { QueryView } from '../common/QueryView';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { MapSheet, MESSAGE_SHEET_HEIGHT } from '../map/MapSheet';
import { SuggestionCard } from './SuggestionCard';

/** The sheet's header and buttons. */
const SHEET_CONTROLS_HEIGHT = 156;
const CARD_TEXT_HEIGHT = 104;
const PICTURE_ASPECT_RATIO = 2.15;
const PLACE_ZOOM = 15;

export function SurpriseSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDropPin = useOpenDropPin();
  const hasAccess = useLocationAccess() === 'granted';
  const radius = useFormatter().formatDistance(useConfig().place.surpriseRadiusM);
  const { query, requestAnother } = useSuggestion();
  const place = query.data?.suggestion?.place;
  const cardWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const cardHeight = Math.round(cardWidth / PICTURE_ASPECT_RATIO) + CARD_TEXT_HEIGHT;
  const hasMessage = query.isLoadingError || query.data?.suggestion === null;

  return (
    <MapSheet
      title={t('map.tools.surprise')}
      subtitle={t(hasAccess ? 'surprise.nearYou' : 'surprise.withoutLocation', { radius })}
      height={hasMessage ? MESSAGE_SHEET_HEIGHT : cardHeight + SHEET_CONTROLS_HEIGHT}
      camera={place && { center: { lat: place.lat, lng: place.lng }, zoom: PLACE_ZOOM }}
      onClose={onClose}
    >
      <QueryView
        query={query}
        isCompact
        skeleton={
          <Skeleton>
            <Card gap="md" style={{ height: cardHeight }}>
              <SkeletonBlock height={cardHeight - CARD_TEXT_HEIGHT} />
              <SkeletonBlock width="70%" height={22} />
              <SkeletonBlock width="45%" height={14} />
            </Card>
            <SkeletonBlock height={SIZES.button} />
          </Skeleton>
        }
      >
        {({ suggestion }) =>
          suggestion ? (
            <>
              <SuggestionCard suggestion={suggestion} height={cardHeight} />
              <Row>
                <Button
                  variant="secondary"
                  icon="dice-multiple"
                  label={t('surprise.another')}
                  isLoading={query.isPlaceholderData}
                  onPress={requestAnother}
                  style={styles.action}
                />
                <Button
                  icon="walk"
                  label={t('surprise.go')}
                  onPress={() => navigation.navigate('Place', { placeId: suggestion.place.id })}
                  style={styles.action}
                />
              </Row>
            </>
          ) : (
            <EmptyState
              isCompact
              icon="dice-5"
              hue="cyan"
              title={t('surprise.empty')}
              action={{ label: t('map.dropPin'), onPress: openDropPin }}
            />
          )
        }
      </QueryView>
    </MapSheet>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
