import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useDistanceM } from '../../hooks/location/usePosition';
import { useFormatter } from '../../hooks/useFormatter';
import { useDurationText } from '../../hooks/worlds/useWorldText';
import type { World } from '../../services/api/generated';
import { countUnlockedCheckpoints } from '../../services/worlds/progress';
import { joinDetails } from '../../utils/text';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ProgressSegments } from './ProgressSegments';
import { WorldCover } from './WorldCover';

function WorldProgress({ world }: { world: World }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Text variant="caption" color="textSecondary">
        {t('worlds.unlockedCount', {
          unlockedCount: countUnlockedCheckpoints(world),
          total: world.checkpointCount,
        })}
      </Text>
      <ProgressSegments world={world} />
    </Column>
  );
}

function WorldSummary({ world }: { world: World }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const duration = useDurationText(world);
  const distanceM = useDistanceM({ lat: world.lat ?? 0, lng: world.lng ?? 0 });
  return (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          t(`worlds.languages.${world.locale}`),
          duration,
          distanceM !== null && t('worlds.distanceAway', { distance: formatDistance(distanceM) }),
        )}
      </Text>
      <Row>
        {world.progress ? (
          <Tag icon="check" hue="green" label={t('worlds.completed')} />
        ) : world.rewardsLeft > 0 ? (
          <Tag
            icon="gift-outline"
            hue="amber"
            label={t('worlds.rewardsLeft', { count: world.rewardsLeft })}
          />
        ) : (
          <Tag
            icon="flag-variant-outline"
            label={t('worlds.checkpointCount', { count: world.checkpointCount })}
          />
        )}
      </Row>
    </Column>
  );
}

export function WorldRow({ world }: { world: World }): ReactElement {
  const navigation = useNavigation();
  const isInProgress = world.progress?.completedAt === null;
  return (
    <Touchable
      onPress={() => navigation.navigate('World', { worldId: world.id })}
      style={styles.row}
    >
      <WorldCover world={world} isThumbnail style={styles.cover} />
      <Column isFlexible>
        <Text variant="headline" numberOfLines={2}>
          {world.title}
        </Text>
        {isInProgress ? <WorldProgress world={world} /> : <WorldSummary world={world} />}
      </Column>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  cover: { width: 72, height: 72, borderRadius: RADII.small + 2 },
});
