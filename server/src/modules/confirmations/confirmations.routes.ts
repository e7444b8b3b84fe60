import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { pinSchema } from '../pins/pins.schemas.js';
import {
  confirmationCreationSchema,
  floodDepthUpdateSchema,
  goneVoteCreationSchema,
} from './confirmations.schemas.js';
import { confirmPin, setFloodDepth, votePinGone } from './confirmations.service.js';

export const confirmationRoutes = [
  defineRoute(
    {
      operationId: 'confirmPin',
      summary: 'Confirm a nearby pin ("I see it too"), which extends its lifetime',
      method: 'post',
      path: '/pins/{id}/confirmations',
      access: 'member',
      params: idParamsSchema,
      body: confirmationCreationSchema,
      responses: { 201: pinSchema },
    },
    async ({ context, user, params, body }) => ({
      status: 201,
      body: await confirmPin(context, user.id, params.id, body),
    }),
  ),
  defineRoute(
    {
      operationId: 'setFloodDepth',
      summary: 'Report the depth of a flood that the caller has just confirmed',
      method: 'put',
      path: '/pins/{id}/flood-depth',
      access: 'member',
      params: idParamsSchema,
      body: floodDepthUpdateSchema,
      responses: { 200: pinSchema },
    },
    async ({ context, user, params, body }) => ({
      status: 200,
      body: await setFloodDepth(context, user.id, params.id, body),
    }),
  ),
  defineRoute(
    {
      operationId: 'votePinGone',
      summary: 'Vote that the subject of a nearby pin is gone',
      method: 'post',
      path: '/pins/{id}/gone-votes',
      access: 'member',
      params: idParamsSchema,
      body: goneVoteCreationSchema,
      responses: { 201: pinSchema },
    },
    async ({ context, user, params, body }) => ({
      status: 201,
      body: await votePinGone(context, user.id, params.id, body.devicePosition),
    }),
  ),
];
