import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MARKER_COLORS } from '../../constants/mapColors';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useDirectionsText } from '../../hooks/worlds/useWorldText';
import type { Checkpoint } from '../../services/api/generated';
import { getCheckpointTitle } from '../../services/worlds/checkpointTitle';
import { Icon } from '../common/Icon';
import { Card, Column } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MARKER_SIZE = 30;
/** The colours of the markers on the map, which are the same in both schemes. */
const MARKER_FILLS = {
  unlocked: COLORS.light.success,
  next: COLORS.light.accent,
  locked: MARKER_COLORS.locked,
};

function CheckpointMarker({
  checkpoint: { state, order },
}: {
  checkpoint: Checkpoint;
}): ReactElement {
  return (
    <View style={[styles.marker, { backgroundColor: MARKER_FILLS[state] }]}>
      {state === 'next' ? (
        <Text variant="captionStrong" color="onColor" allowFontScaling={false}>
          {order}
        </Text>
      ) : (
        <Icon name={state === 'unlocked' ? 'check-bold' : 'lock'} size={15} color="onColor" />
      )}
    </View>
  );
}

function Directions({ checkpoint }: { checkpoint: Checkpoint }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="accent">
      {useDirectionsText(checkpoint) ?? t('worlds.states.next')}
    </Text>
  );
}

interface CheckpointListProps {
  checkpoints: Checkpoint[];
  /** When false, only the unlocked checkpoints open. */
  isPlayable: boolean;
  onPress: (checkpoint: Checkpoint) => void;
}

export function CheckpointList({
  checkpoints,
  isPlayable,
  onPress,
}: CheckpointListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getConnectorColor = (from: Checkpoint): string =>
    from.state === 'unlocked' ? MARKER_FILLS.unlocked : colors.separator;
  return (
    <Card isFlush style={styles.card}>
      {checkpoints.map((checkpoint, index) => {
        const { id, state, hasReward } = checkpoint;
        const previous = checkpoints[index - 1];
        const isLocked = state === 'locked';
        const canOpen = state === 'unlocked' || (state === 'next' && isPlayable);
        const isLast = index === checkpoints.length - 1;
        return (
          <Touchable
            key={id}
            disabled={!canOpen}
            onPress={() => onPress(checkpoint)}
            style={styles.row}
          >
            <View aria-hidden style={styles.track}>
              <View
                style={[
                  styles.connector,
                  previous && { backgroundColor: getConnectorColor(previous) },
                ]}
              />
              <CheckpointMarker checkpoint={checkpoint} />
              <View
                style={[
                  styles.connector,
                  !isLast && { backgroundColor: getConnectorColor(checkpoint) },
                ]}
              />
            </View>
            <Column isFlexible style={styles.text}>
              <Text
                variant="headline"
                color={isLocked ? 'textSecondary' : 'text'}
                numberOfLines={2}
              >
                {getCheckpointTitle(checkpoint, t)}
              </Text>
              {state === 'next' ? (
                <Directions checkpoint={checkpoint} />
              ) : (
                <Text variant="caption" color="textSecondary">
                  {isLocked && hasReward ? t('worlds.rewardInside') : t(`worlds.states.${state}`)}
                </Text>
              )}
            </Column>
            {hasReward && state !== 'unlocked' && <Icon name="gift" hue="amber" />}
            {canOpen && <Icon name="chevron-right" size={20} color="textSecondary" />}
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  track: { alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  connector: { flex: 1, width: 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  text: { paddingVertical: 10 },
});
