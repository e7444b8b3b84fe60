import { defineRoute, toCreationReply } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createPin } from './pin-creation.service.js';
import { deletePin, endPin } from './pin-removal.service.js';
import { updatePin } from './pin-update.service.js';
import { pinCreationSchema, pinSchema, pinUpdateSchema } from './pins.schemas.js';

export const pinRoutes = [
  defineRoute(
    {
      operationId: 'createPin',
      summary: 'Drop a pin',
      method: 'post',
      path: '/pins',
      access: 'member',
      body: pinCreationSchema,
      responses: { 200: pinSchema, 201: pinSchema },
    },
    async ({ context, user, body }) => toCreationReply(await createPin(context, user.id, body)),
  ),
  defineRoute(
    {
      operationId: 'updatePin',
      summary: 'Edit a live pin as its author',
      method: 'patch',
      path: '/pins/{id}',
      access: 'member',
      params: idParamsSchema,
      body: pinUpdateSchema,
      responses: { 200: pinSchema },
    },
    async ({ context, user, params, body }) => ({
      status: 200,
      body: await updatePin(context, user.id, params.id, body),
    }),
  ),
  defineRoute(
    {
      operationId: 'endPin',
      summary: 'Expire a pin now as its author; it stays in Time Machine',
      method: 'post',
      path: '/pins/{id}/end',
      access: 'account',
      params: idParamsSchema,
      responses: { 200: pinSchema },
    },
    async ({ context, user, params }) => ({
      status: 200,
      body: await endPin(context, user.id, params.id),
    }),
  ),
  defineRoute(
    {
      operationId: 'deletePin',
      summary: 'Delete a pin as its author, which takes back its XP',
      method: 'delete',
      path: '/pins/{id}',
      access: 'account',
      params: idParamsSchema,
      responses: { 204: null },
    },
    async ({ context, user, params }) => {
      await deletePin(context, user.id, params.id);
      return { status: 204 };
    },
  ),
];
