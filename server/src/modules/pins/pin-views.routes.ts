import { defineRoute } from '../../http/route.js';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { getPin, listDuplicatePins, listOwnPins, listPins } from './pin-views.service.js';
import {
  duplicateQuerySchema,
  pinListQuerySchema,
  pinPageSchema,
  pinSchema,
} from './pins.schemas.js';

export const pinViewRoutes = [
  defineRoute(
    {
      operationId: 'listPins',
      summary:
        'List the pins of a geohash box, live or at a timestamp, or the live pins with the given ids',
      method: 'get',
      path: '/pins',
      access: 'optional',
      query: pinListQuerySchema,
      responses: { 200: pinPageSchema },
    },
    async ({ context, user, query }) => ({
      status: 200,
      body: await listPins(context, user, query),
    }),
  ),
  defineRoute(
    {
      operationId: 'listDuplicatePins',
      summary: 'List the live pins of a category near a point, to confirm instead of posting',
      method: 'get',
      path: '/pins/duplicates',
      access: 'optional',
      query: duplicateQuerySchema,
      responses: { 200: pinPageSchema },
    },
    async ({ context, user, query }) => ({
      status: 200,
      body: await listDuplicatePins(context, user, query),
    }),
  ),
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
  defineRoute(
    {
      operationId: 'listMyPins',
      summary: 'List the pins of the signed-in user, expired and hidden ones included',
      method: 'get',
      path: '/me/pins',
      access: 'account',
      query: pageQuerySchema,
      responses: { 200: pinPageSchema },
    },
    async ({ context, user, query }) => ({
      status: 200,
      body: await listOwnPins(context, user, query),
    }),
  ),
];
