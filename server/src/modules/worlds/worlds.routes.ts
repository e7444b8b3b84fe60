import { defineRoute } from '../../http/route.js';
import { idParamsSchema, pointQuerySchema } from '../../http/schemas.js';
import { getWorldDetail, listWorlds } from './world-views.service.js';
import { worldDetailSchema, worldSectionsSchema } from './worlds.schemas.js';

export const worldRoutes = [
  defineRoute(
    {
      operationId: 'listWorlds',
      summary: 'List my Worlds in progress, and the featured and nearby ones, nearest first',
      method: 'get',
      path: '/worlds',
      access: 'optional',
      query: pointQuerySchema,
      responses: { 200: worldSectionsSchema },
    },
    async ({ context, user, query }) => ({
      status: 200,
      body: await listWorlds(context, user?.id, query),
    }),
  ),
  defineRoute(
    {
      operationId: 'getWorld',
      summary: 'Get a World with its checkpoints, as a player sees it',
      method: 'get',
      path: '/worlds/{id}',
      access: 'optional',
      params: idParamsSchema,
      responses: { 200: worldDetailSchema },
    },
    async ({ context, user, params }) => ({
      status: 200,
      body: await getWorldDetail(context, user, params.id),
    }),
  ),
];
