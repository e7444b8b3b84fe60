import { describe, expect } from 'vitest';
import { createLogger } from '../../src/adapters/logger.js';
import { waitUntilQueryIsBlocked } from '../support/blocked-queries.js';
import { openEventStream, STREET_TILE, waitUntil } from '../support/map.js';
import { it, startTestServer } from '../support/test-server.js';

describe('shutdown', () => {
  it('ends open event streams', async () => {
    const server = await startTestServer();
    const stream = await openEventStream(server);

    await server.stop();

    await waitUntil(() => expect(stream.isEnded).toBe(true));
  });

  it('completes a request in progress', async ({ server: { database } }) => {
    const stoppingServer = await startTestServer();

    const { pendingResponse, stopped } = await database.transaction(async (transaction) => {
      await transaction.execute('lock table pins');
      const pendingResponse = fetch(`${stoppingServer.url}/tiles/${STREET_TILE}`);
      await waitUntilQueryIsBlocked(database);
      return { pendingResponse, stopped: stoppingServer.stop() };
    });
    await stopped;

    expect((await pendingResponse).status).toBe(200);
  });
});

it('logs the route pattern, status and duration, and no tile address', async ({
  onTestFinished,
}) => {
  const lines = [];
  const logger = createLogger('info', { write: (line) => lines.push(JSON.parse(line)) });
  const server = await startTestServer({ logger });
  onTestFinished(server.stop);

  await server.guest.get(`/tiles/${STREET_TILE}?timestamp=2027-01-08T09:00:00Z`);

  await waitUntil(() =>
    expect(lines).toEqual([
      {
        level: 30,
        time: expect.any(Number),
        pid: process.pid,
        hostname: expect.any(String),
        msg: 'Request completed',
        route: 'GET /tiles/:z/:x/:y',
        status: 200,
        durationMs: expect.any(Number),
      },
    ]),
  );
});
