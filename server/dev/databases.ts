import { userInfo } from 'node:os';
import pg from 'pg';
import type { Database } from '../src/db/database.js';
import { publishCacheReset } from '../src/modules/events/events.repository.js';

/** `DATABASE_URL`, or a database on localhost under the operating system's user name. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost:5432/quanh_dev`;

/** Returns the address of the database `name` on the development PostgreSQL server. */
export function buildDatabaseUrl(name: string): string {
  return new URL(`/${name}`, DEV_DATABASE_URL).href;
}

async function runAdminQuery(text: string, values: string[] = []): Promise<{ datname: string }[]> {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    return (await client.query<{ datname: string }>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  name: string,
  templateName = 'template0',
): Promise<void> {
  const rows = await runAdminQuery('select datname from pg_database where datname = $1', [name]);
  if (rows.length > 0) return;
  await runAdminQuery(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
  );
}

export async function listDatabases(namePrefix: string): Promise<string[]> {
  const rows = await runAdminQuery(
    'select datname from pg_database where starts_with(datname, $1)',
    [namePrefix],
  );
  return rows.map((row) => row.datname);
}

export async function dropDatabases(namePrefix: string): Promise<void> {
  for (const name of await listDatabases(namePrefix)) {
    await runAdminQuery(`drop database ${pg.escapeIdentifier(name)} with (force)`);
  }
}

/** Empties every table, the job queue and the caches. On small tables `DELETE` beats `TRUNCATE`. */
export async function deleteAllRows(database: Database): Promise<void> {
  const { rows } = await database.$client.query<{ tablename: string }>(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const tables = [
    'graphile_worker._private_jobs',
    ...rows.map((row) => pg.escapeIdentifier(row.tablename)),
  ];
  await database.$client.query(tables.map((table) => `delete from ${table};`).join(''));
  await publishCacheReset(database);
}
