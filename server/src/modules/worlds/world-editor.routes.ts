import { defineRoute, toCreationReply } from '../../http/route.js';
import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import {
  createWorld,
  editWorld,
  publishWorld,
  removeWorld,
  unpublishWorld,
} from './world-editor.service.js';
import { getEditorWorld, listMyWorlds } from './world-views.service.js';
import {
  editorWorldSchema,
  worldChangesSchema,
  worldInputSchema,
  worldSchema,
} from './worlds.schemas.js';

export const worldEditorRoutes = [
  defineRoute(
    {
      operationId: 'listMyWorlds',
      summary: 'List the Worlds that I created, newest first',
      method: 'get',
      path: '/me/worlds',
      access: 'account',
      responses: { 200: createPageSchema(worldSchema) },
    },
    async ({ context, user }) => ({ status: 200, body: await listMyWorlds(context, user.id) }),
  ),
  defineRoute(
    {
      operationId: 'createWorld',
      summary: 'Create a draft World',
      method: 'post',
      path: '/worlds',
      access: 'member',
      body: worldInputSchema,
      responses: { 200: editorWorldSchema, 201: editorWorldSchema },
    },
    async ({ context, user, body }) => toCreationReply(await createWorld(context, user.id, body)),
  ),
  defineRoute(
    {
      operationId: 'getEditorWorld',
      summary: 'Get my World with its answers, stock and player counts',
      method: 'get',
      path: '/worlds/{id}/editor',
      access: 'account',
      params: idParamsSchema,
      responses: { 200: editorWorldSchema },
    },
    async ({ context, user, params }) => ({
      status: 200,
      body: await getEditorWorld(context, user.id, params.id),
    }),
  ),
  defineRoute(
    {
      operationId: 'updateWorld',
      summary: 'Edit the title, texts, cover or language of my World',
      method: 'patch',
      path: '/worlds/{id}',
      access: 'member',
      params: idParamsSchema,
      body: worldChangesSchema,
      responses: { 200: editorWorldSchema },
    },
    async ({ context, user, params, body }) => ({
      status: 200,
      body: await editWorld(context, user.id, params.id, body),
    }),
  ),
  defineRoute(
    {
      operationId: 'publishWorld',
      summary: 'Publish my World',
      method: 'post',
      path: '/worlds/{id}/publish',
      access: 'member',
      params: idParamsSchema,
      responses: { 200: editorWorldSchema },
    },
    async ({ context, user, params }) => ({
      status: 200,
      body: await publishWorld(context, user.id, params.id),
    }),
  ),
  defineRoute(
    {
      operationId: 'unpublishWorld',
      summary: 'Return my World to a draft; players who started it may finish',
      method: 'post',
      path: '/worlds/{id}/unpublish',
      access: 'account',
      params: idParamsSchema,
      responses: { 200: editorWorldSchema },
    },
    async ({ context, user, params }) => ({
      status: 200,
      body: await unpublishWorld(context, user.id, params.id),
    }),
  ),
  defineRoute(
    {
      operationId: 'deleteWorld',
      summary: 'Delete my World; its badges and issued rewards stay in Wallets',
      method: 'delete',
      path: '/worlds/{id}',
      access: 'account',
      params: idParamsSchema,
      responses: { 204: null },
    },
    async ({ context, user, params }) => {
      await removeWorld(context, user.id, params.id);
      return { status: 204 };
    },
  ),
];
