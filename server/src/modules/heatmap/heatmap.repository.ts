import { subMilliseconds } from 'date-fns';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/database.js';
import { confirmations, pins } from '../../db/schema/pins.js';
import type { Bounds } from '../../utils/geo.js';
import { isPublicPin } from '../pins/pin-views.repository.js';
import { isPinInTile, PIN_LIFETIME, selectCellIndex } from '../tiles/tiles.repository.js';
import { HEATMAP_RULES } from './heatmap.rules.js';
import type { HeatmapCell } from './heatmap.schemas.js';

/** Sums the decayed weights of one tile by grid cell. A confirmation counts at its pin's point. */
export async function selectHeatmapCells(
  executor: Executor,
  tileBounds: Bounds,
  now: Date,
): Promise<HeatmapCell[]> {
  const { pinWeight, confirmationWeight, halfLifeMs, windowMs, gridSize } = HEATMAP_RULES;
  const windowStart = subMilliseconds(now, windowMs);
  const isInWindow = (time: PgColumn): SQL => sql`${time} > ${windowStart} and ${time} <= ${now}`;
  const selectDecayed = (weight: number, time: PgColumn): SQL =>
    sql`${weight} * 0.5 ^ (date_part('epoch', ${now} - ${time}) * 1000 / ${halfLifeMs})`;

  // A pin with activity in the window was live in it, which the history index can look up.
  const { rows } = await executor.execute<HeatmapCell>(sql`
    with weighted_pins as materialized (
      select ${pins.lat}, ${pins.lng}, ${selectCellIndex(tileBounds, gridSize)} as cell_index,
        case when ${isInWindow(pins.createdAt)}
          then ${selectDecayed(pinWeight, pins.createdAt)} else 0 end
        + (select coalesce(sum(${selectDecayed(confirmationWeight, confirmations.createdAt)}), 0)
           from ${confirmations}
           where ${confirmations.pinId} = ${pins.id} and ${isInWindow(confirmations.createdAt)})
        as weight
      from ${pins}
      where ${isPinInTile(tileBounds)} and ${isPublicPin()}
        and ${PIN_LIFETIME} && tstzrange(${windowStart}, null)
        and ${pins.lastActivityAt} > ${windowStart}
    )
    select sum(lat * weight) / sum(weight) as lat, sum(lng * weight) / sum(weight) as lng,
      sum(weight) as weight
    from weighted_pins
    where weight > 0
    group by cell_index
    order by cell_index`);
  return rows;
}
