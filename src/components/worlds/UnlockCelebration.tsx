import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useInvalidate } from '../../hooks/useInvalidate';
import { useDirectionsText } from '../../hooks/worlds/useWorldText';
import type { Checkpoint } from '../../services/api/generated';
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
import type { CheckpointProps } from './CheckpointChallenge';
import { ProgressSegments } from './ProgressSegments';
import { UnlockMedallion } from './UnlockMedallion';

function NextCheckpointRow({ checkpoint }: { checkpoint: Checkpoint }): ReactElement {
  const { t } = useTranslation();
  const directions = useDirectionsText(checkpoint);
  return (
    <ListGroup title={t('worlds.states.next')}>
      <ListRow
        leading={<IconDisc icon="walk" hue="blue" />}
        title={checkpoint.title ?? t('worlds.checkpointNumber', { order: checkpoint.order })}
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
  const params = { worldId: world.id, isPreview };
  // `world` can still be the copy from before this unlock.
  const remaining = world.checkpoints.filter(
    ({ id, state }) => state !== 'unlocked' && id !== checkpoint.id,
  );
  const [next] = remaining;

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  // The XP is refetched on leaving, so that a level-up does not cover this screen.
  useEffect(() => () => invalidate('getMe'), [invalidate]);

  function openNextStep(): void {
    navigation.dispatch(
      next
        ? StackActions.replace('Checkpoint', { ...params, checkpointId: next.id })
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
              next ? t('worlds.nextCheckpoint', { order: next.order }) : t('worlds.readEnding')
            }
            onPress={openNextStep}
          />
        }
      >
        <ProgressSegments
          unlockedCount={world.checkpointCount - remaining.length}
          total={world.checkpointCount}
        />
        <Column align="center" justify="center" gap="sm" style={{ flexGrow: 1 }}>
          <UnlockMedallion size={reward ? 116 : 184} />
          <Column>
            <Text role="heading" variant="title" isCentered>
              {title}
            </Text>
            <Text color="textSecondary" isCentered>
              {checkpoint.title}
            </Text>
          </Column>
          <Tag
            icon="star-four-points"
            hue="purple"
            label={t('worlds.xpEarned', { xp: xpEarned })}
          />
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
        {rewardOutcome !== 'issued' && rewardOutcome !== 'none' && (
          <Notice icon="gift-off-outline" title={t(`worlds.rewardOutcomes.${rewardOutcome}`)} />
        )}
        {next && !reward && <NextCheckpointRow checkpoint={next} />}
      </Screen>
      <Confetti />
    </Column>
  );
}
