import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { PlaceRow } from '../../db/schema/places.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError, assertFound } from '../../http/api-error.js';
import { consumeRateLimit } from '../../http/rate-limit.js';
import { assertWithinRadius, type Bounds, type Point } from '../../utils/geo.js';
import { assertOwnReplay, createIdConflictError, type Creation } from '../../utils/idempotency.js';
import type { Page, PageRequest } from '../../utils/pagination.js';
import { countMemories, findLatestMemoryPhotoId } from '../memories/memories.repository.js';
import { assertTextAllowed } from '../moderation/word-filter.rules.js';
import { buildPhotoUrls } from '../photos/photos.mappers.js';
import { listLivePins } from '../pins/pin-views.service.js';
import type { Pin } from '../pins/pins.schemas.js';
import { lockUser } from '../users/users.repository.js';
import { countPlaceActivity, updatePlaceActivity } from './place-activity.repository.js';
import {
  findNearestPlace,
  findPlace,
  hasDuplicatePlace,
  insertPlace,
  lockPlaceCreation,
  selectLikelyDuplicates,
  selectPlaceMarkers,
} from './places.repository.js';
import { calculateActivityStart, PLACE_RULES } from './places.rules.js';
import type { CreatePlaceRequest, NearbyPlace, Place, PlaceSummary } from './places.schemas.js';

const CREATE_PLACE_LIMIT = {
  name: 'create_place',
  maxCount: PLACE_RULES.maxPlacesPerDay,
  windowSeconds: 24 * 60 * 60,
};

function canViewPlace(place: PlaceRow, viewer: UserRow | null): boolean {
  return (
    place.status === 'visible' || viewer?.id === place.creatorId || viewer?.role === 'moderator'
  );
}

export async function getViewablePlace(
  executor: Executor,
  viewer: UserRow | null,
  placeId: string,
): Promise<PlaceRow> {
  const storedPlace = await findPlace(executor, placeId);
  const place = storedPlace && canViewPlace(storedPlace, viewer) ? storedPlace : undefined;
  assertFound(place, `placeId=${placeId}`);
  return place;
}

export async function getPlace(
  { database, settings, clock }: Context,
  viewer: UserRow | null,
  placeId: string,
): Promise<Place> {
  const place = await getViewablePlace(database, viewer, placeId);
  const [activity7d, memoryCount, photoId] = await Promise.all([
    countPlaceActivity(database, placeId, calculateActivityStart(clock.now())),
    countMemories(database, placeId, viewer?.id),
    findLatestMemoryPhotoId(database, placeId, viewer?.id),
  ]);
  return {
    ...place,
    ...buildPhotoUrls(settings, photoId),
    activity7d,
    memoryCount,
    isMine: place.creatorId === viewer?.id,
  };
}

export function listPlaceMarkers({ database }: Context, bounds: Bounds): Promise<PlaceSummary[]> {
  return selectPlaceMarkers(database, bounds);
}

export async function getNearestPlace(
  { database }: Context,
  point: Point,
): Promise<NearbyPlace | null> {
  return (await findNearestPlace(database, point)) ?? null;
}

export function listDuplicatePlaces(
  { database }: Context,
  place: Point & { name: string },
): Promise<NearbyPlace[]> {
  return selectLikelyDuplicates(database, place);
}

export async function listPlacePins(
  context: Context,
  viewer: UserRow | null,
  placeId: string,
  page: PageRequest,
): Promise<Page<Pin>> {
  const center = await getViewablePlace(context.database, viewer, placeId);
  return listLivePins(context, viewer, {
    ...page,
    circle: { center, radiusM: PLACE_RULES.pinRadiusM },
  });
}

export async function createPlace(
  context: Context,
  user: UserRow,
  { devicePosition, ...place }: CreatePlaceRequest,
): Promise<Creation<Place>> {
  // The limit cannot be consumed inside the transaction, and a replay must not count toward it.
  if (!(await findPlace(context.database, place.id))) {
    assertTextAllowed(context.settings.BLOCKED_WORDS, { name: place.name, nameVi: place.nameVi });
    assertWithinRadius(place, devicePosition, PLACE_RULES.addRadiusM);
    await consumeRateLimit(context, CREATE_PLACE_LIMIT, user.id);
  }
  const isReplay = await context.database.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    const storedPlace = await findPlace(transaction, place.id);
    if (storedPlace) {
      assertOwnReplay(storedPlace.creatorId, user.id);
      return true;
    }
    await lockPlaceCreation(transaction);
    if (await hasDuplicatePlace(transaction, place)) {
      const message = `A place of this name is within radiusM=${PLACE_RULES.duplicateRadiusM}`;
      throw new ApiError('place_duplicate', message, { fields: ['name'] });
    }
    const isInserted = await insertPlace(transaction, {
      ...place,
      creatorId: user.id,
      source: 'user',
      createdAt: context.clock.now(),
    });
    if (!isInserted) throw createIdConflictError();
    return false;
  });
  return { resource: await getPlace(context, user, place.id), isReplay };
}

export function refreshPlaceActivity({
  database,
  clock,
}: Pick<Context, 'database' | 'clock'>): Promise<void> {
  return updatePlaceActivity(database, calculateActivityStart(clock.now()));
}
