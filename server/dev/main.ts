import { fileURLToPath } from 'node:url';
import cors from 'cors';
import { systemClock } from '../src/adapters/clock.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { startWorker } from '../src/jobs/worker.js';
import { startServer } from '../src/server.js';
import { createBasemapRouter } from './basemap/basemap-router.js';
import { createControlRouter } from './control-router.js';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databases.js';
import { createDevDependencies } from './dependencies.js';
import { seedCity } from './seed/index.js';

const { host, pathname } = new URL(DEV_DATABASE_URL);
try {
  await createDatabaseIfMissing(pathname.slice(1));
} catch (error) {
  const cause = error instanceof Error && error.message ? ` (${error.message})` : '';
  console.error(`Cannot use PostgreSQL at ${host}${cause}. Start it, or set DATABASE_URL.`);
  process.exit(1);
}
await migrateDatabase(DEV_DATABASE_URL);

const port = process.env.PORT ?? '4000';
const dependencies = createDevDependencies(
  {
    PUBLIC_URL: `http://localhost:${port}`,
    PHOTO_DIRECTORY: fileURLToPath(new URL('../.data/photos', import.meta.url)),
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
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
await seedCity(server.context);
await startWorker(server.context);
console.log(`Quanh API: ${dependencies.settings.PUBLIC_URL}`);
