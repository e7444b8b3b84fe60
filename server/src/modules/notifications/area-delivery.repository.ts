import { subMinutes } from 'date-fns';
import {
  and,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lte,
  min,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import { acquireAdvisoryLock } from '../../db/advisory-lock.js';
import type { Executor } from '../../db/database.js';
import { follows, toSqlFollowBox } from '../../db/schema/follows.js';
import { notifications } from '../../db/schema/notifications.js';
import { pins, type PinRow } from '../../db/schema/pins.js';
import { users } from '../../db/schema/users.js';
import { selectDistanceM } from '../../db/spatial.js';
import { isAuthorNotBlocked } from '../blocks/blocks.repository.js';
import { FOLLOW_RULES } from '../follows/follows.rules.js';
import { isLivePin } from '../pins/pin-views.repository.js';
import { HAZARD_CATEGORIES } from '../pins/pins.rules.js';
import { isSettingEnabled } from './preferences.repository.js';

/**
 * Serializes area deliveries across instances until the transaction ends. Two pins share
 * thousands of follows, so row locks alone would deadlock.
 */
export async function lockAreaDelivery(transaction: Executor): Promise<void> {
  await acquireAdvisoryLock(transaction, 'area_delivery');
}

/** The follow's notification limit has ended, or never started: a null bound is unlimited. */
function isDue(now: Date): SQL {
  const cutoff = subMinutes(now, FOLLOW_RULES.notificationIntervalMinutes);
  return sql`(tstzrange(${follows.lastNotifiedAt}, null) @> ${cutoff}::timestamptz)`;
}

/** The follow matches `pin`, and its user has not been notified of that pin. */
function isAwaitingPin(pin: PinRow): SQL | undefined {
  return and(
    sql`${toSqlFollowBox(follows)} && box(point(${pin.lng}, ${pin.lat}))`,
    sql`${selectDistanceM(follows, pin)} <= ${follows.radiusM}`,
    sql`(${follows.categories} = '{}' or ${pin.category} = any(${follows.categories}))`,
    eq(follows.notify, true),
    lte(follows.createdAt, pin.createdAt),
    isSettingEnabled('areas', follows.userId),
    sql`${follows.userId} is distinct from ${pin.authorId}`,
    isAuthorNotBlocked(pin.authorId, follows.userId),
    // NOT IN is hashed once per statement, whatever the planner estimates for a new pin.
    sql`${follows.userId} not in (select ${notifications.userId} from ${notifications} where ${notifications.pinId} = ${pin.id})`,
  );
}

/** Which of the due follows a delivery may use. */
export type FollowScope = 'all' | 'holding_pin' | 'holding_nothing';

function isInScope(scope: FollowScope, pin: PinRow): SQL | undefined {
  if (scope === 'holding_pin') return lte(follows.heldSince, pin.createdAt);
  if (scope === 'holding_nothing') return isNull(follows.heldSince);
  return undefined;
}

/**
 * Starts the limit of each due follow that awaits `pin`, and writes one inbox row per user, named
 * after the smallest area. Returns the ids of the new rows. Needs `lockAreaDelivery`.
 */
export async function insertAreaNotifications(
  transaction: Executor,
  pin: PinRow,
  scope: FollowScope,
  now: Date,
): Promise<string[]> {
  // The lock on `users` makes an account deletion finish before this statement, or wait for it.
  const { rows } = await transaction.execute<{ id: string }>(sql`
    with due as materialized (
      select ${follows.id} from ${follows} join ${users} on ${users.id} = ${follows.userId}
      where ${and(isDue(now), isInScope(scope, pin), isAwaitingPin(pin))}
      for key share of ${users}
    ), claimed as (
      update ${follows} set last_notified_at = ${now}
      where id = any(array(select id from due))
      returning id, user_id, radius_m
    )
    insert into ${notifications} (user_id, kind, pin_id, follow_id, created_at)
    select distinct on (user_id) user_id, 'area', ${pin.id}::uuid, id, ${now}::timestamptz
    from claimed order by user_id, radius_m
    returning id`);
  return rows.map((row) => row.id);
}

/** Marks the follows whose limit kept `pin` from their user. Needs `lockAreaDelivery`. */
export async function holdPin(transaction: Executor, pin: PinRow, now: Date): Promise<void> {
  // `heldSince` is null or after the pin, in the form of `follows_delivery_index`.
  const isNotHoldingPin = sql`tstzrange(null, ${follows.heldSince}) @> ${pin.createdAt}::timestamptz`;
  await transaction
    .update(follows)
    .set({ heldSince: pin.createdAt })
    .where(and(not(isDue(now)), isNotHoldingPin, isAwaitingPin(pin)));
}

export async function findLivePin(
  executor: Executor,
  pinId: string,
  now: Date,
): Promise<PinRow | undefined> {
  const [pin] = await executor
    .select()
    .from(pins)
    .where(and(eq(pins.id, pinId), isLivePin(now)));
  return pin;
}

/** The live hazard pins that a due follow may be holding, newest first. */
export async function selectHeldPinIds(executor: Executor, now: Date): Promise<string[]> {
  const earliestHold = executor
    .select({ heldSince: min(follows.heldSince) })
    .from(follows)
    .where(and(isNotNull(follows.heldSince), isDue(now)));
  const rows = await executor
    .select({ id: pins.id })
    .from(pins)
    .where(
      and(
        isLivePin(now),
        inArray(pins.category, HAZARD_CATEGORIES),
        gte(pins.createdAt, earliestHold),
      ),
    )
    .orderBy(desc(pins.createdAt));
  return rows.map((row) => row.id);
}

/** Clears the mark of the follows that were due at `now` and still are. Needs `lockAreaDelivery`. */
export async function clearDueHolds(transaction: Executor, now: Date): Promise<void> {
  await transaction
    .update(follows)
    .set({ heldSince: null })
    .where(and(isNotNull(follows.heldSince), isDue(now)));
}
