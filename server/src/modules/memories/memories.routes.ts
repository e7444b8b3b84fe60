import { defineRoute, toCreationReply } from '../../http/route.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { createMemorySchema, memorySchema } from './memories.schemas.js';
import { createMemory, deleteMemory, listMemories } from './memories.service.js';

export const memoryRoutes = [
  defineRoute(
    {
      operationId: 'listMemories',
      summary: 'List the memories of a place, newest first',
      method: 'get',
      path: '/places/{id}/memories',
      access: 'optional',
      params: idParamsSchema,
      query: pageQuerySchema,
      responses: { 200: createPageSchema(memorySchema) },
    },
    async ({ context, user, params, query }) => ({
      status: 200,
      body: await listMemories(context, user, params.id, query),
    }),
  ),
  defineRoute(
    {
      operationId: 'createMemory',
      summary: 'Add a memory with text, a photo or both to a place',
      method: 'post',
      path: '/places/{id}/memories',
      access: 'member',
      params: idParamsSchema,
      body: createMemorySchema,
      responses: { 200: memorySchema, 201: memorySchema },
    },
    async ({ context, user, params, body }) =>
      toCreationReply(await createMemory(context, user, params.id, body)),
  ),
  defineRoute(
    {
      operationId: 'deleteMemory',
      summary: "Delete one of the user's memories",
      method: 'delete',
      path: '/memories/{id}',
      access: 'account',
      params: idParamsSchema,
      responses: { 204: null },
    },
    async ({ context, user, params }) => {
      await deleteMemory(context, user, params.id);
      return { status: 204 };
    },
  ),
];
