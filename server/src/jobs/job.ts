import { sql } from 'drizzle-orm';
import type { Context } from '../context.js';
import type { Executor } from '../db/database.js';

export interface Job {
  name: string;
  /** A crontab schedule in UTC. A job without one runs when it is enqueued. */
  schedule?: string;
  /** May run more than once for one payload, so it must be idempotent. */
  run(context: Context, payload: unknown): Promise<void>;
}

/** Adds a job in the caller's transaction, so that it exists exactly when the write commits. */
export async function enqueueJob(executor: Executor, name: string, payload: object): Promise<void> {
  await executor.execute(
    sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`,
  );
}
