import { defineRoute } from '../../http/route.js';
import { createPageSchema, pointQuerySchema } from '../../http/schemas.js';
import { pulseItemSchema } from './pulse.schemas.js';
import { listPulse } from './pulse.service.js';

export const pulseRoutes = [
  defineRoute(
    {
      operationId: 'listPulse',
      summary: 'List the newest 50 pins and anonymous confirmations within 3 km',
      method: 'get',
      path: '/pulse',
      access: 'optional',
      query: pointQuerySchema,
      responses: { 200: createPageSchema(pulseItemSchema) },
    },
    async ({ context, user, query }) => ({
      status: 200,
      body: await listPulse(context, user?.id, query),
    }),
  ),
];
