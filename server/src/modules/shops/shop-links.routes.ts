import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createShopLink, revokeShopLink } from './shops.service.js';

export const shopLinkRoutes = [
  defineRoute(
    {
      operationId: 'createShopLink',
      summary:
        "Create the secret link for a reward's shop; it is returned once and replaces the last",
      method: 'post',
      path: '/rewards/{id}/shop-link',
      access: 'member',
      params: idParamsSchema,
      responses: { 201: z.object({ url: z.string() }).meta({ id: 'ShopLink' }) },
    },
    async ({ context, user, params }) => ({
      status: 201,
      body: { url: await createShopLink(context, user.id, params.id) },
    }),
  ),
  defineRoute(
    {
      operationId: 'revokeShopLink',
      summary: "Revoke the link of a reward's shop",
      method: 'delete',
      path: '/rewards/{id}/shop-link',
      access: 'account',
      params: idParamsSchema,
      responses: { 204: null },
    },
    async ({ context, user, params }) => {
      await revokeShopLink(context, user.id, params.id);
      return { status: 204 };
    },
  ),
];
