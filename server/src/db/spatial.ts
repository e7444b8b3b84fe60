import { sql, type SQL } from 'drizzle-orm';
import { calculateBounds, EARTH_RADIUS_M, type Bounds, type Point } from '../utils/geo.js';
import { toSqlPoint, type PointColumns } from './columns.js';

export function isInBounds(table: PointColumns, { west, south, east, north }: Bounds): SQL {
  return sql`${toSqlPoint(table)} <@ box(point(${west}, ${south}), point(${east}, ${north}))`;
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
  return sql`(${isInBounds(table, bounds)} and ${selectDistanceM(table, center)} <= ${radiusM})`;
}
