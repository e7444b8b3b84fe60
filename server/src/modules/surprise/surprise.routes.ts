import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { suggestionSchema, surpriseQuerySchema } from './surprise.schemas.js';
import { suggestPlace } from './surprise.service.js';

export const surpriseRoutes = [
  defineRoute(
    {
      operationId: 'getSurprise',
      summary: 'Suggest a place to visit, or none when no place is nearby',
      method: 'get',
      path: '/surprise',
      access: 'optional',
      query: surpriseQuerySchema,
      responses: { 200: z.object({ suggestion: z.union([suggestionSchema, z.null()]) }) },
    },
    async ({ context, user, query }) => ({
      status: 200,
      body: { suggestion: await suggestPlace(context, user, query) },
    }),
  ),
];
