import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationGate } from '../../hooks/location/useLocationGate';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useProximity } from '../../hooks/worlds/useProximity';
import { useUnlock } from '../../hooks/worlds/useUnlock';
import type { Checkpoint, PuzzleType, WorldDetail } from '../../services/api/generated';
import { isAnswerComplete, type EnteredAnswer } from '../../services/worlds/answers';
import { countUnlockedCheckpoints } from '../../services/worlds/progress';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { CheckpointStory } from './CheckpointStory';
import { HazardWarning } from './HazardWarning';
import { ProgressSegments } from './ProgressSegments';
import { ProximityCard } from './ProximityCard';
import { PuzzleInput } from './PuzzleInput';
import { UnlockCelebration } from './UnlockCelebration';
import { UnlockRefusal } from './UnlockRefusal';

export interface CheckpointProps {
  world: WorldDetail;
  checkpoint: Checkpoint;
  isPreview: boolean;
}

type Blocker = 'locating' | 'inaccurate' | 'tooFar' | 'offline' | PuzzleType;

function Hint({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  if (isShown)
    return <Notice icon="lightbulb-on-outline" title={t('worlds.hint')} message={text} />;
  return (
    <Button
      variant="plain"
      isCompact
      icon="lightbulb-outline"
      label={t('worlds.showHint')}
      onPress={() => setIsShown(true)}
    />
  );
}

/** The next checkpoint: the way there, its story and its puzzle, then the celebration. */
export function CheckpointChallenge(props: CheckpointProps): ReactElement {
  const { world, checkpoint, isPreview } = props;
  const { order, puzzle, hint } = checkpoint;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const requireLocation = useLocationGate();
  const { status, getUnlockPosition } = useProximity(checkpoint);
  const unlock = useUnlock({ worldId: world.id, isPreview, checkpoint, getUnlockPosition });
  const [answer, setAnswer] = useState<EnteredAnswer | null>(null);
  if (unlock.outcome) return <UnlockCelebration {...props} outcome={unlock.outcome} />;

  function findBlocker(): Blocker | undefined {
    // An unlock whose response was lost is replayed from anywhere.
    const needsArrival = !isPreview && checkpoint.state === 'next';
    if (needsArrival && status !== 'arrived' && status !== 'noAccess') return status;
    if (!isPreview && isOffline) return 'offline';
    return isAnswerComplete(answer) ? undefined : puzzle?.type;
  }

  function changeAnswer(enteredAnswer: EnteredAnswer | null): void {
    setAnswer(enteredAnswer);
    unlock.clearError();
  }

  const blocker = findBlocker();
  return (
    <Screen
      header="close"
      title={t('worlds.checkpointOfTotal', { order, total: world.checkpointCount })}
      footer={
        <>
          {unlock.error && <UnlockRefusal error={unlock.error} />}
          {status === 'noAccess' && !isPreview ? (
            <Button
              icon="crosshairs-gps"
              label={t('worlds.blockers.noAccess')}
              onPress={() => requireLocation('unlocking')}
            />
          ) : (
            <Button
              icon={blocker ? 'lock' : 'lock-open-variant'}
              label={blocker ? t(`worlds.blockers.${blocker}`) : t('worlds.unlock')}
              isDisabled={blocker !== undefined}
              isLoading={unlock.isPending}
              onPress={() => unlock.submitAnswer(answer)}
            />
          )}
        </>
      }
    >
      <Column gap="md">
        <ProgressSegments
          unlockedCount={countUnlockedCheckpoints(world)}
          total={world.checkpointCount}
        />
        <ProximityCard checkpoint={checkpoint} status={isPreview ? 'preview' : status} />
        {!isPreview && <HazardWarning checkpoint={checkpoint} />}
      </Column>
      <CheckpointStory checkpoint={checkpoint} />
      {puzzle && (
        <PuzzleInput
          puzzle={puzzle}
          answer={answer}
          onChange={changeAnswer}
          canTakePhoto={isPreview || status === 'arrived'}
          uploadProgress={unlock.uploadProgress}
        />
      )}
      {hint !== null && <Hint text={hint} />}
      {isPreview && (
        <Button
          variant="plain"
          isCompact
          icon="skip-next-outline"
          label={t('worlds.preview.skip')}
          onPress={() => unlock.submitAnswer(null)}
        />
      )}
    </Screen>
  );
}
