import { defineRoute } from '../../http/route.js';
import { searchQuerySchema, searchResultsSchema } from './search.schemas.js';
import { searchMap } from './search.service.js';

export const searchRoutes = [
  defineRoute(
    {
      operationId: 'searchMap',
      summary: 'Search place names and the titles of live pins, nearest and best first',
      method: 'get',
      path: '/search',
      access: 'optional',
      query: searchQuerySchema,
      responses: { 200: searchResultsSchema },
    },
    async ({ context, user, query }) => ({
      status: 200,
      body: await searchMap(context, user, query),
    }),
  ),
];
