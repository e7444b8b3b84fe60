import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { worldDetailSchema } from '../worlds/worlds.schemas.js';
import { unlockInputSchema, unlockResultSchema } from './progress.schemas.js';
import { startWorld } from './progress.service.js';
import { unlockCheckpoint } from './unlock.service.js';

export const progressRoutes = [
  defineRoute(
    {
      operationId: 'startWorld',
      summary: 'Start a World; starting again keeps my progress',
      method: 'post',
      path: '/worlds/{id}/start',
      access: 'member',
      params: idParamsSchema,
      responses: { 200: worldDetailSchema },
    },
    async ({ context, user, params }) => ({
      status: 200,
      body: await startWorld(context, user, params.id),
    }),
  ),
  defineRoute(
    {
      operationId: 'unlockCheckpoint',
      summary: 'Unlock the next checkpoint; a replay returns the first result',
      method: 'post',
      path: '/checkpoints/{id}/unlock',
      access: 'member',
      params: idParamsSchema,
      body: unlockInputSchema,
      responses: { 200: unlockResultSchema },
    },
    async ({ context, user, params, body }) => ({
      status: 200,
      body: await unlockCheckpoint(context, user.id, params.id, body),
    }),
  ),
];
