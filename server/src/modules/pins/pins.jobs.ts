import { subHours } from 'date-fns';
import type { Job } from '../../jobs/job.js';
import { TILE_RULES } from '../tiles/tiles.rules.js';
import { deletePinsExpiredBefore, markExpiredPins } from './pin-retention.repository.js';

const BATCH_SIZE = 1000;

async function runInBatches(processBatch: () => Promise<number>): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await processBatch();
  } while (rowCount === BATCH_SIZE);
}

/** Reads compare `expiresAt` with the clock; this job keeps the indexes of active pins small. */
export const expirePinsJob: Job = {
  name: 'expire_pins',
  schedule: '* * * * *',
  run: ({ database, clock }) =>
    runInBatches(() => markExpiredPins(database, clock.now(), BATCH_SIZE)),
};

/** Deletes the pins that Time Machine can no longer show. Their photos become unattached. */
export const purgePinsJob: Job = {
  name: 'purge_pins',
  schedule: '10 * * * *',
  run({ database, clock }) {
    const cutoff = subHours(clock.now(), TILE_RULES.timeMachineRangeDays * 24);
    return runInBatches(() => deletePinsExpiredBefore(database, cutoff, BATCH_SIZE));
  },
};
