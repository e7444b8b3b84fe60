import { sendCompressedBody } from '../../http/compressed-body.js';
import { defineRawRoute } from '../../http/route.js';
import { tileAddressSchema, tileQuerySchema, tileSchema } from './tiles.schemas.js';
import { getTileBody } from './tiles.service.js';

export const tileRoutes = [
  defineRawRoute(
    {
      operationId: 'getTile',
      summary: 'Get the markers and clusters of a 512 px Web Mercator tile',
      method: 'get',
      path: '/tiles/{z}/{x}/{y}',
      access: 'public',
      params: tileAddressSchema,
      query: tileQuerySchema,
      responses: { 200: tileSchema, 304: null },
    },
    async ({ context, params, query, request }, response) => {
      sendCompressedBody(request, response, await getTileBody(context, params, query.timestamp));
    },
  ),
];
