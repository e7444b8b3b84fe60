import { z } from 'zod';
import {
  createListParameter,
  createPageSchema,
  createTextSchema,
  devicePositionSchema,
  idSchema,
  pageQuerySchema,
  pointQuerySchema,
  pointSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { authorSchema } from '../users/users.schemas.js';
import { FLOOD_DEPTHS, PIN_CATEGORIES, PIN_RULES, PIN_STATUSES } from './pins.rules.js';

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
    photoId: z.uuid().nullable(),
    photoUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    shareUrl: z.string(),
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

export const pinPageSchema = createPageSchema(pinSchema);

const titleSchema = createTextSchema(PIN_RULES.minTitleLength, PIN_RULES.maxTitleLength);
const bodySchema = createTextSchema(0, PIN_RULES.maxBodyLength);

export const pinCreationSchema = pointSchema
  .extend({
    id: idSchema,
    category: pinCategorySchema,
    title: titleSchema,
    body: bodySchema.optional(),
    eventAt: timestampSchema.nullish(),
    photoId: idSchema.nullish(),
    communityId: idSchema.nullish(),
    floodDepth: floodDepthSchema.optional(),
    devicePosition: devicePositionSchema,
  })
  .meta({ id: 'PinCreation' });

export const pinUpdateSchema = pinCreationSchema.omit({ id: true }).partial().meta({
  id: 'PinUpdate',
  description:
    'category, lat, lng and eventAt are fixed after the first confirmation. A change of lat or lng requires devicePosition.',
});

const geohashSchema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9b-hjkmnp-z]{1,12}$/);

export const pinListQuerySchema = pageQuerySchema.extend({
  southWestGeohash: geohashSchema.optional(),
  northEastGeohash: geohashSchema.optional(),
  ids: createListParameter(idSchema, PIN_RULES.maxPinIdsPerRequest).optional(),
  categories: createListParameter(pinCategorySchema, PIN_CATEGORIES.length).optional(),
  timestamp: timestampSchema.optional().meta({
    description:
      'Lists the pins that the tiles of the box hold at this time, instead of the live ones.',
  }),
});

export const duplicateQuerySchema = pointQuerySchema.extend({ category: pinCategorySchema });

export type Pin = z.output<typeof pinSchema>;
export type PinCreation = z.output<typeof pinCreationSchema>;
export type PinUpdate = z.output<typeof pinUpdateSchema>;
export type PinListQuery = z.output<typeof pinListQuerySchema>;
