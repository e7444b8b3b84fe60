import compression from 'compression';
import express, { type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Clock } from '../adapters/clock.js';

const MAX_JSON_BODY_SIZE = '256kb';

/** Logs the route's pattern and never the URL, whose tile address or query holds a position. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAtMs = performance.now();
    response.on('close', () => {
      const route = request.route as { path: string } | undefined;
      logger.info(
        {
          route: `${request.method} ${route?.path ?? '(unmatched)'}`,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startedAtMs),
        },
        'Request completed',
      );
    });
    next();
  };
}

/** The app corrects a wrong phone clock from this header, so it must come from the rules' clock. */
function createDateHeaderSetter(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.setHeader('Date', clock.now().toUTCString());
    next();
  };
}

/** What every request passes through before its route. */
export function createMiddleware(logger: Logger, clock: Clock): RequestHandler[] {
  return [
    createRequestLogger(logger),
    createDateHeaderSetter(clock),
    helmet(),
    compression(),
    express.json({ limit: MAX_JSON_BODY_SIZE }),
  ];
}
