import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Context } from '../context.js';
import { JOBS } from '../modules/index.js';

const CONCURRENCY = 4;

export function buildWorkerOptions(context: Context): RunnerOptions {
  const { logger, database } = context;
  const tasks = JOBS.map(
    (job) => [job.name, (payload: unknown) => job.run(context, payload)] as const,
  );
  return {
    pgPool: database.$client,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    // The queue's own messages quote error text, so only the serialized error is logged.
    logger: new Logger(({ taskIdentifier }) => (level, _message, meta) => {
      if (String(level) === 'error')
        logger.error({ err: meta?.error, taskIdentifier }, 'Job queue error');
    }),
  };
}

export function startWorker(context: Context): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({ ...buildWorkerOptions(context), parsedCronItems: parseCronItems(cronItems) });
}
