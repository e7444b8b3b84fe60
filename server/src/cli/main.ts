import { readFile } from 'node:fs/promises';
import { Argument, Command } from 'commander';
import { DrizzleQueryError } from 'drizzle-orm';
import { systemClock } from '../adapters/clock.js';
import { createLogger } from '../adapters/logger.js';
import type { Context } from '../context.js';
import { createDatabase } from '../db/database.js';
import { users, type UserRow } from '../db/schema/users.js';
import { loadFeaturedWorlds } from '../modules/featured-worlds/featured-worlds.service.js';
import { formatImportReport } from '../modules/place-import/import-report.js';
import { importPlaces } from '../modules/place-import/place-import.service.js';
import { databaseSettingsSchema, parseSettings } from '../settings.js';
import { setUserRole } from './set-role.js';

/** Runs `task` against `DATABASE_URL` and prints the message that it returns. */
async function runTask(
  task: (context: Pick<Context, 'database' | 'clock'>) => Promise<string>,
): Promise<void> {
  const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
  const database = createDatabase(DATABASE_URL, createLogger('error'));
  try {
    console.log(await task({ database, clock: systemClock }));
  } finally {
    await database.$client.end();
  }
}

function describeError(error: unknown): string {
  // Drizzle's own message is the whole statement with its parameters.
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  // Node reports a refused connection to a host with several addresses this way.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

const program = new Command('npm run cli --').description(
  'Operator tasks. They read DATABASE_URL and no other setting.',
);

program
  .command('import-places')
  .description('import places, skipping those that exist')
  .argument('<file>', 'GeoJSON, Overpass JSON or UTF-8 CSV, in WGS 84 degrees')
  .action((file: string) =>
    runTask(async (context) =>
      formatImportReport(await importPlaces(context, await readFile(file), console.error)),
    ),
  );

program
  .command('load-featured-worlds')
  .description('add the featured Worlds that are missing, without rewards')
  .action(() =>
    runTask(async ({ database, clock }) => {
      const addedCount = await loadFeaturedWorlds(database, clock.now());
      return `Featured Worlds added: ${addedCount}`;
    }),
  );

program
  .command('set-role')
  .description('set the role of an account')
  .argument('<email>', 'the address of an existing account')
  .addArgument(new Argument('<role>', 'the new role').choices(users.role.enumValues))
  .action((email: string, role: UserRow['role']) =>
    runTask(async ({ database }) => {
      await setUserRole(database, email, role);
      return `${email} now has the role ${role}.`;
    }),
  );

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${describeError(error)}`);
}
