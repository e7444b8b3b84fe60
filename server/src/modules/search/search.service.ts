import type { Context } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { toPin } from '../pins/pins.mappers.js';
import { selectMatchingPins, selectMatchingPlaces } from './search.repository.js';
import type { SearchQuery, SearchResults } from './search.schemas.js';
import { configureSimilarMatching, type MatchMode } from './text-match.repository.js';

/** Similar text is slower to find and is noise beside any exact match, so it is the fallback. */
export function searchMap(
  context: Context,
  viewer: UserRow | null,
  query: SearchQuery,
): Promise<SearchResults> {
  const search = { ...query, viewerId: viewer?.id, now: context.clock.now() };
  return context.database.transaction(async (transaction) => {
    async function findMatches(mode: MatchMode): Promise<SearchResults> {
      const places = await selectMatchingPlaces(transaction, mode, search);
      const pins = await selectMatchingPins(transaction, mode, search);
      return { places, pins: pins.map((pin) => toPin(context, pin, viewer?.id)) };
    }

    const results = await findMatches('substring');
    if (results.places.length + results.pins.length > 0) return results;
    await configureSimilarMatching(transaction);
    return findMatches('similar');
  });
}
