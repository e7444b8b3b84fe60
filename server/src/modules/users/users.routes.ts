import { defineRoute } from '../../http/route.js';
import { toUser } from './users.mappers.js';
import { profileChangesSchema, userSchema } from './users.schemas.js';
import { updateProfile } from './users.service.js';

export const userRoutes = [
  defineRoute(
    {
      operationId: 'getMe',
      summary: 'Get the signed-in user',
      method: 'get',
      path: '/me',
      access: 'account',
      responses: { 200: userSchema },
    },
    ({ context, user }) => ({ status: 200, body: toUser(context.settings, user) }),
  ),
  defineRoute(
    {
      operationId: 'updateMe',
      summary: 'Change the display name, avatar, language or Invisible mode',
      method: 'patch',
      path: '/me',
      access: 'account',
      body: profileChangesSchema,
      responses: { 200: userSchema },
    },
    async ({ context, user, body }) => ({
      status: 200,
      body: toUser(context.settings, await updateProfile(context, user.id, body)),
    }),
  ),
];
