import { defineRoute, toCreationReply } from '../../http/route.js';
import { createReportSchema, reportSchema } from './reports.schemas.js';
import { createReport } from './reports.service.js';

export const reportRoutes = [
  defineRoute(
    {
      operationId: 'createReport',
      summary: 'Report content or a user',
      method: 'post',
      path: '/reports',
      access: 'member',
      body: createReportSchema,
      responses: { 200: reportSchema, 201: reportSchema },
    },
    async ({ context, user, body }) => toCreationReply(await createReport(context, user.id, body)),
  ),
];
