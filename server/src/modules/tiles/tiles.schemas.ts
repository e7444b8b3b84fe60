import { z } from 'zod';
import {
  createNumberParameter,
  latSchema,
  lngSchema,
  pointSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { floodDepthSchema, pinCategorySchema } from '../pins/pins.schemas.js';
import { TILE_RULES } from './tiles.rules.js';

const MAX_BOUNDS_SPAN_DEGREES = 5;

export const tileAddressSchema = z
  .object({
    z: createNumberParameter(z.int().min(TILE_RULES.minZoom).max(TILE_RULES.maxZoom)),
    x: createNumberParameter(z.int().nonnegative()),
    y: createNumberParameter(z.int().nonnegative()),
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be less than 2^z');

export const tileQuerySchema = z.object({
  timestamp: timestampSchema.optional().meta({
    description:
      'Absent: live pins. Past: the pins that were live then. Future: the pins whose eventAt is on that day.',
  }),
});

export const boundsQuerySchema = z
  .object({
    west: createNumberParameter(lngSchema),
    south: createNumberParameter(latSchema),
    east: createNumberParameter(lngSchema),
    north: createNumberParameter(latSchema),
  })
  .refine(
    ({ west, south, east, north }) =>
      [east - west, north - south].every((span) => span > 0 && span <= MAX_BOUNDS_SPAN_DEGREES),
    `east - west and north - south must be above 0 and at most ${MAX_BOUNDS_SPAN_DEGREES}`,
  );

const markerSchema = pointSchema
  .extend({
    id: z.uuid(),
    category: pinCategorySchema,
    createdAt: z.date(),
    expiresAt: z.date(),
    eventAt: z.date().optional(),
    authorId: z.uuid().optional().meta({ description: 'In live tiles only.' }),
    floodDepth: floodDepthSchema.optional(),
    isProbablyCleared: z.boolean().optional(),
  })
  .meta({ id: 'PinMarker' });

const clusterSchema = pointSchema
  .extend({ pinCount: z.int(), categoryCounts: z.partialRecord(pinCategorySchema, z.int()) })
  .meta({ id: 'PinCluster' });

export const tileSchema = z
  .object({ pins: z.array(markerSchema), clusters: z.array(clusterSchema) })
  .meta({ id: 'Tile', description: 'Each pin is in `pins` or counted in exactly one cluster.' });

export type PinMarker = z.output<typeof markerSchema>;
export type PinCluster = z.output<typeof clusterSchema>;
export type Tile = z.output<typeof tileSchema>;
