import { z } from 'zod';
import { pointSchema } from '../../http/schemas.js';
import { authorSchema } from '../users/users.schemas.js';
import { FLOOD_DEPTHS, PIN_CATEGORIES, PIN_STATUSES } from './pins.rules.js';

export const pinCategorySchema = z.enum(PIN_CATEGORIES).meta({ id: 'PinCategory' });
export const floodDepthSchema = z.enum(FLOOD_DEPTHS).meta({ id: 'FloodDepth' });

export const pinSchema = pointSchema
  .extend({
    id: z.uuid(),
    authorId: z.uuid().nullable(),
    author: z.union([authorSchema, z.null()]).meta({ description: 'Null for a former explorer.' }),
    category: pinCategorySchema,
    title: z.string(),
    body: z.string(),
    photoUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    geohash: z.string(),
    placeId: z.uuid().nullable(),
    communityId: z.uuid().nullable(),
    eventAt: z.date().nullable(),
    createdAt: z.date(),
    expiresAt: z.date(),
    editedAt: z.date().nullable(),
    lastActivityAt: z.date(),
    confirmCount: z.int(),
    commentCount: z.int(),
    reportCount: z.int(),
    floodDepth: z.union([floodDepthSchema, z.null()]),
    floodDepthAt: z.date().nullable(),
    isProbablyCleared: z.boolean(),
    status: z.enum(PIN_STATUSES),
    isMine: z.boolean(),
    hasConfirmed: z.boolean(),
    hasVotedGone: z.boolean(),
  })
  .meta({ id: 'Pin' });

export type Pin = z.output<typeof pinSchema>;
