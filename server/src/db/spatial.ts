import { between, sql, type SQL } from 'drizzle-orm';
import { calculateBounds, EARTH_RADIUS_M, type Bounds, type Point } from '../utils/geo.js';
import { toSqlPoint, type PointColumns } from './columns.js';

/** For the GiST indexes on `toSqlPoint`. */
export function isInBounds(table: PointColumns, { west, south, east, north }: Bounds): SQL {
  return sql`${toSqlPoint(table)} <@ box(point(${west}, ${south}), point(${east}, ${north}))`;
}

/**
 * Equal to `isInBounds`, for the B-tree indexes on `(lat, lng)`. PostgreSQL has statistics for
 * these columns but estimates every box at 0.1% of a table, so only this form lets it choose to
 * read a large area newest first and stop at the limit.
 */
export function isInCoordinateRanges(table: PointColumns, bounds: Bounds): SQL {
  const { west, south, east, north } = bounds;
  return sql`(${between(table.lat, south, north)} and ${between(table.lng, west, east)})`;
}

/** Great-circle distance by the haversine formula, equal to `calculateDistanceM`. */
export function selectDistanceM(table: PointColumns, point: Point): SQL<number> {
  return sql<number>`2 * ${EARTH_RADIUS_M}::float8 * asin(least(1, sqrt(
    sin(radians(${table.lat} - ${point.lat}) / 2) ^ 2 +
    cos(radians(${table.lat})) * cos(radians(${point.lat})) *
    sin(radians(${table.lng} - ${point.lng}) / 2) ^ 2
  )))`;
}

/** The bounding box uses the index; the distance removes its corners. */
export function isWithinRadius(table: PointColumns, center: Point, radiusM: number): SQL {
  const bounds = calculateBounds(center, radiusM);
  return sql`(${isInCoordinateRanges(table, bounds)} and ${selectDistanceM(table, center)} <= ${radiusM})`;
}
