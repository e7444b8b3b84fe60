import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getPin } from './pin-views.service.js';
import { pinSchema } from './pins.schemas.js';

export const pinRoutes = [
  defineRoute(
    {
      operationId: 'getPin',
      summary: 'Get a pin',
      method: 'get',
      path: '/pins/{id}',
      access: 'optional',
      params: idParamsSchema,
      responses: { 200: pinSchema },
    },
    async ({ context, user, params }) => ({
      status: 200,
      body: await getPin(context, user, params.id),
    }),
  ),
];
