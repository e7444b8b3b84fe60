import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { PLACE_RULES } from '../places/places.rules.js';
import { authorSchema } from '../users/users.schemas.js';

export const memorySchema = z
  .object({
    id: z.uuid(),
    placeId: z.uuid(),
    authorId: z.uuid().nullable(),
    author: z.union([authorSchema, z.null()]).meta({ description: 'Null for a former explorer.' }),
    text: z.string(),
    photoUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    createdAt: z.date(),
    isMine: z.boolean(),
  })
  .meta({ id: 'Memory' });

export const createMemorySchema = z
  .object({
    id: idSchema,
    text: createTextSchema(0, PLACE_RULES.maxMemoryLength).default(''),
    photoId: idSchema.optional(),
  })
  .refine(({ text, photoId }) => text !== '' || photoId !== undefined, {
    path: ['text'],
    message: 'text or photoId is required',
  })
  .meta({ id: 'CreateMemoryRequest' });

export type Memory = z.output<typeof memorySchema>;
export type CreateMemoryRequest = z.output<typeof createMemorySchema>;
