import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createApp } from './app.js';
import { createContext, type Context, type Dependencies } from './context.js';
import { createHttpServer, drainHttpServer } from './http/http-server.js';
import { startEventListener } from './modules/events/events.service.js';

export interface RunningServer {
  context: Context;
  port: number;
  /** Stops accepting connections, ends the event streams and waits for the requests in progress. */
  stop(): Promise<void>;
}

/** Starts the HTTP server. `middleware` runs before the application's own. */
export async function startServer(
  dependencies: Dependencies,
  middleware: RequestHandler[] = [],
): Promise<RunningServer> {
  const context = createContext(dependencies);
  const listener = await startEventListener(context);
  const httpServer = createHttpServer(createApp(context, middleware));
  await once(httpServer.listen(context.settings.PORT, context.settings.HOST), 'listening');
  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      context.eventHub.close();
      await drainHttpServer(httpServer);
      await listener.stop();
    },
  };
}
