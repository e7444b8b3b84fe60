import { consumeRateLimit } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { diagnosticSchema } from './diagnostics.schemas.js';
import { recordDiagnostic } from './diagnostics.service.js';

const DIAGNOSTIC_LIMIT = { name: 'diagnostics', maxCount: 30, windowSeconds: 3600 };

export const diagnosticRoutes = [
  defineRoute(
    {
      operationId: 'createDiagnostic',
      summary: 'Report an app error, without position or content',
      method: 'post',
      path: '/diagnostics',
      access: 'optional',
      body: diagnosticSchema,
      responses: { 204: null },
    },
    async ({ context, user, body, request }) => {
      await consumeRateLimit(context, DIAGNOSTIC_LIMIT, user?.id ?? String(request.ip));
      await recordDiagnostic(context, user?.id, body);
      return { status: 204 };
    },
  ),
];
