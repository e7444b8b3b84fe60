import { sql } from 'drizzle-orm';
import type { Executor } from '../db/database.js';

// Far above the duration of a job. One that does run longer may start again, which is harmless.
const JOB_LOCK_TIMEOUT_SECONDS = 60;

/**
 * Returns the jobs of a killed process, or of a lost connection, to the queue. graphile-worker
 * would do so only after four hours. `locked_at` comes from PostgreSQL's clock.
 */
export async function unlockStaleJobs(executor: Executor): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    where locked_at < now() - make_interval(secs => ${JOB_LOCK_TIMEOUT_SECONDS})
    having count(*) > 0`);
}
