import { and, inArray } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { Executor } from '../../db/database.js';
import { pins } from '../../db/schema/pins.js';
import { places } from '../../db/schema/places.js';
import { selectDistanceM } from '../../db/spatial.js';
import { isAuthorNotBlocked } from '../blocks/blocks.repository.js';
import { isLivePin, selectPinViews, type PinView } from '../pins/pin-views.repository.js';
import { isVisiblePlace, placeSummaryColumns } from '../places/places.repository.js';
import type { NearbyPlace } from '../places/places.schemas.js';
import type { SearchQuery } from './search.schemas.js';
import { buildTextMatch, type MatchMode } from './text-match.repository.js';

const MAX_RESULT_COUNT = 20;

export function selectMatchingPlaces(
  executor: Executor,
  mode: MatchMode,
  search: SearchQuery,
): Promise<NearbyPlace[]> {
  const { where, orderBy } = buildTextMatch(mode, search, {
    table: places,
    isListed: isVisiblePlace(),
  });
  return executor
    .select({ ...placeSummaryColumns, distanceM: selectDistanceM(places, search) })
    .from(places)
    .where(where)
    .orderBy(...orderBy, places.id)
    .limit(MAX_RESULT_COUNT);
}

export async function selectMatchingPins(
  executor: Executor,
  mode: MatchMode,
  search: SearchQuery & { viewerId: string | undefined; now: Date },
): Promise<PinView[]> {
  const { viewerId, now } = search;
  const { where, orderBy } = buildTextMatch(mode, search, {
    table: pins,
    isListed: and(isLivePin(now), isAuthorNotBlocked(pins.authorId, viewerId)),
  });
  const matches = await executor
    .select({ id: pins.id })
    .from(pins)
    .where(where)
    .orderBy(...orderBy, pins.id)
    .limit(MAX_RESULT_COUNT);
  const ids = matches.map((match) => match.id);
  const views = await selectPinViews(executor, viewerId, inArray(pins.id, ids), MAX_RESULT_COUNT);
  return sortBy(views, [(view) => ids.indexOf(view.id)]);
}
