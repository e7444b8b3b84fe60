import { defineRoute } from '../../http/route.js';
import { pointQuerySchema } from '../../http/schemas.js';
import { pinPageSchema } from '../pins/pins.schemas.js';
import { floodHistoryQuerySchema, floodHistoryResponseSchema } from './hazards.schemas.js';
import { getFloodHistory, listHazards } from './hazards.service.js';

export const hazardRoutes = [
  defineRoute(
    {
      operationId: 'listHazards',
      summary: 'List the current traffic, flooding and alert pins within 200 m',
      method: 'get',
      path: '/pins/hazards',
      access: 'optional',
      query: pointQuerySchema,
      responses: { 200: pinPageSchema },
    },
    async ({ context, user, query }) => ({
      status: 200,
      body: await listHazards(context, user?.id, query),
    }),
  ),
  defineRoute(
    {
      operationId: 'getFloodHistory',
      summary: 'Get the flooded days of the last 30 around a point, and their most common hours',
      method: 'get',
      path: '/flood-history',
      access: 'public',
      query: floodHistoryQuerySchema,
      responses: { 200: floodHistoryResponseSchema },
    },
    async ({ context, query }) => ({
      status: 200,
      body: { history: await getFloodHistory(context, query) },
    }),
  ),
];
