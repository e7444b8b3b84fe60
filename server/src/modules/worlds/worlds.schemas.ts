import { z } from 'zod';
import { createTextSchema, idSchema, localeSchema } from '../../http/schemas.js';
import { checkpointSchema, editorCheckpointSchema } from '../checkpoints/checkpoints.schemas.js';
import { authorSchema } from '../users/users.schemas.js';
import { WORLD_RULES, WORLD_STATUSES } from './worlds.rules.js';

const worldFieldsSchema = z.object({
  title: createTextSchema(WORLD_RULES.minTitleLength, WORLD_RULES.maxTitleLength),
  description: createTextSchema(0, WORLD_RULES.maxDescriptionLength),
  locale: localeSchema,
  epilogue: createTextSchema(0, WORLD_RULES.maxEpilogueLength).optional(),
  coverPhotoId: idSchema.nullish(),
});

export const worldInputSchema = worldFieldsSchema.extend({ id: idSchema });
export const worldChangesSchema = worldFieldsSchema.partial();

const progressSchema = z
  .object({
    unlockedCheckpointIds: z.array(z.uuid()),
    startedAt: z.date(),
    completedAt: z.date().nullable(),
  })
  .meta({ id: 'Progress' });

const worldBaseSchema = z.object({
  id: z.uuid(),
  creatorId: z.uuid().nullable(),
  creator: z
    .union([authorSchema, z.null()])
    .meta({ description: 'Null for a former explorer, and when `isOfficial`.' }),
  isOfficial: z.boolean().meta({ description: 'Written by Quanh.' }),
  isFeatured: z.boolean(),
  isMine: z.boolean(),
  title: z.string(),
  description: z.string(),
  coverUrl: z.string().nullable(),
  coverThumbnailUrl: z.string().nullable(),
  locale: localeSchema,
  status: z.enum(WORLD_STATUSES).meta({ id: 'WorldStatus' }),
  lat: z.number().nullable().meta({ description: 'Of the first checkpoint.' }),
  lng: z.number().nullable(),
  cityId: z.string().nullable().meta({ description: 'The nearest city of `GET /config`.' }),
  checkpointCount: z.int(),
  routeLengthM: z.int(),
  durationMinutes: z.int(),
  rewardsLeft: z.int(),
  playerCount: z.int(),
  progress: z.union([progressSchema, z.null()]).meta({ description: 'Null until I start it.' }),
  shareUrl: z.string(),
  createdAt: z.date(),
});

export const worldSchema = worldBaseSchema.meta({ id: 'World' });

export const worldSectionsSchema = z
  .object({
    inProgress: z.array(worldSchema),
    featured: z.array(worldSchema),
    nearby: z.array(worldSchema),
  })
  .meta({ id: 'WorldSections' });

export const worldDetailSchema = worldBaseSchema
  .extend({
    epilogue: z.string().nullable().meta({ description: 'Null until I complete the World.' }),
    checkpoints: z.array(checkpointSchema),
  })
  .meta({ id: 'WorldDetail' });

export const editorWorldSchema = worldBaseSchema
  .extend({
    epilogue: z.string(),
    coverPhotoId: z.uuid().nullable(),
    completedCount: z.int(),
    checkpoints: z.array(editorCheckpointSchema),
  })
  .meta({ id: 'EditorWorld' });

export type WorldInput = z.output<typeof worldInputSchema>;
export type WorldChanges = z.output<typeof worldChangesSchema>;
export type World = z.output<typeof worldSchema>;
export type WorldSections = z.output<typeof worldSectionsSchema>;
export type WorldDetail = z.output<typeof worldDetailSchema>;
export type EditorWorld = z.output<typeof editorWorldSchema>;
