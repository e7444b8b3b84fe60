import { defineRoute } from '../../http/route.js';
import { legalDocumentSchema, legalParamsSchema, legalQuerySchema } from './legal.schemas.js';
import { getLegalDocument } from './legal.service.js';

export const legalRoutes = [
  defineRoute(
    {
      operationId: 'getLegalDocument',
      summary: 'Get the privacy notice or the terms',
      method: 'get',
      path: '/legal/{document}',
      access: 'public',
      params: legalParamsSchema,
      query: legalQuerySchema,
      responses: { 200: legalDocumentSchema },
    },
    ({ context, params, query }) => ({
      status: 200,
      body: getLegalDocument(context.settings, params.document, query.locale),
    }),
  ),
];
