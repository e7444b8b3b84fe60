import type { Point } from '../../models/geo';
import type { CheckpointDraft, WorldDraft } from '../../models/worldDraft';
import type {
  CheckpointInput,
  EditorCheckpoint,
  EditorWorld,
  Locale,
  Puzzle,
} from '../api/generated';
import { hashAnswer, normalizeAnswer } from '../worlds/answerHash';

export const DEFAULT_RADIUS_M = 50;

export function createWorldDraft(id: string, locale: Locale): WorldDraft {
  return {
    id,
    locale,
    title: '',
    description: '',
    epilogue: '',
    coverPhotoId: null,
    coverUrl: null,
    checkpoints: [],
  };
}

export function createCheckpointDraft({
  id,
  lat,
  lng,
  radiusM,
}: Point & { id: string; radiusM: number }): CheckpointDraft {
  return {
    id,
    lat,
    lng,
    radiusM,
    title: '',
    story: '',
    hint: '',
    puzzleType: 'choice',
    prompt: '',
    options: ['', ''],
    correctIndex: 0,
    answers: [''],
    hiddenAnswerHashes: [],
    hasReward: false,
    shopName: '',
    offer: '',
    quantity: '',
    validUntil: '',
  };
}

function toCheckpointDraft(
  checkpoint: EditorCheckpoint,
  answerByHash: Map<string, string>,
): CheckpointDraft {
  const { title, story, hint, puzzle, reward } = checkpoint;
  return {
    ...createCheckpointDraft(checkpoint),
    title,
    story,
    hint,
    puzzleType: puzzle.type,
    prompt: puzzle.prompt,
    ...(puzzle.type === 'choice' && { options: puzzle.options, correctIndex: puzzle.correctIndex }),
    ...(puzzle.type === 'text' && {
      answers: puzzle.answerHashes.flatMap((hash) => answerByHash.get(hash) ?? []),
      hiddenAnswerHashes: puzzle.answerHashes.filter((hash) => !answerByHash.has(hash)),
    }),
    ...(reward && {
      hasReward: true,
      shopName: reward.shopName,
      offer: reward.offer,
      quantity: String(reward.quantity),
      validUntil: reward.validUntil,
    }),
  };
}

/** `knownAnswers` are the texts typed on this phone. They make the matching hashes readable. */
export function toWorldDraft(world: EditorWorld, knownAnswers: string[] = []): WorldDraft {
  const { id, title, description, epilogue, locale, coverPhotoId, coverUrl } = world;
  const answerByHash = new Map(knownAnswers.map((answer) => [hashAnswer(answer), answer]));
  const checkpoints = world.checkpoints.map((item) => toCheckpointDraft(item, answerByHash));
  return { id, title, description, epilogue, locale, coverPhotoId, coverUrl, checkpoints };
}

function toPuzzle(checkpoint: CheckpointDraft): Puzzle {
  const { puzzleType: type, prompt, options, correctIndex, answers } = checkpoint;
  if (type === 'choice') return { type, prompt, options, correctIndex };
  if (type === 'photo') return { type, prompt };
  // The hash of an empty answer would accept any input that is only punctuation.
  const hashes = answers.filter((answer) => normalizeAnswer(answer) !== '').map(hashAnswer);
  return {
    type,
    prompt,
    answerHashes: [...new Set([...checkpoint.hiddenAnswerHashes, ...hashes])],
  };
}

export function toCheckpointInput(checkpoint: CheckpointDraft): CheckpointInput {
  const { id, lat, lng, radiusM, title, story, hint } = checkpoint;
  const { hasReward, shopName, offer, quantity, validUntil } = checkpoint;
  return {
    id,
    lat,
    lng,
    radiusM,
    title,
    story,
    hint,
    puzzle: toPuzzle(checkpoint),
    reward: hasReward ? { shopName, offer, quantity: Number(quantity), validUntil } : null,
  };
}

export function moveCheckpoint(
  checkpoints: CheckpointDraft[],
  fromIndex: number,
  toIndex: number,
): CheckpointDraft[] {
  const reordered = [...checkpoints];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}

/** Keeps the same option correct. If that is the removed one, the first becomes correct. */
export function removeOption(
  { options, correctIndex }: CheckpointDraft,
  removedIndex: number,
): Pick<CheckpointDraft, 'options' | 'correctIndex'> {
  const shiftedIndex = correctIndex > removedIndex ? correctIndex - 1 : correctIndex;
  return {
    options: options.filter((_, index) => index !== removedIndex),
    correctIndex: correctIndex === removedIndex ? 0 : shiftedIndex,
  };
}
