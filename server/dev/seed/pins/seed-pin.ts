import { tz } from '@date-fns/tz';
import { addDays, addMinutes, min, startOfDay, subHours, max } from 'date-fns';
import { range } from 'es-toolkit';
import type { comments, confirmations, pins } from '../../../src/db/schema/pins.js';
import type { UserRow } from '../../../src/db/schema/users.js';
import { CITIES } from '../../../src/modules/config/cities.rules.js';
import { calculateExpiresAt, type PinTiming } from '../../../src/modules/pins/pins.rules.js';
import { hashSecret } from '../../../src/utils/secrets.js';
import { createSeedId } from '../seed-id.js';
import { COMMENT_SAMPLES } from './sample-data.js';

type PinInsert = typeof pins.$inferInsert;

export type PinFields = Omit<PinInsert, 'expiresAt' | 'lastActivityAt'> & PinTiming;

/** The rows of one sample pin. */
export interface SeedPin {
  pin: PinInsert;
  confirmations: (typeof confirmations.$inferInsert)[];
  comments: (typeof comments.$inferInsert)[];
}

/** Picks pseudo-randomly, and always the same item for one `key`. */
export function pickItem<Item>(items: readonly Item[], key: string): Item {
  const item = items[parseInt(hashSecret(key).slice(0, 8), 16) % items.length];
  if (item === undefined) throw new Error(`No items to pick from for key=${key}`);
  return item;
}

/** Returns the time `minuteOfDay` minutes into the Saigon day `dayOffset` days from now. */
export function calculateCityTime(now: Date, dayOffset: number, minuteOfDay: number): Date {
  const day = addDays(startOfDay(now, { in: tz(CITIES[0].timeZone) }), dayOffset);
  return new Date(addMinutes(day, minuteOfDay).getTime());
}

/** Adds confirmations and comments by `neighbors`, spread evenly over the pin's last active day. */
export function buildSeedPin(fields: PinFields, neighbors: UserRow[], now: Date): SeedPin {
  const { id: pinId, confirmCount, createdAt } = fields;
  const expiresAt = calculateExpiresAt(fields);
  const activityEnd = min([now, expiresAt]);
  const activityMs = activityEnd.getTime() - max([createdAt, subHours(activityEnd, 24)]).getTime();
  const listTimesNewestFirst = (count: number): Date[] =>
    range(1, count + 1).map(
      (step) => new Date(activityEnd.getTime() - (activityMs * step) / (count + 1)),
    );

  const otherUsers = neighbors.filter((user) => user.id !== fields.authorId);
  const confirmationTimes = listTimesNewestFirst(confirmCount);
  const lastActivityAt = confirmationTimes[0] ?? createdAt;
  const commentSamples = COMMENT_SAMPLES.filter(({ pinTitle }) => pinTitle === fields.title);
  const commentTimes = listTimesNewestFirst(commentSamples.length);

  return {
    pin: {
      ...fields,
      expiresAt,
      lastActivityAt,
      floodDepthAt: fields.floodDepth && lastActivityAt,
      status: expiresAt > now ? 'active' : 'expired',
    },
    confirmations: confirmationTimes.map((time, index) => ({
      pinId,
      userId: otherUsers[index]?.id,
      createdAt: time,
    })),
    comments: commentSamples.map(({ body }, index) => ({
      id: createSeedId(`comment:${body}`),
      pinId,
      authorId: pickItem(otherUsers, body).id,
      body,
      createdAt: commentTimes[index] ?? createdAt,
    })),
  };
}
