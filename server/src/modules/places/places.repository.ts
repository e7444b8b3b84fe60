import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import { acquireAdvisoryLock } from '../../db/advisory-lock.js';
import type { Executor } from '../../db/database.js';
import { places, type PlaceRow } from '../../db/schema/places.js';
import { isInCoordinateRanges, isWithinRadius, selectDistanceM } from '../../db/spatial.js';
import type { Bounds, Point } from '../../utils/geo.js';
import { PLACE_RULES, PLACE_TYPES } from './places.rules.js';
import type { NearbyPlace, PlaceSummary } from './places.schemas.js';

const SIMILAR_NAME_RADIUS_M = 300;
const MIN_NAME_SIMILARITY = 0.45;
const SAME_POINT_RADIUS_M = 20;
const MAX_DUPLICATE_COUNT = 5;

type NamedPoint = Point & { name: string; nameVi?: string | null };

export const placeSummaryColumns = {
  id: places.id,
  name: places.name,
  nameVi: places.nameVi,
  type: places.type,
  lat: places.lat,
  lng: places.lng,
};

export function isVisiblePlace(): SQL {
  return eq(places.status, 'visible');
}

function selectNearbyPlaces(
  executor: Executor,
  point: Point,
  where: SQL | undefined,
  limit: number,
): Promise<NearbyPlace[]> {
  const distanceM = selectDistanceM(places, point);
  return executor
    .select({ ...placeSummaryColumns, distanceM })
    .from(places)
    .where(and(isVisiblePlace(), where))
    .orderBy(distanceM, places.id)
    .limit(limit);
}

/** Returns the nearest visible place within `pinRadiusM` of `point`. */
export async function findNearestPlace(
  executor: Executor,
  point: Point,
): Promise<NearbyPlace | undefined> {
  const isInRange = isWithinRadius(places, point, PLACE_RULES.pinRadiusM);
  const [place] = await selectNearbyPlaces(executor, point, isInRange, 1);
  return place;
}

/** Selects the places with a similar name nearby, and those of any name at the same point. */
export function selectLikelyDuplicates(
  executor: Executor,
  place: NamedPoint,
): Promise<NearbyPlace[]> {
  const where = and(
    isWithinRadius(places, place, SIMILAR_NAME_RADIUS_M),
    or(
      isWithinRadius(places, place, SAME_POINT_RADIUS_M),
      sql`word_similarity(normalize_search_text(${place.name}), ${places.searchText}) >= ${MIN_NAME_SIMILARITY}`,
    ),
  );
  return selectNearbyPlaces(executor, place, where, MAX_DUPLICATE_COUNT);
}

/** Makes `hasDuplicatePlace` exact between users, until the transaction ends. */
export async function lockPlaceCreation(transaction: Executor): Promise<void> {
  await acquireAdvisoryLock(transaction, 'place_creation');
}

/** Hidden places count too, so that adding a place again does not undo its moderation. */
export async function hasDuplicatePlace(executor: Executor, place: NamedPoint): Promise<boolean> {
  const names = sql`(normalize_search_text(${place.name}), normalize_search_text(${place.nameVi ?? null}))`;
  const where = and(
    isWithinRadius(places, place, PLACE_RULES.duplicateRadiusM),
    or(
      sql`normalize_search_text(${places.name}) in ${names}`,
      sql`normalize_search_text(${places.nameVi}) in ${names}`,
    ),
  );
  return (await executor.$count(places, where)) > 0;
}

/** The order does not depend on `bounds`, so a marker keeps its rank while the map pans. */
export function selectPlaceMarkers(executor: Executor, bounds: Bounds): Promise<PlaceSummary[]> {
  return executor
    .select(placeSummaryColumns)
    .from(places)
    .where(and(isVisiblePlace(), isInCoordinateRanges(places, bounds)))
    .orderBy(
      desc(places.activity7d),
      sql`array_position(${sql.param(PLACE_TYPES)}::text[], ${places.type})`,
      places.id,
    )
    .limit(PLACE_RULES.maxMarkerCount);
}

/** Returns the place in any status; the caller decides who may see it. */
export async function findPlace(
  executor: Executor,
  placeId: string,
): Promise<PlaceRow | undefined> {
  const [place] = await executor.select().from(places).where(eq(places.id, placeId));
  return place;
}

/** Returns false when the id is taken. */
export async function insertPlace(
  executor: Executor,
  place: typeof places.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await executor.insert(places).values(place).onConflictDoNothing();
  return rowCount === 1;
}
