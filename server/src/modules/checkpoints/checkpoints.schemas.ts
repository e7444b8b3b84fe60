import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { createTextSchema, idSchema, pointSchema } from '../../http/schemas.js';
import { rewardInputSchema, rewardSchema } from '../rewards/rewards.schemas.js';
import { WORLD_RULES } from '../worlds/worlds.rules.js';
import { PUZZLE_TYPES } from './checkpoints.rules.js';

const promptSchema = createTextSchema(0, WORLD_RULES.maxPromptLength);

export const optionIndexSchema = z
  .int()
  .min(0)
  .max(WORLD_RULES.maxOptionCount - 1);
export const answerHashSchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/)
  .meta({ description: 'SHA-256 of the normalized answer, in lowercase hexadecimal.' });

const puzzleSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('choice'),
      prompt: promptSchema,
      options: z
        .array(createTextSchema(0, WORLD_RULES.maxOptionLength))
        .max(WORLD_RULES.maxOptionCount),
      correctIndex: optionIndexSchema,
    }),
    z.object({
      type: z.literal('text'),
      prompt: promptSchema,
      answerHashes: z.array(answerHashSchema).max(WORLD_RULES.maxAnswerCount),
    }),
    z.object({ type: z.literal('photo'), prompt: promptSchema }),
  ])
  .meta({ id: 'Puzzle' });

const checkpointInputSchema = pointSchema
  .extend({
    id: idSchema,
    title: createTextSchema(0, WORLD_RULES.maxCheckpointTitleLength),
    radiusM: z.int().min(WORLD_RULES.minRadiusM).max(WORLD_RULES.maxRadiusM),
    story: createTextSchema(0, WORLD_RULES.maxStoryLength),
    hint: createTextSchema(0, WORLD_RULES.maxHintLength).nullish(),
    puzzle: puzzleSchema,
    reward: z.union([rewardInputSchema, z.null()]).optional(),
  })
  .meta({ id: 'CheckpointInput', description: 'Texts may be empty until the World is published.' });

export const checkpointsInputSchema = z.object({
  checkpoints: z
    .array(checkpointInputSchema)
    .max(WORLD_RULES.maxCheckpointCount)
    .refine(
      (items) => uniqBy(items, (item) => item.id).length === items.length,
      'ids must be unique',
    ),
});

const checkpointOutlineSchema = pointSchema.extend({
  id: z.uuid(),
  order: z.int().meta({ description: 'Starts at 1.' }),
  radiusM: z.int(),
});

const playerPuzzleSchema = z
  .object({
    type: z.enum(PUZZLE_TYPES).meta({ id: 'PuzzleType' }),
    prompt: z.string(),
    options: z.array(z.string()),
  })
  .meta({ id: 'PlayerPuzzle' });

export const checkpointSchema = checkpointOutlineSchema
  .extend({
    state: z.enum(['unlocked', 'next', 'locked']).meta({ id: 'CheckpointState' }),
    hasReward: z.boolean().meta({ description: 'Whether a reward is being issued here now.' }),
    title: z.string().nullable(),
    story: z.string().nullable(),
    hint: z.string().nullable(),
    puzzle: z.union([playerPuzzleSchema, z.null()]),
  })
  .meta({ id: 'Checkpoint', description: 'Title, story, hint and puzzle are null while locked.' });

export const editorCheckpointSchema = checkpointOutlineSchema
  .extend({
    title: z.string(),
    story: z.string(),
    hint: z.string(),
    puzzle: puzzleSchema,
    reward: z.union([rewardSchema, z.null()]),
    reachedCount: z.int().meta({ description: 'The number of players who unlocked it.' }),
  })
  .meta({ id: 'EditorCheckpoint' });

export type Puzzle = z.output<typeof puzzleSchema>;
export type CheckpointInput = z.output<typeof checkpointInputSchema>;
export type Checkpoint = z.output<typeof checkpointSchema>;
export type EditorCheckpoint = z.output<typeof editorCheckpointSchema>;
