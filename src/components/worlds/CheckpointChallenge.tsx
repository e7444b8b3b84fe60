import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useProximity } from '../../hooks/worlds/useProximity';
import { usePuzzleScroll } from '../../hooks/worlds/usePuzzleScroll';
import { useUnlock } from '../../hooks/worlds/useUnlock';
import { isAnswerComplete, type EnteredAnswer } from '../../services/worlds/answers';
import { countUnlockedCheckpoints } from '../../services/worlds/progress';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Screen } from '../common/Screen';
import type { CheckpointProps } from './checkpointProps';
import { CheckpointStory } from './CheckpointStory';
import { HazardWarning } from './HazardWarning';
import { ProgressSegments } from './ProgressSegments';
import { ProximityCard } from './ProximityCard';
import { PuzzleHint } from './PuzzleHint';
import { PuzzleInput } from './PuzzleInput';
import { UnlockButton, type UnlockBlocker } from './UnlockButton';
import { UnlockCelebration } from './UnlockCelebration';
import { UnlockErrorNotice } from './UnlockErrorNotice';

/** The next checkpoint: the way there, its story and its puzzle, then the celebration. */
export function CheckpointChallenge(props: CheckpointProps): ReactElement {
  const { world, checkpoint, isPreview } = props;
  const { order, puzzle, hint } = checkpoint;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { status, getUnlockPosition } = useProximity(checkpoint);
  const unlock = useUnlock({ worldId: world.id, isPreview, checkpoint, getUnlockPosition });
  const [answer, setAnswer] = useState<EnteredAnswer | null>(null);
  const { scrollRef, measurePuzzle, scrollToPuzzle } = usePuzzleScroll();
  const textInputRef = useRef<TextInput>(null);
  if (unlock.outcome) return <UnlockCelebration {...props} outcome={unlock.outcome} />;

  function findBlocker(): UnlockBlocker | undefined {
    // An unlock whose response was lost is replayed from anywhere.
    const needsArrival = !isPreview && checkpoint.state === 'next';
    if (needsArrival && status !== 'arrived') return status;
    if (!isPreview && isOffline) return 'offline';
    return isAnswerComplete(answer) ? undefined : puzzle?.type;
  }

  function showPuzzle(): void {
    scrollToPuzzle();
    textInputRef.current?.focus();
  }

  function changeAnswer(enteredAnswer: EnteredAnswer | null): void {
    setAnswer(enteredAnswer);
    unlock.clearError();
  }

  return (
    <Screen
      header="close"
      scrollRef={scrollRef}
      title={t('worlds.checkpointOfTotal', { order, total: world.checkpointCount })}
      footer={
        <>
          {unlock.error && <UnlockErrorNotice error={unlock.error} />}
          <UnlockButton
            blocker={findBlocker()}
            isLoading={unlock.isPending}
            onUnlock={() => unlock.submitAnswer(answer)}
            onShowPuzzle={showPuzzle}
          />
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
        <View onLayout={measurePuzzle}>
          <PuzzleInput
            puzzle={puzzle}
            answer={answer}
            onChange={changeAnswer}
            textInputRef={textInputRef}
            canTakePhoto={isPreview || status === 'arrived'}
            uploadProgress={unlock.uploadProgress}
          />
        </View>
      )}
      {hint !== null && <PuzzleHint text={hint} onShown={() => scrollRef.current?.scrollToEnd()} />}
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
