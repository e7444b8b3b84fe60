import { z } from 'zod';
import { createListParameter, idSchema, pointQuerySchema } from '../../http/schemas.js';
import { PLACE_RULES } from '../places/places.rules.js';
import { placeSchema } from '../places/places.schemas.js';
import { SURPRISE_REASONS } from './surprise.rules.js';

export const surpriseQuerySchema = pointQuerySchema.extend({
  excludeIds: createListParameter(idSchema, PLACE_RULES.maxSurpriseExcludeCount)
    .default([])
    .meta({ description: 'The places already suggested, oldest first.' }),
});

export const suggestionSchema = z
  .object({
    place: placeSchema,
    reason: z.object({ code: z.enum(SURPRISE_REASONS), activity7d: z.int(), memoryCount: z.int() }),
    walkingDistanceM: z.int(),
    walkingMinutes: z.int(),
    isRepeat: z
      .boolean()
      .meta({ description: 'Every candidate is in `excludeIds`: start that list again.' }),
  })
  .meta({ id: 'Suggestion' });

export type SurpriseQuery = z.output<typeof surpriseQuerySchema>;
export type Suggestion = z.output<typeof suggestionSchema>;
