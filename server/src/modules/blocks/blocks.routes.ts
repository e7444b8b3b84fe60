import { defineRoute } from '../../http/route.js';
import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { blockSchema } from './blocks.schemas.js';
import { blockUser, listBlocks, unblockUser } from './blocks.service.js';

export const blockRoutes = [
  defineRoute(
    {
      operationId: 'listBlocks',
      summary: 'List all the users whom I have blocked',
      method: 'get',
      path: '/blocks',
      access: 'account',
      responses: { 200: createPageSchema(blockSchema) },
    },
    async ({ context, user }) => ({ status: 200, body: await listBlocks(context, user.id) }),
  ),
  defineRoute(
    {
      operationId: 'blockUser',
      summary: 'Block the user with this id',
      method: 'put',
      path: '/blocks/{id}',
      access: 'account',
      params: idParamsSchema,
      responses: { 204: null },
    },
    async ({ context, user, params }) => {
      await blockUser(context, user.id, params.id);
      return { status: 204 };
    },
  ),
  defineRoute(
    {
      operationId: 'unblockUser',
      summary: 'Unblock the user with this id',
      method: 'delete',
      path: '/blocks/{id}',
      access: 'account',
      params: idParamsSchema,
      responses: { 204: null },
    },
    async ({ context, user, params }) => {
      await unblockUser(context, user.id, params.id);
      return { status: 204 };
    },
  ),
];
