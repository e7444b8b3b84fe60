import { addHours, differenceInSeconds } from 'date-fns';
import { ApiError } from '../http/api-error.js';

/** A sliding window of one hour. `creationTimes` are those of the counted rows, newest first. */
export function assertBelowHourlyLimit(creationTimes: Date[], maxCount: number, now: Date): void {
  const oldestCountedAt = creationTimes[maxCount - 1];
  if (!oldestCountedAt) return;
  const retryAfterSeconds = differenceInSeconds(addHours(oldestCountedAt, 1), now, {
    roundingMethod: 'ceil',
  });
  if (retryAfterSeconds > 0) {
    throw new ApiError('rate_limited', `The request exceeds maxCount=${maxCount} per hour`, {
      retryAfterSeconds,
    });
  }
}
