import { pick } from 'es-toolkit';
import type { CheckpointRow, RewardRow } from '../../db/schema/worlds.js';
import type {
  Checkpoint,
  CheckpointInput,
  EditorCheckpoint,
  Puzzle,
} from './checkpoints.schemas.js';

export function toCheckpointRow(
  input: CheckpointInput,
  relations: Pick<CheckpointRow, 'worldId' | 'order' | 'rewardId'>,
): CheckpointRow {
  const { puzzle } = input;
  return {
    ...pick(input, ['id', 'title', 'lat', 'lng', 'radiusM', 'story']),
    ...relations,
    hint: input.hint ?? '',
    puzzleType: puzzle.type,
    prompt: puzzle.prompt,
    options: puzzle.type === 'choice' ? puzzle.options : [],
    correctIndex: puzzle.type === 'choice' ? puzzle.correctIndex : 0,
    answerHashes: puzzle.type === 'text' ? puzzle.answerHashes : [],
  };
}

/** What a player may see: never an answer, and no text of a locked checkpoint. */
export function toCheckpoint(
  row: CheckpointRow,
  status: Pick<Checkpoint, 'state' | 'hasReward'>,
): Checkpoint {
  const outline = { ...pick(row, ['id', 'order', 'lat', 'lng', 'radiusM']), ...status };
  if (status.state === 'locked')
    return { ...outline, title: null, story: null, hint: null, puzzle: null };
  return {
    ...outline,
    title: row.title,
    story: row.story,
    hint: row.hint === '' ? null : row.hint,
    puzzle: { type: row.puzzleType, prompt: row.prompt, options: row.options },
  };
}

function toPuzzle({ puzzleType: type, prompt, ...row }: CheckpointRow): Puzzle {
  switch (type) {
    case 'choice':
      return { type, prompt, options: row.options, correctIndex: row.correctIndex };
    case 'text':
      return { type, prompt, answerHashes: row.answerHashes };
    case 'photo':
      return { type, prompt };
  }
}

export function toEditorCheckpoint(
  row: CheckpointRow,
  reward: RewardRow | undefined,
  reachedCount: number,
): EditorCheckpoint {
  return {
    ...row,
    puzzle: toPuzzle(row),
    reward: reward ? { ...reward, hasShopLink: reward.shopTokenHash !== null } : null,
    reachedCount,
  };
}

/** Every user text of `inputs`, by its request path. */
export function toTextByField(
  inputs: CheckpointInput[],
): Record<string, string | null | undefined> {
  const entries = inputs.flatMap(({ title, story, hint, puzzle, reward }, index) =>
    Object.entries({
      title,
      story,
      hint,
      'puzzle.prompt': puzzle.prompt,
      'puzzle.options': puzzle.type === 'choice' ? puzzle.options.join('\n') : null,
      'reward.shopName': reward?.shopName,
      'reward.offer': reward?.offer,
    }).map(([field, text]) => [`checkpoints.${index}.${field}`, text] as const),
  );
  return Object.fromEntries(entries);
}
