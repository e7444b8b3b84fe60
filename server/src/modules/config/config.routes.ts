import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { getContactEmail } from '../../settings.js';
import { configSchema, DEFAULT_CONFIG } from './config.schemas.js';

export const configRoutes = [
  defineRoute(
    {
      operationId: 'getHealth',
      summary: 'Check that the server reaches its database',
      method: 'get',
      path: '/health',
      access: 'public',
      responses: { 200: z.object({ status: z.string() }) },
    },
    async ({ context }) => {
      await context.database.execute('select 1');
      return { status: 200, body: { status: 'ok' } };
    },
  ),
  defineRoute(
    {
      operationId: 'getConfig',
      summary: 'Get the radii, limits, lifetimes and cities that the app needs',
      method: 'get',
      path: '/config',
      access: 'public',
      responses: { 200: configSchema },
    },
    ({ context }) => ({
      status: 200,
      body: { ...DEFAULT_CONFIG, contactEmail: getContactEmail(context.settings) },
    }),
  ),
];
