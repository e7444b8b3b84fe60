import { z } from 'zod';
import { createTextSchema, idSchema, localeSchema } from '../../http/schemas.js';
import { USER_RULES } from './users.rules.js';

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

export const displayNameSchema = createTextSchema(
  USER_RULES.minDisplayNameLength,
  USER_RULES.maxDisplayNameLength,
);

export const profileChangesSchema = z.object({
  displayName: displayNameSchema.optional(),
  locale: localeSchema.optional(),
  avatarPhotoId: idSchema.nullish().meta({ description: 'Null removes the avatar.' }),
  invisible: z.boolean().optional(),
});

export type ProfileChanges = z.output<typeof profileChangesSchema>;
export type Author = z.output<typeof authorSchema>;
export type User = z.output<typeof userSchema>;
