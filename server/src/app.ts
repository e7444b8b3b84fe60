import express, { type Express, type RequestHandler } from 'express';
import type { Context } from './context.js';
import { ApiError } from './http/api-error.js';
import { createErrorHandler } from './http/error-handler.js';
import { createMiddleware } from './http/middleware.js';
import { PAGE_ROUTERS, ROUTES } from './modules/index.js';

/** `entryMiddleware` runs before the application's own. */
export function createApp(context: Context, entryMiddleware: RequestHandler[] = []): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUSTED_PROXY_COUNT);
  app.use(...entryMiddleware, ...createMiddleware(context.logger, context.clock));

  for (const route of ROUTES) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    app[route.method](expressPath, (request, response) =>
      route.handleRequest(context, request, response),
    );
  }
  for (const createPageRouter of PAGE_ROUTERS) app.use(createPageRouter(context));

  app.use((request) => {
    throw new ApiError('not_found', `No route matches method=${request.method} and this path`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
