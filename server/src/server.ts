import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { createApp } from './app.js';
import type { Context, Dependencies } from './context.js';

export interface RunningServer {
  context: Context;
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  stop(): Promise<void>;
}

/** Starts the HTTP server. `middleware` runs before the application's own. */
export async function startServer(
  dependencies: Dependencies,
  middleware: RequestHandler[] = [],
): Promise<RunningServer> {
  const context: Context = dependencies;
  const app = express().use(...middleware, createApp(context));
  const httpServer = app.listen(context.settings.PORT, context.settings.HOST);
  await once(httpServer, 'listening');
  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await once(httpServer.close(), 'close');
    },
  };
}
