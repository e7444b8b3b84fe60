import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context.js';
import { ApiError } from './http/api-error.js';
import { createErrorHandler } from './http/error-handler.js';
import { PAGE_ROUTERS, ROUTES } from './modules/index.js';

const MAX_JSON_BODY_SIZE = '256kb';

export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUSTED_PROXY_COUNT);
  app.use(helmet(), compression(), express.json({ limit: MAX_JSON_BODY_SIZE }));

  // The app corrects a wrong phone clock from this header, so it must come from the rules' clock.
  app.use((_request, response, next) => {
    response.setHeader('Date', context.clock.now().toUTCString());
    next();
  });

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
