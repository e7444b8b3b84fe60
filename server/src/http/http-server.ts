import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

const TIMEOUT_OPTIONS = {
  headersTimeout: 20_000,
  // Covers the upload of a 5 MB photo on a slow connection.
  requestTimeout: 120_000,
  // Above the 60 s of common load balancers, so that they never reuse a closing connection.
  keepAliveTimeout: 65_000,
  connectionsCheckingInterval: 5000,
};
// Closes a socket on which no byte moves. Event streams stay under it through their heartbeat.
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
const DRAIN_TIMEOUT_MS = 10_000;
const DRAIN_POLL_INTERVAL_MS = 20;

export function createHttpServer(handleRequest: RequestListener): Server {
  return createServer(TIMEOUT_OPTIONS, handleRequest).setTimeout(SOCKET_IDLE_TIMEOUT_MS);
}

/** Stops accepting connections, and gives the requests in progress `DRAIN_TIMEOUT_MS` to finish. */
export async function drainHttpServer(server: Server): Promise<void> {
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  // `close` ends only the connections that are idle at the time of the call.
  const pollTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(pollTimer);
  clearTimeout(timeoutTimer);
}
