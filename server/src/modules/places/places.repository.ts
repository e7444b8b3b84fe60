import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { places } from '../../db/schema/places.js';
import { isWithinRadius, selectDistanceM } from '../../db/spatial.js';
import type { Point } from '../../utils/geo.js';
import { PLACE_RULES } from './places.rules.js';

/** Returns the nearest visible place within `pinRadiusM` of `point`. */
export async function findNearestPlace(
  executor: Executor,
  point: Point,
): Promise<typeof places.$inferSelect | undefined> {
  const [place] = await executor
    .select()
    .from(places)
    .where(and(eq(places.status, 'visible'), isWithinRadius(places, point, PLACE_RULES.pinRadiusM)))
    .orderBy(selectDistanceM(places, point), places.id)
    .limit(1);
  return place;
}
