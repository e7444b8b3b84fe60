import { defineRoute, toCreationReply } from '../../http/route.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { pinSchema } from '../pins/pins.schemas.js';
import { createFollowSchema, followSchema, updateFollowSchema } from './follows.schemas.js';
import {
  createFollow,
  deleteFollow,
  getFollow,
  listFollowPins,
  listFollows,
  updateFollow,
} from './follows.service.js';

export const followRoutes = [
  defineRoute(
    {
      operationId: 'createFollow',
      summary: 'Follow an area',
      method: 'post',
      path: '/follows',
      access: 'account',
      body: createFollowSchema,
      responses: { 200: followSchema, 201: followSchema },
    },
    async ({ context, user, body }) => toCreationReply(await createFollow(context, user.id, body)),
  ),
  defineRoute(
    {
      operationId: 'listFollows',
      summary: 'List my followed areas, newest first',
      method: 'get',
      path: '/follows',
      access: 'account',
      responses: { 200: createPageSchema(followSchema) },
    },
    async ({ context, user }) => ({ status: 200, body: await listFollows(context, user.id) }),
  ),
  defineRoute(
    {
      operationId: 'getFollow',
      summary: 'Get one of my followed areas',
      method: 'get',
      path: '/follows/{id}',
      access: 'account',
      params: idParamsSchema,
      responses: { 200: followSchema },
    },
    async ({ context, user, params }) => ({
      status: 200,
      body: await getFollow(context, user.id, params.id),
    }),
  ),
  defineRoute(
    {
      operationId: 'updateFollow',
      summary: 'Change a followed area',
      method: 'patch',
      path: '/follows/{id}',
      access: 'account',
      params: idParamsSchema,
      body: updateFollowSchema,
      responses: { 200: followSchema },
    },
    async ({ context, user, params, body }) => ({
      status: 200,
      body: await updateFollow(context, user.id, params.id, body),
    }),
  ),
  defineRoute(
    {
      operationId: 'deleteFollow',
      summary: 'Stop following an area',
      method: 'delete',
      path: '/follows/{id}',
      access: 'account',
      params: idParamsSchema,
      responses: { 204: null },
    },
    async ({ context, user, params }) => {
      await deleteFollow(context, user.id, params.id);
      return { status: 204 };
    },
  ),
  defineRoute(
    {
      operationId: 'listFollowPins',
      summary: 'List the live pins of a followed area, newest first',
      method: 'get',
      path: '/follows/{id}/pins',
      access: 'account',
      params: idParamsSchema,
      query: pageQuerySchema,
      responses: { 200: createPageSchema(pinSchema) },
    },
    async ({ context, user, params, query }) => ({
      status: 200,
      body: await listFollowPins(context, user, params.id, query),
    }),
  ),
];
