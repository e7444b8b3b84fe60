import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import cors from 'cors';
import { minutesToMilliseconds } from 'date-fns';
import { systemClock } from '../src/adapters/clock.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { startWorker } from '../src/jobs/worker.js';
import { startServer } from '../src/server.js';
import { createBasemapRouter } from './basemap/basemap-router.js';
import { createControlRouter } from './control-router.js';
import {
  buildDatabaseUrl,
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  dropDatabases,
} from './databases.js';
import { createDevDependencies } from './dependencies.js';
import { findLanAddress } from './lan-address.js';
import { seedCity } from './seed/index.js';
import { seedPresence } from './seed/presence.seed.js';

const { values: options } = parseArgs({
  options: {
    // For end-to-end tests: an empty database and photo directory, removed on SIGTERM.
    temporary: { type: 'boolean' },
    // For a development build: listens on the local network instead of loopback.
    phone: { type: 'boolean' },
  },
});

const databaseUrl = options.temporary
  ? buildDatabaseUrl(`quanh_e2e_${process.pid}_temporary`)
  : DEV_DATABASE_URL;
const databaseName = new URL(databaseUrl).pathname.slice(1);
try {
  await createDatabaseIfMissing(databaseName);
} catch (error) {
  const cause = error instanceof Error && error.message ? ` (${error.message})` : '';
  console.error(
    `Cannot use PostgreSQL at ${new URL(databaseUrl).host}${cause}. Start it, or set DATABASE_URL.`,
  );
  process.exit(1);
}
await migrateDatabase(databaseUrl);

const photoDirectory = options.temporary
  ? await mkdtemp(join(tmpdir(), 'quanh-photos-'))
  : fileURLToPath(new URL('../.data/photos', import.meta.url));
const dependencies = createDevDependencies(
  {
    PUBLIC_URL: `http://${options.phone ? findLanAddress() : 'localhost'}:${process.env.PORT ?? 4000}`,
    PHOTO_DIRECTORY: photoDirectory,
    ...(options.phone && { HOST: '0.0.0.0' }),
    ...process.env,
    DATABASE_URL: databaseUrl,
  },
  systemClock,
);

const server = await startServer(dependencies, [
  // The browser preview runs on another localhost port. A phone needs no CORS.
  cors({
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    exposedHeaders: ['Date'],
    maxAge: 600,
  }),
  createBasemapRouter(process.env.DEV_BASEMAP_DIRECTORY),
  createControlRouter(dependencies, () => server.context),
]);
if (!options.temporary) {
  await seedCity(server.context);
  // Presence counts for 15 minutes, so Radar would empty without this.
  setInterval(() => void seedPresence(server.context), minutesToMilliseconds(5));
}
const worker = await startWorker(server.context);
console.log(`Quanh API: ${dependencies.settings.PUBLIC_URL}`);

async function removeTemporaryData(): Promise<void> {
  await Promise.all([server.stop(), worker.stop()]);
  await dependencies.database.$client.end();
  await dropDatabases(databaseName);
  await rm(photoDirectory, { recursive: true });
}

if (options.temporary) process.once('SIGTERM', () => void removeTemporaryData());
