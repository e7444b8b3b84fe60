import { defineRoute, toCreationReply } from '../../http/route.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { commentCreationSchema, commentSchema } from './comments.schemas.js';
import { createComment, deleteComment, listComments } from './comments.service.js';

export const commentRoutes = [
  defineRoute(
    {
      operationId: 'createComment',
      summary: 'Comment on a live pin',
      method: 'post',
      path: '/pins/{id}/comments',
      access: 'member',
      params: idParamsSchema,
      body: commentCreationSchema,
      responses: { 200: commentSchema, 201: commentSchema },
    },
    async ({ context, user, params, body }) =>
      toCreationReply(await createComment(context, user.id, params.id, body)),
  ),
  defineRoute(
    {
      operationId: 'listComments',
      summary: 'List the comments of a pin, newest first',
      method: 'get',
      path: '/pins/{id}/comments',
      access: 'optional',
      params: idParamsSchema,
      query: pageQuerySchema,
      responses: { 200: createPageSchema(commentSchema) },
    },
    async ({ context, user, params, query }) => ({
      status: 200,
      body: await listComments(context, user, params.id, query),
    }),
  ),
  defineRoute(
    {
      operationId: 'deleteComment',
      summary: 'Delete a comment as its author',
      method: 'delete',
      path: '/comments/{id}',
      access: 'account',
      params: idParamsSchema,
      responses: { 204: null },
    },
    async ({ context, user, params }) => {
      await deleteComment(context, user.id, params.id);
      return { status: 204 };
    },
  ),
];
