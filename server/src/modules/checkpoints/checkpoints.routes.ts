import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { saveCheckpoints } from '../worlds/world-editor.service.js';
import { editorWorldSchema } from '../worlds/worlds.schemas.js';
import { checkpointsInputSchema } from './checkpoints.schemas.js';

export const checkpointRoutes = [
  defineRoute(
    {
      operationId: 'saveCheckpoints',
      summary: 'Replace the checkpoints of my World, in the order given',
      method: 'put',
      path: '/worlds/{id}/checkpoints',
      access: 'member',
      params: idParamsSchema,
      body: checkpointsInputSchema,
      responses: { 200: editorWorldSchema },
    },
    async ({ context, user, params, body }) => ({
      status: 200,
      body: await saveCheckpoints(context, user.id, params.id, body.checkpoints),
    }),
  ),
];
