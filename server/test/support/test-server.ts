import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { inject, test } from 'vitest';
import { buildDatabaseUrl, createDatabaseIfMissing, deleteAllRows } from '../../dev/databases.js';
import { createDevDependencies } from '../../dev/dependencies.js';
import { createLogger } from '../../src/adapters/logger.js';
import { buildWorkerOptions } from '../../src/jobs/worker.js';
import { createSession } from '../../src/modules/sessions/sessions.service.js';
import { insertUser } from '../../src/modules/users/users.repository.js';
import { startServer } from '../../src/server.js';

/** 17:00 on a Friday in Saigon. The test clock stands still until a test advances it. */
export const START_TIME = new Date('2027-01-08T10:00:00.000Z');

async function getWorkerDatabaseUrl() {
  const name = `${inject('templateName')}_${process.env.VITEST_POOL_ID}`;
  await createDatabaseIfMissing(name, inject('templateName'));
  return buildDatabaseUrl(name);
}

async function createTestDependencies() {
  const photoDirectory = await mkdtemp(join(tmpdir(), 'quanh-photos-'));
  const environment = {
    DATABASE_URL: await getWorkerDatabaseUrl(),
    PUBLIC_URL: 'https://quanh.test',
    PHOTO_DIRECTORY: photoDirectory,
    PORT: '0',
    LOG_LEVEL: 'error',
    BLOCKED_WORDS: 'scam, lừa đảo',
  };
  // Vitest shows what goes through `console` for failed tests alone.
  const logger = createLogger('error', { write: (line) => console.error(line) });
  return { ...createDevDependencies(environment, { now: () => START_TIME }), logger };
}

async function startServerWith(dependencies) {
  const { context, port, stop } = await startServer(dependencies);
  const { database, clock } = dependencies;
  const url = `http://127.0.0.1:${port}`;

  return {
    ...dependencies,
    context,
    url,
    guest: supertest(url),
    /** Returns the user's row, its `token`, and an `api` client that sends the token. */
    async createUser(fields = {}) {
      const user = await insertUser(database, {
        email: `${randomUUID()}@quanh.test`,
        displayName: 'Minh Anh',
        locale: 'en',
        createdAt: clock.now(),
        visibilityChosenAt: clock.now(),
        ...fields,
      });
      const token = await createSession(database, user.id, clock.now());
      return { ...user, token, api: supertest.agent(url).auth(token, { type: 'bearer' }) };
    },
    runQueuedJobs: () => runOnce(buildWorkerOptions(context)),
    async stop() {
      await stop();
      await database.$client.end();
      await rm(dependencies.settings.PHOTO_DIRECTORY, { recursive: true, force: true });
    },
  };
}

/** Starts a server on this worker's database. `overrides` replaces dependencies. */
export async function startTestServer(overrides = {}) {
  return startServerWith({ ...(await createTestDependencies()), ...overrides });
}

/** Vitest's `it`, with a running `server` on an empty database. */
export const it = test.extend({
  server: async ({ onTestFinished }, use) => {
    const dependencies = await createTestDependencies();
    // Before the start, so that the cache reset which this publishes cannot arrive during the test.
    await deleteAllRows(dependencies.database);
    const server = await startServerWith(dependencies);
    onTestFinished(server.stop);
    await use(server);
  },
});
