import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useDistanceM } from '../../hooks/location/usePosition';
import { useFormatter } from '../../hooks/useFormatter';
import { useDurationText } from '../../hooks/worlds/useWorldText';
import type { Point } from '../../models/geo';
import type { World } from '../../services/api/generated';
import { countUnlockedCheckpoints } from '../../services/worlds/progress';
import { joinDetails } from '../../utils/text';
import { Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ProgressSegments } from './ProgressSegments';
import { WorldCover } from './WorldCover';
import { RewardsTag } from './WorldTags';

function WorldProgress({ world }: { world: World }): ReactElement {
  const { t } = useTranslation();
  const counts = { unlockedCount: countUnlockedCheckpoints(world), total: world.checkpointCount };
  return (
    <Column gap="sm">
      <Text variant="caption" color="textSecondary">
        {t('worlds.unlockedCount', counts)}
      </Text>
      <ProgressSegments {...counts} />
    </Column>
  );
}

function StartDistance({ start }: { start: Point }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const distanceM = useDistanceM(start);
  if (distanceM === null) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {t('worlds.distanceAway', { distance: formatDistance(distanceM) })}
    </Text>
  );
}

function WorldSummary({ world }: { world: World }): ReactElement {
  const { t } = useTranslation();
  const duration = useDurationText(world);
  const { lat, lng, progress } = world;
  return (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary">
        {joinDetails(t(`worlds.languages.${world.locale}`), duration)}
      </Text>
      <Row isWrapping style={styles.tags}>
        {progress ? (
          <Tag icon="check" hue="green" label={t('worlds.completed')} />
        ) : (
          <RewardsTag world={world} />
        )}
        {lat !== null && lng !== null && <StartDistance start={{ lat, lng }} />}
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  tags: { rowGap: SPACING.xs },
  cover: { width: 72, height: 72, borderRadius: RADII.small + 2 },
});
