import type { Context } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { calculateDistanceM } from '../../utils/geo.js';
import { getPlace } from '../places/places.service.js';
import { findSurpriseCandidate } from './surprise.repository.js';
import { chooseReason, estimateWalk } from './surprise.rules.js';
import type { Suggestion, SurpriseQuery } from './surprise.schemas.js';

/** Returns null when no place is within `surpriseRadiusM`. */
export async function suggestPlace(
  context: Context,
  viewer: UserRow | null,
  query: SurpriseQuery,
): Promise<Suggestion | null> {
  const candidate = await findSurpriseCandidate(context.database, viewer?.id, query);
  if (!candidate) return null;
  const place = await getPlace(context, viewer, candidate.id);
  const { activity7d, memoryCount } = place;
  const code = chooseReason({ activity7d, isExplored: candidate.isExplored });
  return {
    place,
    reason: { code, activity7d, memoryCount },
    ...estimateWalk(calculateDistanceM(query, place)),
    isRepeat: query.excludeIds.includes(place.id),
  };
}
