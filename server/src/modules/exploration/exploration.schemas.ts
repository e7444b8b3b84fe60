import { z } from 'zod';
import { achievementSchema } from '../achievements/achievements.schemas.js';
import { EXPLORATION_RULES } from './exploration.rules.js';

const cellIdSchema = z
  .string()
  .length(EXPLORATION_RULES.geohashPrecision)
  .regex(/^[0-9b-hjkmnp-z]+$/, 'expected a lower-case geohash');

export const addExploredCellsSchema = z
  .object({
    cells: z
      .array(z.object({ cellId: cellIdSchema, day: z.iso.date() }))
      .min(1)
      .max(EXPLORATION_RULES.maxCellsPerRequest),
  })
  .meta({ id: 'AddExploredCellsRequest' });

export const explorationGainSchema = z
  .object({ newCellCount: z.int(), awardedXp: z.int() })
  .meta({ id: 'ExplorationGain' });

export const exploredCellsSchema = z
  .object({ cellIds: z.array(z.string()) })
  .meta({ id: 'ExploredCells' });

export const explorationSummarySchema = z
  .object({
    cellCount: z.int(),
    exploredKm2: z.number(),
    pinCount: z.int(),
    completedWorldCount: z.int(),
    achievements: z.array(achievementSchema),
  })
  .meta({ id: 'ExplorationSummary' });

export type AddExploredCellsRequest = z.output<typeof addExploredCellsSchema>;
export type ExplorationGain = z.output<typeof explorationGainSchema>;
export type ExplorationSummary = z.output<typeof explorationSummarySchema>;
