import { and, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { pins, type PinRow } from '../../db/schema/pins.js';
import { isInBounds } from '../../db/spatial.js';
import type { Bounds } from '../../utils/geo.js';
import { isLivePin, isPublicPin } from '../pins/pin-views.repository.js';
import { TILE_RULES, type TileView } from './tiles.rules.js';
import type { PinCluster } from './tiles.schemas.js';

type MarkerFields = 'id' | 'lat' | 'lng' | 'category' | 'authorId' | 'floodDepth' | 'goneVoteCount';

/** It arrives as JSON, so its times are strings. */
export interface MarkerRow extends Pick<PinRow, MarkerFields> {
  createdAt: string;
  expiresAt: string;
  eventAt: string | null;
}

/** Pins that are drawn as one symbol, at their mean point. */
export type PinGroup = PinCluster & {
  earliestExpiresAtMs: number;
  /** Set when `pinCount` is 1. */
  marker: MarkerRow | null;
};

export interface TileQuery {
  bounds: Bounds;
  view: TileView;
  now: Date;
}

/** The expression of `pins_history_index`: from `createdAt`, up to but excluding `expiresAt`. */
export const PIN_LIFETIME = sql`tstzrange(${pins.createdAt}, ${pins.expiresAt})`;

/** Excludes the east and south edges, which belong to the adjacent tiles. */
export function isPinInTile(bounds: Bounds): SQL {
  return sql`(${isInBounds(pins, bounds)} and ${pins.lng} <> ${bounds.east} and ${pins.lat} <> ${bounds.south})`;
}

/** Numbers the cells of a `gridSize` × `gridSize` grid over `bounds`. */
export function selectCellIndex(bounds: Bounds, gridSize: number): SQL<number> {
  const column = sql`width_bucket(${pins.lng}, ${bounds.west}, ${bounds.east}, ${gridSize})`;
  const row = sql`width_bucket(${pins.lat}, ${bounds.north}, ${bounds.south}, ${gridSize})`;
  return sql`${row} * ${gridSize} + ${column}`;
}

export function isPinInView(view: TileView, now: Date): SQL | undefined {
  switch (view.kind) {
    case 'live':
      return isLivePin(now);
    case 'past':
      return and(isPublicPin(), sql`${PIN_LIFETIME} @> ${view.timestamp}::timestamptz`);
    case 'future':
      return and(isLivePin(now), gte(pins.eventAt, view.dayStart), lt(pins.eventAt, view.dayEnd));
  }
}

/**
 * Groups the pins of a dense tile by grid cell. In a sparse tile, each pin is a group of its own.
 * Plain SQL, because the query builder and its row mapping took most of a rebuild's time.
 */
export async function selectPinGroups(executor: Executor, query: TileQuery): Promise<PinGroup[]> {
  const { maxMarkersPerTile, clusterGridSize } = TILE_RULES;
  const { rows } = await executor.execute<PinGroup>(sql`
    with tile_pins as (
      select id, lat, lng, category, expires_at,
        case when count(*) over () > ${maxMarkersPerTile}
          then ${selectCellIndex(query.bounds, clusterGridSize)}
          else row_number() over () end as group_index
      from ${pins}
      where ${isPinInTile(query.bounds)} and ${isPinInView(query.view, query.now)}
    ), category_groups as (
      select group_index, category, count(*) as pin_count, sum(lat) as lat_sum, sum(lng) as lng_sum,
        min(expires_at) as expires_at, (array_agg(id))[1] as pin_id
      from tile_pins
      group by group_index, category
    ), pin_groups as (
      select group_index, sum(pin_count)::int as pin_count, sum(lat_sum) as lat_sum,
        sum(lng_sum) as lng_sum, min(expires_at) as expires_at, (array_agg(pin_id))[1] as pin_id,
        json_object_agg(category, pin_count order by category) as category_counts
      from category_groups
      group by group_index
    )
    select lat_sum / pin_count as lat, lng_sum / pin_count as lng, pin_count as "pinCount",
      category_counts as "categoryCounts",
      (extract(epoch from expires_at) * 1000)::float8 as "earliestExpiresAtMs",
      (select json_build_object(
         'id', id, 'lat', lat, 'lng', lng, 'category', category, 'authorId', author_id,
         'floodDepth', flood_depth, 'goneVoteCount', gone_vote_count,
         'createdAt', created_at, 'expiresAt', expires_at, 'eventAt', event_at)
       from ${pins} where pin_count = 1 and id = pin_id) as marker
    from pin_groups
    order by group_index`);
  return rows;
}
