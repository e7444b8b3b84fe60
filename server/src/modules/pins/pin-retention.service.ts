import { subHours } from 'date-fns';
import type { Context } from '../../context.js';
import { clearConfirmationCoordinates } from '../confirmations/confirmations.repository.js';
import { TILE_RULES } from '../tiles/tiles.rules.js';
import { deletePinsExpiredBefore, markExpiredPins } from './pin-retention.repository.js';

const BATCH_SIZE = 1000;
const COORDINATE_RETENTION_HOURS = 1;

async function runInBatches(processBatch: () => Promise<number>): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await processBatch();
  } while (rowCount === BATCH_SIZE);
}

/** Reads compare `expiresAt` with the clock; the status keeps the indexes of active pins small. */
export function expirePins({ database, clock }: Context): Promise<void> {
  return runInBatches(() => markExpiredPins(database, clock.now(), BATCH_SIZE));
}

/** Deletes the pins that Time Machine can no longer show. Their photos become unattached. */
export function purgePins({ database, clock }: Context): Promise<void> {
  const cutoff = subHours(clock.now(), TILE_RULES.timeMachineRangeDays * 24);
  return runInBatches(() => deletePinsExpiredBefore(database, cutoff, BATCH_SIZE));
}

export function purgeConfirmationCoordinates({ database, clock }: Context): Promise<void> {
  return clearConfirmationCoordinates(database, subHours(clock.now(), COORDINATE_RETENTION_HOURS));
}
