import { z } from 'zod';
import {
  createTextSchema,
  devicePositionSchema,
  idSchema,
  pointQuerySchema,
  pointSchema,
} from '../../http/schemas.js';
import { PLACE_RULES, PLACE_SOURCES, PLACE_TYPES } from './places.rules.js';

const placeNameSchema = createTextSchema(PLACE_RULES.minNameLength, PLACE_RULES.maxNameLength);

const placeTypeSchema = z.enum(PLACE_TYPES).meta({ id: 'PlaceType' });

const summaryShape = {
  ...pointSchema.shape,
  id: z.uuid(),
  name: z.string(),
  nameVi: z.string().nullable(),
  type: placeTypeSchema,
};

export const placeSummarySchema = z.object(summaryShape).meta({ id: 'PlaceSummary' });

export const nearbyPlaceSchema = z
  .object({ ...summaryShape, distanceM: z.number() })
  .meta({ id: 'NearbyPlace' });

export const placeSchema = z
  .object({
    ...summaryShape,
    geohash: z.string(),
    source: z.enum(PLACE_SOURCES),
    status: z.enum(['visible', 'hidden']),
    photoUrl: z.string().nullable().meta({ description: 'The latest memory photo.' }),
    thumbnailUrl: z.string().nullable(),
    activity7d: z.int().meta({ description: 'Pins, confirmations and memories of 7 days.' }),
    memoryCount: z.int(),
    isMine: z.boolean(),
  })
  .meta({ id: 'Place' });

const { lat, lng } = pointQuerySchema.shape;

export const placeBoundsQuerySchema = z.object({ west: lng, south: lat, east: lng, north: lat });

export const duplicatePlacesQuerySchema = pointQuerySchema.extend({ name: placeNameSchema });

export const createPlaceSchema = pointSchema
  .extend({
    id: idSchema,
    name: placeNameSchema,
    nameVi: placeNameSchema.optional(),
    type: placeTypeSchema,
    devicePosition: devicePositionSchema,
  })
  .meta({ id: 'CreatePlaceRequest' });

export type PlaceSummary = z.output<typeof placeSummarySchema>;
export type NearbyPlace = z.output<typeof nearbyPlaceSchema>;
export type Place = z.output<typeof placeSchema>;
export type CreatePlaceRequest = z.output<typeof createPlaceSchema>;
