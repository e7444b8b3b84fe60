import { z } from 'zod';
import { createNumberParameter, pointQuerySchema } from '../../http/schemas.js';
import { FLOOD_HISTORY_RULES } from './flood-history.rules.js';

const { defaultRadiusM, maxRadiusM } = FLOOD_HISTORY_RULES;

export const floodHistoryQuerySchema = pointQuerySchema.extend({
  radiusM: createNumberParameter(z.number().min(1).max(maxRadiusM)).default(defaultRadiusM),
});

const floodHistorySchema = z
  .object({
    periodDays: z.int(),
    floodedDayCount: z.int(),
    peakWindow: z
      .object({ startHour: z.int(), endHour: z.int() })
      .meta({ description: "Hours from 0 to 23 in the city's time zone." }),
  })
  .meta({ id: 'FloodHistory' });

export const floodHistoryResponseSchema = z.object({
  history: z
    .union([floodHistorySchema, z.null()])
    .meta({ description: 'Null below three flooded days.' }),
});

export type FloodHistory = z.output<typeof floodHistorySchema>;
