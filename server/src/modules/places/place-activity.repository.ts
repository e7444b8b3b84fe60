import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { getOnlyRow, type Executor } from '../../db/database.js';
import { confirmations, pins } from '../../db/schema/pins.js';
import { memories, places } from '../../db/schema/places.js';
import { isPublicPin } from '../pins/pin-views.repository.js';

/** One `place_id` row for each pin, confirmation and memory after `since`. */
function buildActivityQuery(since: Date, matchPlace: (placeId: PgColumn) => SQL): SQL {
  return sql`
    select ${pins.placeId} from ${pins}
    where ${matchPlace(pins.placeId)} and ${isPublicPin()} and ${pins.createdAt} > ${since}
    union all
    select ${pins.placeId} from ${confirmations} join ${pins} on ${pins.id} = ${confirmations.pinId}
    where ${matchPlace(pins.placeId)} and ${isPublicPin()} and ${confirmations.createdAt} > ${since}
    union all
    select ${memories.placeId} from ${memories}
    where ${matchPlace(memories.placeId)} and ${memories.status} = 'visible' and ${memories.createdAt} > ${since}`;
}

export async function countPlaceActivity(
  executor: Executor,
  placeId: string,
  since: Date,
): Promise<number> {
  const activity = buildActivityQuery(since, (column) => eq(column, placeId));
  const { rows } = await executor.execute<{ count: number }>(
    sql`select count(*)::int from (${activity}) activity`,
  );
  return getOnlyRow(rows).count;
}

/** Writes `activity7d` of the places whose count changed. */
export async function updatePlaceActivity(executor: Executor, since: Date): Promise<void> {
  const activity = buildActivityQuery(since, (column) => sql`${column} is not null`);
  await executor.execute(sql`
    with counts as (select place_id, count(*) from (${activity}) activity group by place_id)
    update ${places} set activity_7d = coalesce(counts.count, 0)
    from ${places} stored left join counts on counts.place_id = stored.id
    where ${places.id} = stored.id and stored.activity_7d <> coalesce(counts.count, 0)`);
}
