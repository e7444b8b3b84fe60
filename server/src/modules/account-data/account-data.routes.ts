import { consumeRateLimit } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { accountDataSchema, deletionQuerySchema } from './account-data.schemas.js';
import { deleteAccount } from './account-deletion.service.js';
import { exportAccountData } from './account-export.service.js';

const EXPORT_LIMIT = { name: 'account_exports', maxCount: 30, windowSeconds: 3600 };

export const accountDataRoutes = [
  defineRoute(
    {
      operationId: 'getMyData',
      summary: 'Export everything that is stored about the signed-in user',
      method: 'get',
      path: '/me/data',
      access: 'account',
      responses: { 200: accountDataSchema },
    },
    async ({ context, user }) => {
      await consumeRateLimit(context, EXPORT_LIMIT, user.id);
      return { status: 200, body: await exportAccountData(context, user.id) };
    },
  ),
  defineRoute(
    {
      operationId: 'deleteMe',
      summary: 'Delete the account and anonymize or delete its content',
      method: 'delete',
      path: '/me',
      access: 'account',
      query: deletionQuerySchema,
      responses: { 204: null },
    },
    async ({ context, user, query }) => {
      await deleteAccount(context, user, query.deleteContent);
      return { status: 204 };
    },
  ),
];
