import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { pins, type PinRow } from '../../db/schema/pins.js';
import { isInBounds } from '../../db/spatial.js';
import type { Bounds, Point } from '../../utils/geo.js';
import { isLivePin, isPublicPin } from '../pins/pin-views.repository.js';
import type { PinCategory } from '../pins/pins.rules.js';
import { TILE_RULES, type TileView } from './tiles.rules.js';

const markerColumns = {
  id: pins.id,
  lat: pins.lat,
  lng: pins.lng,
  category: pins.category,
  createdAt: pins.createdAt,
  expiresAt: pins.expiresAt,
  eventAt: pins.eventAt,
  authorId: pins.authorId,
  floodDepth: pins.floodDepth,
  goneVoteCount: pins.goneVoteCount,
};

export type MarkerRow = Pick<PinRow, keyof typeof markerColumns>;

/** The pins of one category in one cell of the cluster grid, at their mean point. */
export interface PinGroup extends Point {
  cellIndex: number;
  category: PinCategory;
  pinCount: number;
  earliestExpiresAt: Date;
  /** Set when `pinCount` is 1. */
  marker: MarkerRow | null;
}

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

function isPinInView({ view, now }: TileQuery): SQL | undefined {
  switch (view.kind) {
    case 'live':
      return isLivePin(now);
    case 'past':
      return and(isPublicPin(), sql`${PIN_LIFETIME} @> ${view.timestamp}::timestamptz`);
    case 'future':
      return and(isLivePin(now), gte(pins.eventAt, view.dayStart), lt(pins.eventAt, view.dayEnd));
  }
}

/** In no particular order, so that the scan of a dense tile stops at `limit`. */
export function selectMarkers(
  executor: Executor,
  query: TileQuery,
  limit: number,
): Promise<MarkerRow[]> {
  return executor
    .select(markerColumns)
    .from(pins)
    .where(and(isPinInTile(query.bounds), isPinInView(query)))
    .limit(limit);
}

export function selectPinGroups(executor: Executor, query: TileQuery): Promise<PinGroup[]> {
  const groups = executor
    .select({
      cellIndex: selectCellIndex(query.bounds, TILE_RULES.clusterGridSize).as('cell_index'),
      category: pins.category,
      pinCount: sql<number>`count(*)::int`.as('pin_count'),
      lat: sql<number>`avg(${pins.lat})`.as('mean_lat'),
      lng: sql<number>`avg(${pins.lng})`.as('mean_lng'),
      earliestExpiresAt: sql`min(${pins.expiresAt})`
        .mapWith(pins.expiresAt)
        .as('earliest_expires_at'),
      firstPinId: sql`(array_agg(${pins.id}))[1]`.as('first_pin_id'),
    })
    .from(pins)
    .where(and(isPinInTile(query.bounds), isPinInView(query)))
    .groupBy(({ cellIndex, category }) => [cellIndex, category])
    .as('groups');
  const { cellIndex, category, pinCount, lat, lng, earliestExpiresAt, firstPinId } = groups;
  return executor
    .select({ cellIndex, category, pinCount, lat, lng, earliestExpiresAt, marker: markerColumns })
    .from(groups)
    .leftJoin(pins, eq(pins.id, sql`case when ${pinCount} = 1 then ${firstPinId} end`))
    .orderBy(sql`${cellIndex}`, category);
}
