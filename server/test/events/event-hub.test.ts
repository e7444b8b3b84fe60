import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import express from 'express';
import { expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/adapters/logger.js';
import { createErrorHandler } from '../../src/http/error-handler.js';
import { EventHub } from '../../src/modules/events/event-hub.js';
import { waitUntil } from '../support/map.js';

const LIMITS = {
  maxStreamCount: 1,
  maxBufferedBytes: 256 * 1024,
  heartbeatIntervalMs: 60_000,
  maxStreamAgeMs: 60_000,
};

async function startHubServer(limits = {}) {
  const hub = new EventHub({ ...LIMITS, ...limits });
  const serverResponses = [];
  const server = express()
    .get('/', (_request, response) => {
      serverResponses.push(response);
      hub.openStream(response, []);
    })
    .use(createErrorHandler(createLogger('silent')))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  /** The response stays paused until the test reads it. */
  async function connectClient() {
    const [response] = await once(get(`http://127.0.0.1:${server.address().port}`), 'response');
    return response;
  }
  return { hub, serverResponses, connectClient };
}

it('sends a heartbeat on an idle stream', async () => {
  const { connectClient } = await startHubServer({ heartbeatIntervalMs: 10 });
  const chunks = [];

  (await connectClient()).on('data', (chunk) => chunks.push(chunk));

  await waitUntil(() => expect(chunks.join('')).toContain(': heartbeat\n\n'));
});

it('ends a stream at maxStreamAgeMs', async () => {
  const { connectClient } = await startHubServer({ maxStreamAgeMs: 10 });

  const body = await text(await connectClient());

  expect(body).toBe('event: ready\ndata: {"type":"ready"}\n\n');
});

it('returns 503 above maxStreamCount', async () => {
  const { connectClient } = await startHubServer();
  await connectClient();

  const response = await connectClient();

  expect([response.statusCode, response.headers['retry-after']]).toEqual([503, '5']);
});

it('accepts a new stream after a client disconnects', async () => {
  const { connectClient } = await startHubServer();

  (await connectClient()).destroy();

  await waitUntil(async () => expect((await connectClient()).statusCode).toBe(200));
});

it('disconnects a client that stops reading', async () => {
  const { hub, serverResponses, connectClient } = await startHubServer();
  await connectClient();
  const largeEvent = { type: 'tile', tile: 'x'.repeat(32 * 1024) };

  // 32 MB, which is more than the kernel's socket buffers hold.
  for (let eventIndex = 0; eventIndex < 1000; eventIndex++) {
    hub.broadcastEvent(largeEvent);
    await setImmediate();
  }

  expect(serverResponses[0].destroyed).toBe(true);
});
