import { defineRoute } from '../../http/route.js';
import { boundsQuerySchema } from '../tiles/tiles.schemas.js';
import { activityHistogramSchema } from './activity.schemas.js';
import { getActivityHistogram } from './activity.service.js';

export const activityRoutes = [
  defineRoute(
    {
      operationId: 'getActivityHistogram',
      summary: 'Count the pins around a bounding box for each day of the Time Machine range',
      method: 'get',
      path: '/activity-histogram',
      access: 'public',
      query: boundsQuerySchema,
      responses: { 200: activityHistogramSchema },
    },
    async ({ context, query }) => ({
      status: 200,
      body: await getActivityHistogram(context, query),
    }),
  ),
];
