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
// Frees the locks of an instance whose host vanished in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/**
 * Replaces Drizzle's `transaction` on a pool, which never releases a connection that fails at
 * `BEGIN`. After a few outages, the pool would have none left.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  // One instance per connection, because each instance builds its own cache of column names.
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (work, config) => {
    const client = await pool.connect();
    try {
      const database = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
      databasesByClient.set(client, database);
      return await database.transaction(work, config);
    } finally {
      client.release();
    }
  };
}

export function createDatabase(connectionString: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // Compiling a query takes longer than running any of ours. The default page cost assumes a
    // spinning disk, and makes search scan every live pin instead of using its trigram index.
    options: '-c jit=off -c random_page_cost=1.1',
  });
  // Without these listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return Object.assign(drizzle(pool, DRIZZLE_OPTIONS), {
    transaction: createTransactionRunner(pool),
  });
}

/** Returns the row of a statement that always yields one, such as `INSERT ... RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected rowCount=1, received rowCount=0');
  return row;
}
