import { defineRoute, toCreationReply } from '../../http/route.js';
import { createPageSchema, pageQuerySchema } from '../../http/schemas.js';
import { targetKeySchema } from '../reports/reports.schemas.js';
import { createModerationAction } from './actions.service.js';
import {
  createActionSchema,
  historyEntrySchema,
  moderationItemSchema,
  moderationQueueSchema,
} from './moderation.schemas.js';
import { getModerationItem, listModerationHistory, listModerationQueue } from './queue.service.js';

export const moderationRoutes = [
  defineRoute(
    {
      operationId: 'listModerationQueue',
      summary: 'List the items with open reports, most recently queued first',
      method: 'get',
      path: '/moderation/queue',
      access: 'moderator',
      query: pageQuerySchema,
      responses: { 200: moderationQueueSchema },
    },
    async ({ context, query }) => ({
      status: 200,
      body: await listModerationQueue(context, query),
    }),
  ),
  defineRoute(
    {
      operationId: 'getModerationItem',
      summary: 'Get any item with its open reports',
      method: 'get',
      path: '/moderation/items/{targetType}/{targetId}',
      access: 'moderator',
      params: targetKeySchema,
      responses: { 200: moderationItemSchema },
    },
    async ({ context, params }) => ({
      status: 200,
      body: await getModerationItem(context, params),
    }),
  ),
  defineRoute(
    {
      operationId: 'createModerationAction',
      summary: 'Hide, restore or dismiss an item, suspend a user, or feature a World',
      method: 'post',
      path: '/moderation/actions',
      access: 'moderator',
      body: createActionSchema,
      responses: { 200: moderationItemSchema, 201: moderationItemSchema },
    },
    async ({ context, user, body }) =>
      toCreationReply(await createModerationAction(context, user.id, body)),
  ),
  defineRoute(
    {
      operationId: 'listModerationHistory',
      summary: 'List the recorded actions, newest first',
      method: 'get',
      path: '/moderation/actions',
      access: 'moderator',
      query: pageQuerySchema,
      responses: { 200: createPageSchema(historyEntrySchema) },
    },
    async ({ context, query }) => ({
      status: 200,
      body: await listModerationHistory(context, query),
    }),
  ),
];
