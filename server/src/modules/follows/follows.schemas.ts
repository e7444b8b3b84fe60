import { z } from 'zod';
import { createTextSchema, idSchema, pointSchema } from '../../http/schemas.js';
import { PIN_CATEGORIES } from '../pins/pins.rules.js';
import { pinCategorySchema } from '../pins/pins.schemas.js';
import { FOLLOW_RULES } from './follows.rules.js';

const followFieldsSchema = pointSchema.extend({
  label: createTextSchema(1, FOLLOW_RULES.maxLabelLength),
  radiusM: z.int().min(FOLLOW_RULES.minRadiusM).max(FOLLOW_RULES.maxRadiusM),
  categories: z
    .array(pinCategorySchema)
    .max(PIN_CATEGORIES.length)
    .meta({ description: 'Empty means all.' }),
  notify: z.boolean(),
});

export const createFollowSchema = followFieldsSchema.extend({
  id: idSchema,
  notify: z.boolean().default(true),
  placeId: idSchema.nullish(),
});

export const updateFollowSchema = followFieldsSchema.partial();

export const followSchema = pointSchema
  .extend({
    id: z.uuid(),
    userId: z.uuid(),
    label: z.string(),
    radiusM: z.int(),
    categories: z.array(pinCategorySchema),
    notify: z.boolean(),
    placeId: z.uuid().nullable(),
    pinCount: z
      .int()
      .meta({ description: 'Live pins of its categories, up to `follow.maxPinCount`.' }),
    hazardCount: z.int().meta({ description: 'The traffic, flooding and alert pins among them.' }),
    createdAt: z.date(),
  })
  .meta({ id: 'Follow' });

export type CreateFollowRequest = z.output<typeof createFollowSchema>;
export type UpdateFollowRequest = z.output<typeof updateFollowSchema>;
export type Follow = z.output<typeof followSchema>;
