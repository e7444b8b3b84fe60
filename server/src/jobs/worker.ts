import { delay, noop } from 'es-toolkit';
import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Context } from '../context.js';
import { JOBS } from '../modules/index.js';
import { unlockStaleJobs } from './stale-locks.js';

const CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;
const STALE_LOCK_CHECK_INTERVAL_MS = 5000;

export function buildWorkerOptions(context: Context): RunnerOptions {
  const { logger, database } = context;
  const tasks = JOBS.map(
    (job) => [job.name, (payload: unknown) => job.run(context, payload)] as const,
  );
  return {
    pgPool: database.$client,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // Without batching, nothing awaits the write of a job's result: a shutdown would skip it, and
    // a lost connection would raise an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(tasks),
    // The queue's own messages quote error text, so only the serialized error is logged.
    logger: new Logger(({ taskIdentifier }) => (level, _message, meta) => {
      if (String(level) === 'error')
        logger.error({ err: meta?.error, taskIdentifier }, 'Job queue error');
    }),
  };
}

function startRunner(context: Context): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({ ...buildWorkerOptions(context), parsedCronItems: parseCronItems(cronItems) });
}

/** Resolves when `runner` has stopped, by itself or because `signal` aborted. */
async function waitUntilStopped(runner: Runner, signal: AbortSignal): Promise<void> {
  // `stop` rejects only when the runner is already stopping.
  const stopRunner = (): void => void runner.stop().catch(noop);
  if (signal.aborted) stopRunner();
  signal.addEventListener('abort', stopRunner);
  await runner.promise;
  signal.removeEventListener('abort', stopRunner);
}

/** A runner stops for good when it cannot write a job's result, so a new one takes its place. */
async function superviseRunner(
  context: Context,
  firstRunner: Runner,
  signal: AbortSignal,
): Promise<void> {
  await waitUntilStopped(firstRunner, signal);
  while (!signal.aborted) {
    context.logger.warn('Restarting the job runner');
    await delay(RESTART_DELAY_MS);
    try {
      await waitUntilStopped(await startRunner(context), signal);
    } catch (error) {
      context.logger.warn({ err: error }, 'Job runner failed to start');
    }
  }
}

/** Runs queued and scheduled jobs until `stop`, which waits for the jobs in progress. */
export async function startWorker(context: Context): Promise<{ stop(): Promise<void> }> {
  const controller = new AbortController();
  const stopped = superviseRunner(context, await startRunner(context), controller.signal);
  const staleLockTimer = setInterval(() => {
    unlockStaleJobs(context.database).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'Stale job check failed'),
    );
  }, STALE_LOCK_CHECK_INTERVAL_MS);
  return {
    stop() {
      clearInterval(staleLockTimer);
      controller.abort();
      return stopped;
    },
  };
}
