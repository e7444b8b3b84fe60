import { defineRoute, toCreationReply } from '../../http/route.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { pinSchema } from '../pins/pins.schemas.js';
import {
  communityQuerySchema,
  communitySchema,
  createCommunitySchema,
} from './communities.schemas.js';
import {
  createCommunity,
  getCommunity,
  joinCommunity,
  leaveCommunity,
  listCommunities,
  listCommunityPins,
} from './communities.service.js';

export const communityRoutes = [
  defineRoute(
    {
      operationId: 'listCommunities',
      summary: 'List communities, largest first',
      method: 'get',
      path: '/communities',
      access: 'optional',
      query: communityQuerySchema,
      responses: { 200: createPageSchema(communitySchema) },
    },
    async ({ context, user, query }) => ({
      status: 200,
      body: await listCommunities(context, user, query),
    }),
  ),
  defineRoute(
    {
      operationId: 'createCommunity',
      summary: 'Create a community and join it',
      method: 'post',
      path: '/communities',
      access: 'member',
      body: createCommunitySchema,
      responses: { 200: communitySchema, 201: communitySchema },
    },
    async ({ context, user, body }) => toCreationReply(await createCommunity(context, user, body)),
  ),
  defineRoute(
    {
      operationId: 'getCommunity',
      summary: 'Get a community',
      method: 'get',
      path: '/communities/{id}',
      access: 'optional',
      params: idParamsSchema,
      responses: { 200: communitySchema },
    },
    async ({ context, user, params }) => ({
      status: 200,
      body: await getCommunity(context, user, params.id),
    }),
  ),
  defineRoute(
    {
      operationId: 'joinCommunity',
      summary: 'Join a community',
      method: 'put',
      path: '/communities/{id}/membership',
      access: 'member',
      params: idParamsSchema,
      responses: { 200: communitySchema },
    },
    async ({ context, user, params }) => ({
      status: 200,
      body: await joinCommunity(context, user, params.id),
    }),
  ),
  defineRoute(
    {
      operationId: 'leaveCommunity',
      summary: 'Leave a community',
      method: 'delete',
      path: '/communities/{id}/membership',
      access: 'account',
      params: idParamsSchema,
      responses: { 204: null },
    },
    async ({ context, user, params }) => {
      await leaveCommunity(context, user.id, params.id);
      return { status: 204 };
    },
  ),
  defineRoute(
    {
      operationId: 'listCommunityPins',
      summary: 'List the live pins tagged to a community, newest first',
      method: 'get',
      path: '/communities/{id}/pins',
      access: 'optional',
      params: idParamsSchema,
      query: pageQuerySchema,
      responses: { 200: createPageSchema(pinSchema) },
    },
    async ({ context, user, params, query }) => ({
      status: 200,
      body: await listCommunityPins(context, user, params.id, query),
    }),
  ),
];
