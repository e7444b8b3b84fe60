import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import type { Point } from '../../utils/geo.js';

export const PIN_CHANNEL = 'pin_changed';
export const USER_CHANNEL = 'user_event';
export const RESET_CHANNEL = 'cache_reset';

export interface PinChange extends Point {
  /** True after a hide or delete, when no cached tile may show the pin again. */
  isRemoval: boolean;
}

export interface UserEvent {
  userId: string;
  notification: { notificationId: string; pinId: string; title: string; body: string };
}

async function publishPayloads(
  executor: Executor,
  channel: string,
  payloads: object[],
): Promise<void> {
  await executor.execute(
    sql`select pg_notify(${channel}, payload) from json_array_elements_text(${JSON.stringify(payloads)}::json) as payload`,
  );
}

/** Tells every instance that the tiles at these points changed. Delivered on commit. */
export function publishPinChanges(executor: Executor, changes: PinChange[]): Promise<void> {
  return publishPayloads(
    executor,
    PIN_CHANNEL,
    changes.map(({ lat, lng, isRemoval }) => ({ lat, lng, isRemoval })),
  );
}

export function publishUserEvents(executor: Executor, events: UserEvent[]): Promise<void> {
  return publishPayloads(executor, USER_CHANNEL, events);
}

/** Clears the caches of every instance and makes clients refetch. For use after a bulk write. */
export function publishCacheReset(executor: Executor): Promise<void> {
  return publishPayloads(executor, RESET_CHANNEL, [{}]);
}
