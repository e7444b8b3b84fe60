import { defineRoute } from '../../http/route.js';
import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { walletItemSchema, walletQuerySchema } from './wallet.schemas.js';
import { getWalletItem, listWalletItems, redeemWalletItem } from './wallet.service.js';

export const walletRoutes = [
  defineRoute(
    {
      operationId: 'listWalletItems',
      summary: 'List my badges and rewards, newest first',
      method: 'get',
      path: '/wallet',
      access: 'account',
      query: walletQuerySchema,
      responses: { 200: createPageSchema(walletItemSchema) },
    },
    async ({ context, user, query }) => ({
      status: 200,
      body: await listWalletItems(context, user.id, query),
    }),
  ),
  defineRoute(
    {
      operationId: 'getWalletItem',
      summary: 'Get one of my badges or rewards',
      method: 'get',
      path: '/wallet/{id}',
      access: 'account',
      params: idParamsSchema,
      responses: { 200: walletItemSchema },
    },
    async ({ context, user, params }) => ({
      status: 200,
      body: await getWalletItem(context, user.id, params.id),
    }),
  ),
  defineRoute(
    {
      operationId: 'redeemWalletItem',
      summary: 'Mark one of my rewards as redeemed',
      method: 'post',
      path: '/wallet/{id}/redeem',
      access: 'account',
      params: idParamsSchema,
      responses: { 200: walletItemSchema },
    },
    async ({ context, user, params }) => ({
      status: 200,
      body: await redeemWalletItem(context, user.id, params.id),
    }),
  ),
];
