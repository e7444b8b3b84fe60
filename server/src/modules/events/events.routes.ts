import { defineRawRoute } from '../../http/route.js';
import { eventQuerySchema, serverEventSchema } from './events.schemas.js';

export const eventRoutes = [
  defineRawRoute(
    {
      operationId: 'streamEvents',
      summary: "Stream changes of the listed tiles and the signed-in user's notifications",
      method: 'get',
      path: '/events',
      access: 'optional',
      query: eventQuerySchema,
      responses: {},
      openApi: {
        responses: {
          200: {
            description: 'Server-sent events. The name of each is the `type` in its JSON data.',
            content: { 'text/event-stream': { schema: serverEventSchema } },
          },
        },
      },
    },
    ({ context, user, query }, response) => {
      context.eventHub.openStream(response, user ? [user.id, ...query.tiles] : query.tiles);
    },
  ),
];
