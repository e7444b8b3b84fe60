import { addSeconds, differenceInSeconds } from 'date-fns';
import { ApiError } from '../../http/api-error.js';
import { assertWithinRadius, type Point } from '../../utils/geo.js';
import { WORLD_RULES } from '../worlds/worlds.rules.js';

type Answer = { optionIndex: number } | { answerHash: string } | { photoId: string };

interface Solution {
  puzzleType: string;
  correctIndex: number;
  answerHashes: string[];
}

interface WrongAnswers {
  wrongAnswerCount: number;
  lastWrongAnswerAt: Date | null;
}

/** The first checkpoint in order that is not unlocked; undefined when all are. */
export function findNextCheckpoint<Checkpoint extends { id: string }>(
  checkpoints: Checkpoint[],
  unlockedIds: string[],
): Checkpoint | undefined {
  return checkpoints.find(({ id }) => !unlockedIds.includes(id));
}

export function assertAtCheckpoint(
  position: Point & { accuracyM: number },
  checkpoint: Point & { radiusM: number },
): void {
  if (position.accuracyM > WORLD_RULES.maxAccuracyM) {
    throw new ApiError(
      'accuracy_insufficient',
      `accuracyM=${position.accuracyM} exceeds maxAccuracyM=${WORLD_RULES.maxAccuracyM}`,
    );
  }
  assertWithinRadius(position, checkpoint, checkpoint.radiusM);
}

export function isAnswerCorrect(
  { puzzleType, correctIndex, answerHashes }: Solution,
  answer: Answer,
): boolean {
  if ('optionIndex' in answer)
    return puzzleType === 'choice' && answer.optionIndex === correctIndex;
  if ('answerHash' in answer)
    return puzzleType === 'text' && answerHashes.includes(answer.answerHash);
  // A photo's content is not validated.
  return puzzleType === 'photo';
}

function calculateCooldownSeconds({ lastWrongAnswerAt }: WrongAnswers, now: Date): number {
  if (!lastWrongAnswerAt) return 0;
  const endsAt = addSeconds(lastWrongAnswerAt, WORLD_RULES.wrongAnswerCooldownSeconds);
  return Math.max(0, differenceInSeconds(endsAt, now, { roundingMethod: 'ceil' }));
}

/** Also refuses the correct answer; otherwise guessing could continue through the cooldown. */
export function assertAnswerNotThrottled(wrongAnswers: WrongAnswers, now: Date): void {
  const retryAfterSeconds = calculateCooldownSeconds(wrongAnswers, now);
  const { maxWrongAnswerCount } = WORLD_RULES;
  if (retryAfterSeconds > 0 && wrongAnswers.wrongAnswerCount >= maxWrongAnswerCount) {
    throw new ApiError(
      'rate_limited',
      `wrongAnswerCount reached maxWrongAnswerCount=${maxWrongAnswerCount}`,
      { retryAfterSeconds },
    );
  }
}

/** The count starts again after a full cooldown without a wrong answer. */
export function addWrongAnswer(wrongAnswers: WrongAnswers, now: Date): WrongAnswers {
  const recentCount =
    calculateCooldownSeconds(wrongAnswers, now) > 0 ? wrongAnswers.wrongAnswerCount : 0;
  return { wrongAnswerCount: recentCount + 1, lastWrongAnswerAt: now };
}
