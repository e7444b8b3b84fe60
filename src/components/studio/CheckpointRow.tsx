import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDescribeError } from '../../hooks/studio/useErrorMessages';
import type { WorldEditor } from '../../hooks/studio/useWorldEditor';
import type { CheckpointDraft } from '../../models/worldDraft';
import { moveCheckpoint } from '../../services/studio/worldDrafts';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CheckpointNumber } from './CheckpointNumber';

interface CheckpointRowProps {
  editor: WorldEditor;
  checkpoint: CheckpointDraft;
  index: number;
  isReordering: boolean;
  onPress: () => void;
}

export function CheckpointRow({
  editor: { draft, savedWorld, errors, updateWorld },
  checkpoint,
  index,
  isReordering,
  onPress,
}: CheckpointRowProps): ReactElement {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  const title = checkpoint.title.trim() || t('worlds.checkpointNumber', { order: index + 1 });
  const error = errors.find(({ checkpointId }) => checkpointId === checkpoint.id);
  const playerCount = savedWorld?.playerCount ?? 0;
  const reachedCount = savedWorld?.checkpoints.find(({ id }) => id === checkpoint.id)?.reachedCount;
  const reachedLabel = t('studio.route.reached', { reachedCount, playerCount });
  const moveTo = (toIndex: number): void =>
    updateWorld({ checkpoints: moveCheckpoint(draft.checkpoints, index, toIndex) });

  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.content}>
        <CheckpointNumber order={index + 1} hasError={error !== undefined} />
        <Column isFlexible>
          <Text variant="headline" numberOfLines={2}>
            {title}
          </Text>
          {error ? (
            <Text variant="caption" color="danger">
              {error.field === 'point' ? describeError(error) : t('studio.errors.unfinished')}
            </Text>
          ) : (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {joinDetails(
                t(`studio.puzzle.types.${checkpoint.puzzleType}`),
                checkpoint.hasReward && (checkpoint.offer.trim() || t('studio.reward.title')),
              )}
            </Text>
          )}
          {playerCount > 0 && reachedCount !== undefined && !isReordering && (
            <Row style={styles.reach}>
              <Column aria-hidden isFlexible>
                <ProgressBar
                  label={reachedLabel}
                  progress={reachedCount / playerCount}
                  hue="green"
                />
              </Column>
              <Text variant="label" color="textSecondary">
                {reachedLabel}
              </Text>
            </Row>
          )}
        </Column>
      </Touchable>
      {isReordering && (
        <Row gap="xs">
          <IconButton
            icon="arrow-up"
            label={t('studio.route.moveUp', { title })}
            isDisabled={index === 0}
            onPress={() => moveTo(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('studio.route.moveDown', { title })}
            isDisabled={index === draft.checkpoints.length - 1}
            onPress={() => moveTo(index + 1)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingRight: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  reach: { paddingTop: SPACING.xs },
});
