import { defineRoute } from '../../http/route.js';
import { toUser } from './users.mappers.js';
import { userSchema } from './users.schemas.js';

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
];
