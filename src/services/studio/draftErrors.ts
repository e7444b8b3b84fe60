import type { CheckpointDraft, WorldDraft } from '../../models/worldDraft';
import { countCharacters } from '../../utils/text';
import type { AppConfig, ErrorCode, Problem } from '../api/generated';

type WorldRules = AppConfig['world'];

export type DraftField = keyof WorldDraft | keyof CheckpointDraft | 'point';

export interface DraftError {
  /** Null for a field of the World itself. */
  checkpointId: string | null;
  field: DraftField;
  code: ErrorCode | 'required' | 'tooShort' | 'tooLong' | 'outOfRange';
  limit?: number;
}

/** Errors, with the draft that they were found in. */
export interface DraftReview {
  draft: WorldDraft;
  errors: DraftError[];
}

type FieldError = Omit<DraftError, 'checkpointId'>;

function checkLength(field: DraftField, text: string, min: number, max: number): FieldError[] {
  const length = countCharacters(text);
  if (length < min) return [{ field, code: length === 0 ? 'required' : 'tooShort', limit: min }];
  return length > max ? [{ field, code: 'tooLong', limit: max }] : [];
}

function checkReward(checkpoint: CheckpointDraft, rules: WorldRules): FieldError[] {
  const quantity = Number(checkpoint.quantity);
  const limit = rules.maxRewardQuantity;
  const isInRange = Number.isInteger(quantity) && quantity >= 1 && quantity <= limit;
  return [
    ...checkLength('shopName', checkpoint.shopName, 1, rules.maxShopNameLength),
    ...checkLength('offer', checkpoint.offer, 1, rules.maxOfferLength),
    ...(isInRange ? [] : [{ field: 'quantity', code: 'outOfRange', limit } as const]),
  ];
}

function checkCheckpoint(checkpoint: CheckpointDraft, rules: WorldRules): DraftError[] {
  const options = checkpoint.puzzleType === 'choice' ? checkpoint.options : [];
  return [
    ...checkLength('title', checkpoint.title, 0, rules.maxCheckpointTitleLength),
    ...checkLength('story', checkpoint.story, 0, rules.maxStoryLength),
    ...checkLength('prompt', checkpoint.prompt, 0, rules.maxPromptLength),
    ...options.flatMap((option) => checkLength('options', option, 0, rules.maxOptionLength)),
    ...checkLength('hint', checkpoint.hint, 0, rules.maxHintLength),
    ...(checkpoint.hasReward ? checkReward(checkpoint, rules) : []),
  ].map((error) => ({ ...error, checkpointId: checkpoint.id }));
}

/** What the server would refuse even in a draft. The publishing rules are left to the server. */
export function listInputErrors(draft: WorldDraft, rules: WorldRules): DraftError[] {
  const worldErrors = [
    ...checkLength('title', draft.title, rules.minTitleLength, rules.maxTitleLength),
    ...checkLength('description', draft.description, 0, rules.maxDescriptionLength),
    ...checkLength('epilogue', draft.epilogue, 0, rules.maxEpilogueLength),
  ].map((error) => ({ ...error, checkpointId: null }));
  return [...worldErrors, ...draft.checkpoints.flatMap((item) => checkCheckpoint(item, rules))];
}

/** Reads paths such as `title`, `checkpoints.2` and `checkpoints.2.puzzle.options.0`. */
export function toDraftErrors({ code, fields = [] }: Problem, draft: WorldDraft): DraftError[] {
  return fields.map((path) => {
    const [root, index, ...segments] = path.split('.');
    const checkpoint = draft.checkpoints[Number(index)];
    if (!checkpoint) return { checkpointId: null, field: root as DraftField, code };
    const name = segments.filter((segment) => !/^\d+$/.test(segment)).at(-1) ?? 'point';
    const field = (name === 'answerHashes' ? 'answers' : name) as DraftField;
    return { checkpointId: checkpoint.id, field, code };
  });
}

/** The input that an error depends on, in a form that can be compared. */
function serializeInput(draft: WorldDraft, { checkpointId, field }: DraftError): string {
  if (field === 'checkpoints') return String(draft.checkpoints.length);
  if (field === 'point') return JSON.stringify(draft.checkpoints.map(({ lat, lng }) => [lat, lng]));
  const checkpoint = draft.checkpoints.find(({ id }) => id === checkpointId);
  const values: Partial<Record<DraftField, unknown>> = checkpointId ? { ...checkpoint } : draft;
  const isPuzzleField = field === 'options' || field === 'answers';
  const isRewardField = field === 'shopName' || field === 'offer' || field === 'quantity';
  return JSON.stringify([
    values[field],
    isPuzzleField && values.puzzleType,
    isRewardField && values.hasReward,
  ]);
}

/** The errors of `review` whose input is still the same in `draft`. */
export function listUnresolvedErrors(review: DraftReview, draft: WorldDraft): DraftError[] {
  return review.errors.filter(
    (error) => serializeInput(review.draft, error) === serializeInput(draft, error),
  );
}
