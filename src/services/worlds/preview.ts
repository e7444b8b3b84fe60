import type {
  AppConfig,
  Checkpoint,
  CheckpointState,
  EditorCheckpoint,
  EditorWorld,
  Puzzle,
  WorldDetail,
} from '../api/generated';
import { hashAnswer } from './answerHash';
import type { EnteredAnswer } from './answers';
import type { UnlockOutcome } from './unlockOutcome';

export class IncorrectAnswerError extends Error {}

function toPlayerCheckpoint(checkpoint: EditorCheckpoint, state: CheckpointState): Checkpoint {
  const { id, order, lat, lng, radiusM, title, story, hint, puzzle, reward } = checkpoint;
  const outline = { id, order, lat, lng, radiusM, state, hasReward: reward !== null };
  if (state === 'locked') return { ...outline, title: null, story: null, hint: null, puzzle: null };
  const options = puzzle.type === 'choice' ? puzzle.options : [];
  return {
    ...outline,
    title: title || null,
    story,
    hint: hint || null,
    puzzle: { type: puzzle.type, prompt: puzzle.prompt, options },
  };
}

/** The World as a player would receive it after `unlockedCount` unlocks. */
export function buildPreviewWorld(world: EditorWorld, unlockedCount: number): WorldDetail {
  const isCompleted = unlockedCount >= world.checkpoints.length;
  const progress = {
    unlockedCheckpointIds: world.checkpoints.slice(0, unlockedCount).map(({ id }) => id),
    startedAt: world.createdAt,
    completedAt: isCompleted ? world.createdAt : null,
  };
  return {
    ...world,
    epilogue: isCompleted ? world.epilogue : null,
    progress: unlockedCount > 0 ? progress : null,
    checkpoints: world.checkpoints.map((checkpoint, index) => {
      const pendingState = index === unlockedCount ? 'next' : 'locked';
      return toPlayerCheckpoint(checkpoint, index < unlockedCount ? 'unlocked' : pendingState);
    }),
  };
}

function isAnswerCorrect(puzzle: Puzzle, answer: EnteredAnswer): boolean {
  if (puzzle.type === 'choice')
    return 'optionIndex' in answer && answer.optionIndex === puzzle.correctIndex;
  if (puzzle.type === 'text')
    return 'text' in answer && puzzle.answerHashes.includes(hashAnswer(answer.text));
  return true;
}

interface PreviewAttempt {
  world: EditorWorld;
  checkpointId: string;
  /** Null skips the puzzle, which in a draft may have no answer yet. */
  answer: EnteredAnswer | null;
  xp: AppConfig['xp'];
}

/** Returns what a player would earn, or throws `IncorrectAnswerError`. */
export function evaluatePreviewAttempt({
  world,
  checkpointId,
  answer,
  xp,
}: PreviewAttempt): UnlockOutcome {
  const checkpoint = world.checkpoints.find(({ id }) => id === checkpointId);
  if (!checkpoint) throw new Error(`worldId=${world.id} has no checkpointId=${checkpointId}`);
  if (answer && !isAnswerCorrect(checkpoint.puzzle, answer))
    throw new IncorrectAnswerError(`answer does not solve checkpointId=${checkpointId}`);

  const { reward } = checkpoint;
  const lastCheckpoint = world.checkpoints.at(-1);
  const badgeCheckpoint = world.checkpoints.find((other) => other.reward) ?? lastCheckpoint;
  const isWorldCompleted = checkpoint === lastCheckpoint;
  return {
    xpEarned: xp.checkpoint + (isWorldCompleted ? xp.world : 0),
    rewardOutcome: reward ? 'issued' : 'none',
    reward: reward && { ...reward, offeredByName: world.creator?.displayName ?? null },
    hasBadge: checkpoint === badgeCheckpoint,
  };
}
