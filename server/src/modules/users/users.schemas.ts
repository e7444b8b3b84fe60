import { z } from 'zod';
import { localeSchema } from '../../http/schemas.js';

/** The public part of a user, shown beside their content. */
export const authorSchema = z
  .object({
    id: z.uuid().nullable().meta({ description: 'Null on an expired pin.' }),
    displayName: z.string().nullable().meta({ description: 'Null on an expired pin.' }),
    avatarUrl: z.string().nullable(),
    level: z.int(),
  })
  .meta({ id: 'Author' });

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    locale: localeSchema,
    invisible: z.boolean(),
    hasChosenVisibility: z.boolean(),
    xp: z.int(),
    level: z.int(),
    levelStartXp: z.int(),
    nextLevelXp: z.int(),
    role: z.enum(['user', 'moderator']),
    isSuspended: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'User' });

export type Author = z.output<typeof authorSchema>;
export type User = z.output<typeof userSchema>;
