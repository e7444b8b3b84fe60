import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the application's migrations and those of the job queue. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const database = drizzle(connectionString);
  try {
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await database.$client.end();
  }
  await runMigrations({ connectionString });
}
