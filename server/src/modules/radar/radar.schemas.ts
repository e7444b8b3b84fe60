import { z } from 'zod';
import { pointSchema } from '../../http/schemas.js';
import { pinCategorySchema } from '../pins/pins.schemas.js';
import { RADAR_RULES } from './radar.rules.js';

const moodSchema = z.int().min(RADAR_RULES.minMood).max(RADAR_RULES.maxMood);

export const presenceSchema = pointSchema
  .extend({
    mood: moodSchema
      .nullish()
      .meta({ description: 'Absent keeps the stored mood; null clears it.' }),
  })
  .meta({ id: 'PresenceRequest' });

const radarCellSchema = z
  .object({
    id: z.string(),
    lat: z.number().meta({ description: 'The centre of the cell, not the position of a user.' }),
    lng: z.number(),
    bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
    userCount: z.int(),
  })
  .meta({ id: 'RadarCell' });

export const radarSchema = z
  .object({
    userCount: z.int(),
    cells: z.array(radarCellSchema),
    moodScore: z.number().nullable(),
    myMood: moodSchema.nullable(),
    topCategories: z.array(z.object({ category: pinCategorySchema, count: z.int() })),
  })
  .meta({ id: 'Radar' });

export type PresenceRequest = z.output<typeof presenceSchema>;
export type Radar = z.output<typeof radarSchema>;
