import { sumBy } from 'es-toolkit';
import { ApiError } from '../../http/api-error.js';
import { calculateDistanceM, type Point } from '../../utils/geo.js';
import { WORLD_RULES } from '../worlds/worlds.rules.js';

export const PUZZLE_TYPES = ['choice', 'text', 'photo'] as const;

interface CheckpointContent extends Point {
  title: string;
  story: string;
  puzzleType: (typeof PUZZLE_TYPES)[number];
  prompt: string;
  options: string[];
  correctIndex: number;
  answerHashes: string[];
}

/** The sum of the straight lines between consecutive points. */
export function calculateRouteLengthM(points: Point[]): number {
  return Math.round(
    sumBy(points, (point, index) => calculateDistanceM(points[index - 1] ?? point, point)),
  );
}

function listIncompleteFields(checkpoint: CheckpointContent): string[] {
  const { puzzleType, options } = checkpoint;
  const isIncompleteByField = {
    title: checkpoint.title === '',
    story: checkpoint.story === '',
    'puzzle.prompt': checkpoint.prompt === '',
    'puzzle.options':
      puzzleType === 'choice' &&
      (options.length < WORLD_RULES.minOptionCount || options.includes('')),
    'puzzle.correctIndex': puzzleType === 'choice' && checkpoint.correctIndex >= options.length,
    'puzzle.answerHashes': puzzleType === 'text' && checkpoint.answerHashes.length === 0,
  };
  return Object.entries(isIncompleteByField)
    .filter(([, isIncomplete]) => isIncomplete)
    .map(([field]) => field);
}

function assertCheckpointCount(checkpointCount: number): void {
  // The request schema enforces `maxCheckpointCount`, for drafts too.
  if (checkpointCount < WORLD_RULES.minCheckpointCount) {
    throw new ApiError(
      'checkpoint_count_invalid',
      `At least ${WORLD_RULES.minCheckpointCount} checkpoints are required, received checkpointCount=${checkpointCount}`,
      { fields: ['checkpoints'] },
    );
  }
}

function assertCheckpointSpacing(points: Point[]): void {
  const { minCheckpointSpacingM } = WORLD_RULES;
  const fields = points.flatMap((point, index) => {
    const isTooClose = points.some(
      (other, otherIndex) =>
        otherIndex !== index && calculateDistanceM(point, other) < minCheckpointSpacingM,
    );
    return isTooClose ? [`checkpoints.${index}`] : [];
  });
  if (fields.length > 0) {
    throw new ApiError(
      'checkpoint_spacing_invalid',
      `fields=${fields.join(',')} are closer than minCheckpointSpacingM=${minCheckpointSpacingM}`,
      { fields },
    );
  }
}

/** The publishing rules. A draft may break them, so that unfinished work can be saved. */
export function assertPublishable(checkpoints: CheckpointContent[]): void {
  assertCheckpointCount(checkpoints.length);
  assertCheckpointSpacing(checkpoints);
  const fields = checkpoints.flatMap((checkpoint, index) =>
    listIncompleteFields(checkpoint).map((field) => `checkpoints.${index}.${field}`),
  );
  if (fields.length > 0) {
    throw new ApiError('checkpoint_incomplete', `fields=${fields.join(',')} are incomplete`, {
      fields,
    });
  }
}
