import { isEqual } from 'es-toolkit';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { PinRow } from '../../db/schema/pins.js';
import { ApiError } from '../../http/api-error.js';
import { assertWithinRadius, type Point } from '../../utils/geo.js';
import { assertMembership } from '../communities/communities.service.js';
import { publishPinChanges } from '../events/events.repository.js';
import { assertTextAllowed } from '../moderation/word-filter.rules.js';
import { assertPhotoAttachable } from '../photos/photos.service.js';
import { findNearestPlace } from '../places/places.repository.js';
import { lockUser } from '../users/users.repository.js';
import {
  assertFloodDepthAllowed,
  assertNotExpired,
  assertTimingValid,
} from './pin-checks.rules.js';
import { lockOwnPin } from './pin-locks.service.js';
import { getWrittenPin } from './pin-views.service.js';
import { updatePinRow } from './pins.repository.js';
import { calculateExpiresAt, PIN_RULES } from './pins.rules.js';
import type { Pin, PinUpdate } from './pins.schemas.js';

const POINT_FIELDS = ['lat', 'lng'] as const;
const TIMING_FIELDS = ['category', 'eventAt'] as const;

function listChangedFields(
  pin: PinRow,
  editedPin: PinRow,
  fields: readonly (keyof PinRow)[],
): string[] {
  return fields.filter((field) => !isEqual(pin[field], editedPin[field]));
}

function assertConfirmedFieldsUnchanged(pin: PinRow, editedPin: PinRow): void {
  const fields = listChangedFields(pin, editedPin, [...POINT_FIELDS, ...TIMING_FIELDS]);
  if (pin.confirmCount > 0 && fields.length > 0) {
    throw new ApiError('pin_locked', `fields=${fields.join(',')} are fixed after a confirmation`, {
      fields,
    });
  }
}

async function resolvePointChanges(
  transaction: Executor,
  pin: PinRow,
  editedPin: PinRow,
  devicePosition: Point | undefined,
): Promise<Partial<PinRow>> {
  if (listChangedFields(pin, editedPin, POINT_FIELDS).length === 0) return {};
  if (!devicePosition) {
    throw new ApiError('validation_failed', 'A change of lat or lng requires devicePosition', {
      fields: ['devicePosition'],
    });
  }
  assertWithinRadius(editedPin, devicePosition, PIN_RULES.postRadiusM);
  const place = await findNearestPlace(transaction, editedPin);
  return { placeId: place?.id ?? null };
}

function resolveTimingChanges(pin: PinRow, editedPin: PinRow, now: Date): Partial<PinRow> {
  if (listChangedFields(pin, editedPin, TIMING_FIELDS).length === 0) return {};
  assertTimingValid(editedPin, now);
  return {
    expiresAt: calculateExpiresAt(editedPin),
    ...(editedPin.category !== 'flooding' && { floodDepth: null, floodDepthAt: null }),
  };
}

async function applyEdit(
  { settings, clock }: Context,
  transaction: Executor,
  pin: PinRow,
  { devicePosition, ...fields }: PinUpdate,
): Promise<void> {
  const now = clock.now();
  const editedPin = { ...pin, ...fields };
  assertNotExpired(pin, now);
  if (isEqual(pin, editedPin)) return;
  assertConfirmedFieldsUnchanged(pin, editedPin);
  assertTextAllowed(settings.BLOCKED_WORDS, { title: fields.title, body: fields.body });
  assertFloodDepthAllowed(editedPin.category, fields.floodDepth);

  await updatePinRow(transaction, pin.id, {
    ...fields,
    ...(editedPin.floodDepth !== pin.floodDepth && { floodDepthAt: now }),
    ...resolveTimingChanges(pin, editedPin, now),
    ...(await resolvePointChanges(transaction, pin, editedPin, devicePosition)),
    editedAt: now,
  });
  await publishPinChanges(transaction, [
    { ...pin, isRemoval: false },
    { ...editedPin, isRemoval: false },
  ]);
}

export function updatePin(
  context: Context,
  userId: string,
  pinId: string,
  request: PinUpdate,
): Promise<Pin> {
  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const pin = await lockOwnPin(transaction, pinId, userId);
    await assertPhotoAttachable(transaction, request.photoId, userId);
    if (request.communityId !== pin.communityId)
      await assertMembership(transaction, request.communityId, userId);
    await applyEdit(context, transaction, pin, request);
    return getWrittenPin(context, transaction, pinId, userId);
  });
}
