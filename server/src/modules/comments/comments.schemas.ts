import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { PIN_RULES } from '../pins/pins.rules.js';
import { authorSchema } from '../users/users.schemas.js';

export const commentSchema = z
  .object({
    id: z.uuid(),
    pinId: z.uuid(),
    authorId: z.uuid().nullable(),
    author: z.union([authorSchema, z.null()]).meta({ description: 'Null for a former explorer.' }),
    body: z.string(),
    createdAt: z.date(),
    isMine: z.boolean(),
  })
  .meta({ id: 'Comment' });

export const commentCreationSchema = z.object({
  id: idSchema,
  body: createTextSchema(1, PIN_RULES.maxCommentLength),
});

export type Comment = z.output<typeof commentSchema>;
export type CommentCreation = z.output<typeof commentCreationSchema>;
