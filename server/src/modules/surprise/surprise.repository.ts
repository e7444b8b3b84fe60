import { and, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { exploredCells } from '../../db/schema/exploration.js';
import { places } from '../../db/schema/places.js';
import { isWithinRadius } from '../../db/spatial.js';
import { isVisiblePlace } from '../places/places.repository.js';
import { PLACE_RULES } from '../places/places.rules.js';
import type { SurpriseQuery } from './surprise.schemas.js';

/**
 * Ranks unexplored places by activity, then explored places at random, then the places of
 * `excludeIds` in the order in which they were suggested.
 */
export async function findSurpriseCandidate(
  executor: Executor,
  viewerId: string | undefined,
  query: SurpriseQuery,
): Promise<{ id: string; isExplored: boolean } | undefined> {
  const isExplored = sql<boolean>`${exploredCells.cellId} is not null`;
  const [candidate] = await executor
    .select({ id: places.id, isExplored })
    .from(places)
    .leftJoin(
      exploredCells,
      sql`${exploredCells.userId} = ${viewerId ?? null} and ${exploredCells.cellId} = ${places.geohash}`,
    )
    .where(and(isVisiblePlace(), isWithinRadius(places, query, PLACE_RULES.surpriseRadiusM)))
    .orderBy(
      sql`array_position(${sql.param(query.excludeIds)}::uuid[], ${places.id}) nulls first`,
      sql`case when ${isExplored} then -1 else ${places.activity7d} end desc`,
      sql`random()`,
    )
    .limit(1);
  return candidate;
}
