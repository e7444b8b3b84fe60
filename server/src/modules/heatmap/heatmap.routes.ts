import { defineRoute } from '../../http/route.js';
import { boundsQuerySchema } from '../tiles/tiles.schemas.js';
import { heatmapSchema } from './heatmap.schemas.js';
import { getHeatmap } from './heatmap.service.js';

export const heatmapRoutes = [
  defineRoute(
    {
      operationId: 'getHeatmap',
      summary: 'Get the weighted activity of the last 24 hours in a bounding box',
      method: 'get',
      path: '/heatmap',
      access: 'public',
      query: boundsQuerySchema,
      responses: { 200: heatmapSchema },
    },
    async ({ context, query }) => ({ status: 200, body: await getHeatmap(context, query) }),
  ),
];
