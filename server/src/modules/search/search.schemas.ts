import { z } from 'zod';
import { createTextSchema, pointQuerySchema } from '../../http/schemas.js';
import { pinSchema } from '../pins/pins.schemas.js';
import { PLACE_RULES } from '../places/places.rules.js';
import { nearbyPlaceSchema } from '../places/places.schemas.js';

export const searchQuerySchema = pointQuerySchema.extend({
  query: createTextSchema(1, PLACE_RULES.maxSearchQueryLength).overwrite((query) =>
    query.replace(/\s+/g, ' '),
  ),
});

export const searchResultsSchema = z
  .object({ places: z.array(nearbyPlaceSchema), pins: z.array(pinSchema) })
  .meta({ id: 'SearchResults' });

export type SearchQuery = z.output<typeof searchQuerySchema>;
export type SearchResults = z.output<typeof searchResultsSchema>;
