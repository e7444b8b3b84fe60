import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import { assertWithinRadius } from '../../utils/geo.js';
import { assertBelowHourlyLimit } from '../../utils/hourly-limit.js';
import { assertOwnReplay, createIdConflictError, type Creation } from '../../utils/idempotency.js';
import { assertMembership } from '../communities/communities.service.js';
import { publishPinChanges } from '../events/events.repository.js';
import { assertTextAllowed } from '../moderation/word-filter.rules.js';
import { enqueuePinNotifications } from '../notifications/notifications.queue.js';
import { assertPhotoAttachable } from '../photos/photos.service.js';
import { findNearestPlace } from '../places/places.repository.js';
import { lockUser } from '../users/users.repository.js';
import { awardXp } from '../xp/xp.service.js';
import { assertFloodDepthAllowed, assertTimingValid } from './pin-checks.rules.js';
import { getWrittenPin } from './pin-views.service.js';
import { insertPin, lockPin, selectLatestCreationTimes } from './pins.repository.js';
import { calculateExpiresAt, PIN_RULES } from './pins.rules.js';
import type { Pin, PinCreation } from './pins.schemas.js';

async function publishNewPin(
  { settings, clock }: Context,
  transaction: Executor,
  authorId: string,
  { devicePosition, ...fields }: PinCreation,
): Promise<void> {
  const now = clock.now();
  const pin = {
    ...fields,
    authorId,
    eventAt: fields.eventAt ?? null,
    createdAt: now,
    confirmCount: 0,
  };

  assertFloodDepthAllowed(pin.category, pin.floodDepth);
  assertWithinRadius(pin, devicePosition, PIN_RULES.postRadiusM);
  assertTimingValid(pin, now);
  assertTextAllowed(settings.BLOCKED_WORDS, { title: pin.title, body: pin.body });
  await assertPhotoAttachable(transaction, pin.photoId, authorId);
  await assertMembership(transaction, pin.communityId, authorId);
  const creationTimes = await selectLatestCreationTimes(
    transaction,
    authorId,
    PIN_RULES.maxPinsPerHour,
  );
  assertBelowHourlyLimit(creationTimes, PIN_RULES.maxPinsPerHour, now);

  const place = await findNearestPlace(transaction, pin);
  const isInserted = await insertPin(transaction, {
    ...pin,
    placeId: place?.id,
    expiresAt: calculateExpiresAt(pin),
    lastActivityAt: now,
    floodDepthAt: pin.floodDepth && now,
  });
  if (!isInserted) throw createIdConflictError();

  await awardXp(transaction, { userId: authorId, cause: 'pin', sourceId: pin.id, now });
  await enqueuePinNotifications(transaction, pin.id);
  await publishPinChanges(transaction, [{ ...pin, isRemoval: false }]);
}

export function createPin(
  context: Context,
  userId: string,
  request: PinCreation,
): Promise<Creation<Pin>> {
  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const existingPin = await lockPin(transaction, request.id);
    if (existingPin) assertOwnReplay(existingPin.authorId, userId);
    else await publishNewPin(context, transaction, userId, request);
    return {
      resource: await getWrittenPin(context, transaction, request.id, userId),
      isReplay: existingPin !== undefined,
    };
  });
}
