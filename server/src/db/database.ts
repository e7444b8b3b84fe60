import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or an open transaction. Repository functions accept either. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 30_000;

export function createDatabase(connectionString: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
    // Compiling a query takes longer than running any of ours.
    options: '-c jit=off',
  });
  // Without these listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

/** Returns the row of a statement that always yields one, such as `INSERT ... RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected rowCount=1, received rowCount=0');
  return row;
}
