import { defineRoute } from '../../http/route.js';
import { pointQuerySchema } from '../../http/schemas.js';
import { presenceSchema, radarSchema } from './radar.schemas.js';
import { getRadar, updatePresence } from './radar.service.js';

export const radarRoutes = [
  defineRoute(
    {
      operationId: 'updatePresence',
      summary: "Store the user's grid cell and mood, unless the user is invisible",
      method: 'put',
      path: '/me/presence',
      access: 'member',
      body: presenceSchema,
      responses: { 204: null },
    },
    async ({ context, user, body }) => {
      await updatePresence(context, user, body);
      return { status: 204 };
    },
  ),
  defineRoute(
    {
      operationId: 'getRadar',
      summary: 'Get the groups of users, the mood and the top categories around a point',
      method: 'get',
      path: '/radar',
      access: 'account',
      query: pointQuerySchema,
      responses: { 200: radarSchema },
    },
    async ({ context, user, query }) => ({
      status: 200,
      body: await getRadar(context, user, query),
    }),
  ),
];
