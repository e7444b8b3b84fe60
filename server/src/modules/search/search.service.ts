import type { Context } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { toPin } from '../pins/pins.mappers.js';
import { selectMatchingPins, selectMatchingPlaces } from './search.repository.js';
import type { SearchQuery, SearchResults } from './search.schemas.js';
import { setSimilarityThreshold, type MatchMode } from './text-match.repository.js';

/** Similar text is slower to find and is noise beside exact matches, so it is the fallback. */
async function findMatches<Row>(
  selectMatches: (mode: MatchMode) => Promise<Row[]>,
): Promise<Row[]> {
  const rows = await selectMatches('substring');
  return rows.length > 0 ? rows : selectMatches('similar');
}

export function searchMap(
  context: Context,
  viewer: UserRow | null,
  query: SearchQuery,
): Promise<SearchResults> {
  const search = { ...query, viewerId: viewer?.id, now: context.clock.now() };
  return context.database.transaction(async (transaction) => {
    await setSimilarityThreshold(transaction);
    const places = await findMatches((mode) => selectMatchingPlaces(transaction, mode, search));
    const pins = await findMatches((mode) => selectMatchingPins(transaction, mode, search));
    return { places, pins: pins.map((pin) => toPin(context, pin, viewer?.id)) };
  });
}
