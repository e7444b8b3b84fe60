import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useInvalidate } from '../../hooks/useInvalidate';
import { useDirectionsText } from '../../hooks/worlds/useWorldText';
import type { Checkpoint } from '../../services/api/generated';
import { getCheckpointTitle } from '../../services/worlds/checkpointTitle';
import type { UnlockOutcome } from '../../services/worlds/unlockOutcome';
import { Button } from '../common/Button';
import { Confetti } from '../common/Confetti';
import { Icon } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { BadgeArtwork } from '../wallet/BadgeArtwork';
import { RewardTicket } from '../wallet/RewardTicket';
import type { CheckpointProps } from './checkpointProps';
import { ProgressSegments } from './ProgressSegments';
import { UnlockMedallion } from './UnlockMedallion';

const MEDALLION_SIZE = 184;
/** Leaves room for the reward and the badge on a small phone. */
const COMPACT_MEDALLION_SIZE = 116;

function NextCheckpointRow({ checkpoint }: { checkpoint: Checkpoint }): ReactElement {
  const { t } = useTranslation();
  const directions = useDirectionsText(checkpoint);
  return (
    <ListGroup title={t('worlds.states.next')}>
      <ListRow
        leading={<IconDisc icon="walk" hue="blue" />}
        title={getCheckpointTitle(checkpoint, t)}
        subtitle={directions ?? undefined}
        trailing={checkpoint.hasReward && <Icon name="gift" hue="amber" />}
      />
    </ListGroup>
  );
}

export function UnlockCelebration({
  world,
  checkpoint,
  isPreview,
  outcome,
}: CheckpointProps & { outcome: UnlockOutcome }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invalidate = useInvalidate();
  const { reward, rewardOutcome, hasBadge, xpEarned } = outcome;
  const title = t('worlds.unlockedTitle', { order: checkpoint.order });
  const isRewardMissed = rewardOutcome !== 'issued' && rewardOutcome !== 'none';
  const params = { worldId: world.id, isPreview };
  // `world` can still be the copy from before this unlock.
  const remainingCheckpoints = world.checkpoints.filter(
    ({ id, state }) => state !== 'unlocked' && id !== checkpoint.id,
  );
  const [nextCheckpoint] = remainingCheckpoints;

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  // The XP is refetched on leaving, so that a level-up does not cover this screen.
  useEffect(() => () => invalidate('getMe'), [invalidate]);

  function openNextStep(): void {
    navigation.dispatch(
      nextCheckpoint
        ? StackActions.replace('Checkpoint', { ...params, checkpointId: nextCheckpoint.id })
        : StackActions.replace('WorldFinale', params),
    );
  }

  return (
    <Column isFlexible>
      <Screen
        header="close"
        title={isPreview ? t('worlds.preview.title') : world.title}
        footer={
          <Button
            label={
              nextCheckpoint
                ? t('worlds.nextCheckpoint', { order: nextCheckpoint.order })
                : t('worlds.readEnding')
            }
            onPress={openNextStep}
          />
        }
      >
        <ProgressSegments
          unlockedCount={world.checkpointCount - remainingCheckpoints.length}
          total={world.checkpointCount}
        />
        <Column align="center" justify="center" gap="sm" style={{ flexGrow: 1 }}>
          <UnlockMedallion size={reward || hasBadge ? COMPACT_MEDALLION_SIZE : MEDALLION_SIZE} />
          <Column>
            <Text role="heading" variant="title" isCentered>
              {title}
            </Text>
            <Text color="textSecondary" isCentered>
              {checkpoint.title}
            </Text>
          </Column>
          <Tag icon="star" hue="purple" label={t('worlds.xpEarned', { xp: xpEarned })} />
        </Column>
        {reward && (
          <RewardTicket reward={reward}>
            <Text variant="control" color="textSecondary" isCentered>
              {t(isPreview ? 'worlds.preview.rewardNote' : 'worlds.rewardSaved')}
            </Text>
          </RewardTicket>
        )}
        {hasBadge && (
          <ListGroup>
            <ListRow
              leading={<BadgeArtwork worldId={world.id} size={56} />}
              title={t('worlds.badgeEarned')}
              subtitle={world.title}
            />
          </ListGroup>
        )}
        {isRewardMissed && (
          <Notice icon="gift-off-outline" title={t(`worlds.rewardOutcomes.${rewardOutcome}`)} />
        )}
        {nextCheckpoint && !reward && <NextCheckpointRow checkpoint={nextCheckpoint} />}
      </Screen>
      <Confetti />
    </Column>
  );
}
