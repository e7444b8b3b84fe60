import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import type { World } from '../../services/api/generated';
import { countUnlockedCheckpoints } from '../../services/worlds/progress';
import { joinDetails } from '../../utils/text';
import { Card, Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WorldCover } from './WorldCover';
import { LengthTags, RewardsTag } from './WorldTags';

/** The visible width of the next card, which shows that the list scrolls. */
const PEEK_WIDTH = 24;

function describeProgress(world: World, t: TFunction): string {
  const { progress, checkpointCount } = world;
  if (!progress) return t('worlds.checkpointCount', { count: checkpointCount });
  if (progress.completedAt) return t('worlds.completed');
  const unlockedCount = countUnlockedCheckpoints(world);
  return t('worlds.unlockedCount', { unlockedCount, total: checkpointCount });
}

function FeaturedCard({ world, width }: { world: World; width: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('World', { worldId: world.id })}
      style={{ width }}
    >
      <Card isFlush style={styles.card}>
        <WorldCover world={world} style={styles.cover} />
        <Card isFlush style={styles.rewards}>
          <RewardsTag world={world} />
        </Card>
        <Column gap="md" style={styles.details}>
          <Column gap="xs">
            <Text variant="captionStrong" color="accent">
              {joinDetails(t(`worlds.languages.${world.locale}`), describeProgress(world, t))}
            </Text>
            <Text variant="title" numberOfLines={2}>
              {world.title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {world.description}
            </Text>
          </Column>
          <Row isWrapping>
            <LengthTags world={world} />
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

export function FeaturedWorlds({ worlds }: { worlds: World[] }): ReactElement {
  const cardWidth =
    useWindowDimensions().width - 2 * SPACING.lg - (worlds.length > 1 ? PEEK_WIDTH : 0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + SPACING.md}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.cards}
    >
      {worlds.map((world) => (
        <FeaturedCard key={world.id} world={world} width={cardWidth} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  card: { flexGrow: 1, borderRadius: RADII.panel },
  cover: { aspectRatio: 1.8 },
  rewards: { position: 'absolute', top: SPACING.md, left: SPACING.md },
  details: { padding: SPACING.lg },
});
