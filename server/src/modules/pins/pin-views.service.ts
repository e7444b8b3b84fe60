import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError, assertFound } from '../../http/api-error.js';
import type { Bounds, Point } from '../../utils/geo.js';
import { buildPage, buildSinglePage, type Page, type PageRequest } from '../../utils/pagination.js';
import { calculateCenter } from '../tiles/tile-grid.rules.js';
import { resolveTimeMachineView } from '../tiles/tiles.rules.js';
import { decodeGeohashBox } from './geohash-box.rules.js';
import {
  findPinView,
  selectAuthorPinViews,
  selectLivePinViews,
  type PinFilter,
  type PinView,
} from './pin-views.repository.js';
import { toPin } from './pins.mappers.js';
import { PIN_RULES, type PinCategory } from './pins.rules.js';
import type { Pin, PinListQuery } from './pins.schemas.js';
import { selectTimeMachinePinViews } from './time-machine-pins.repository.js';

const MAX_DUPLICATE_COUNT = 5;

function canViewPin(pin: PinView, viewer: UserRow | null): boolean {
  if (pin.status === 'hidden') return viewer?.id === pin.authorId || viewer?.role === 'moderator';
  return pin.status !== 'deleted';
}

/** Returns undefined when the pin does not exist or `viewer` may not see it. */
export async function findPin(
  context: Context,
  viewer: UserRow | null,
  pinId: string,
): Promise<Pin | undefined> {
  const pin = await findPinView(context.database, pinId, viewer?.id);
  return pin && canViewPin(pin, viewer) ? toPin(context, pin, viewer?.id) : undefined;
}

export async function getPin(
  context: Context,
  viewer: UserRow | null,
  pinId: string,
): Promise<Pin> {
  const pin = await findPin(context, viewer, pinId);
  assertFound(pin, `pinId=${pinId}`);
  return pin;
}

/** Reads a pin in the transaction that wrote it, in any status, for the response to that write. */
export async function getWrittenPin(
  context: Context,
  transaction: Executor,
  pinId: string,
  userId: string,
): Promise<Pin> {
  const pin = await findPinView(transaction, pinId, userId);
  assertFound(pin, `pinId=${pinId}`);
  return toPin(context, pin, userId);
}

/** Lists live pins, newest first, without those of authors whom `viewer` has blocked. */
export async function listLivePins(
  context: Context,
  viewer: UserRow | null,
  query: PinFilter & PageRequest,
): Promise<Page<Pin>> {
  const viewerId = viewer?.id;
  const rows = await selectLivePinViews(context.database, {
    ...query,
    viewerId,
    now: context.clock.now(),
  });
  return buildPage(
    rows.map((row) => toPin(context, row, viewerId)),
    query.limit,
  );
}

async function listTimeMachinePins(
  context: Context,
  viewer: UserRow | null,
  query: PinListQuery & { bounds: Bounds; timestamp: Date },
): Promise<Page<Pin>> {
  const viewerId = viewer?.id;
  const now = context.clock.now();
  const view = resolveTimeMachineView(calculateCenter(query.bounds), query.timestamp, now);
  const rows = await selectTimeMachinePinViews(context.database, { ...query, view, viewerId, now });
  return buildPage(
    rows.map((row) => toPin(context, row, viewerId)),
    query.limit,
  );
}

/** Lists the pins of a geohash box, live or at `timestamp`, or the live ones of `ids` in one page. */
export function listPins(
  context: Context,
  viewer: UserRow | null,
  query: PinListQuery,
): Promise<Page<Pin>> {
  const { southWestGeohash, northEastGeohash, ids, timestamp } = query;
  if (ids) return listLivePins(context, viewer, { ...query, limit: ids.length });
  if (!southWestGeohash || !northEastGeohash) {
    throw new ApiError(
      'validation_failed',
      'ids, or southWestGeohash and northEastGeohash, are required',
      {
        fields: ['southWestGeohash', 'northEastGeohash'],
      },
    );
  }
  const bounds = decodeGeohashBox(southWestGeohash, northEastGeohash);
  if (timestamp) return listTimeMachinePins(context, viewer, { ...query, bounds, timestamp });
  return listLivePins(context, viewer, { ...query, bounds });
}

export async function listDuplicatePins(
  context: Context,
  viewer: UserRow | null,
  { category, ...center }: Point & { category: PinCategory },
): Promise<Page<Pin>> {
  const { items } = await listLivePins(context, viewer, {
    circle: { center, radiusM: PIN_RULES.duplicateRadiusM },
    categories: [category],
    limit: MAX_DUPLICATE_COUNT,
  });
  return buildSinglePage(items);
}

export async function listOwnPins(
  context: Context,
  user: UserRow,
  page: PageRequest,
): Promise<Page<Pin>> {
  const rows = await selectAuthorPinViews(context.database, user.id, page);
  return buildPage(
    rows.map((row) => toPin(context, row, user.id)),
    page.limit,
  );
}
