import { STATUS_CODES } from 'node:http';
import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { mapValues } from 'es-toolkit';
import type { Access } from './access.js';
import type { Route } from './route.js';
import { problemSchema } from './schemas.js';

const BEARER = { bearer: [] };

const SECURITY_BY_ACCESS: Record<Access, RouteConfig['security']> = {
  public: [],
  optional: [{}, BEARER],
  account: [BEARER],
  member: [BEARER],
  moderator: [BEARER],
};

function describeRoute(route: Route): RouteConfig {
  const { operationId, summary, method, path, params, query, body } = route;
  const responses = mapValues(route.responses, (schema, status) => ({
    description: STATUS_CODES[status] ?? '',
    ...(schema && { content: { 'application/json': { schema } } }),
  }));
  return {
    operationId,
    summary,
    method,
    path,
    security: SECURITY_BY_ACCESS[route.access],
    'x-access': route.access,
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    ...route.openApi,
    responses: {
      ...responses,
      ...route.openApi?.responses,
      default: {
        description: 'Error',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Quanh API', version: '1' },
  });
}
