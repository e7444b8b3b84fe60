import { subMinutes } from 'date-fns';
import type { Context } from '../../context.js';
import { ApiError } from '../../http/api-error.js';
import type { Point } from '../../utils/geo.js';
import { publishPinChanges } from '../events/events.repository.js';
import {
  assertFloodDepthAllowed,
  assertNotExpired,
  assertObservable,
} from '../pins/pin-checks.rules.js';
import { lockPublicPin } from '../pins/pin-locks.service.js';
import { getWrittenPin } from '../pins/pin-views.service.js';
import { updatePinRow } from '../pins/pins.repository.js';
import { calculateExpiresAt } from '../pins/pins.rules.js';
import type { Pin } from '../pins/pins.schemas.js';
import { lockUser } from '../users/users.repository.js';
import { awardXp } from '../xp/xp.service.js';
import {
  hasConfirmedSince,
  insertConfirmation,
  insertGoneVote,
} from './confirmations.repository.js';
import type { ConfirmationCreation, FloodDepthUpdate } from './confirmations.schemas.js';

const FLOOD_DEPTH_WINDOW_MINUTES = 10;

// `confirmPin` and `votePinGone` insert before they check time and distance, so that a retry gets
// 409 even after the user has moved away. A failed check rolls the insert back.

export function confirmPin(
  context: Context,
  userId: string,
  pinId: string,
  { devicePosition, floodDepth }: ConfirmationCreation,
): Promise<Pin> {
  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const pin = await lockPublicPin(transaction, pinId);
    const now = context.clock.now();
    const { lat, lng } = devicePosition;

    if (pin.authorId === userId)
      throw new ApiError('self_confirmation', `The user is the author of pinId=${pinId}`);
    if (!(await insertConfirmation(transaction, { pinId, userId, lat, lng, createdAt: now }))) {
      throw new ApiError('already_confirmed', `The user already confirmed pinId=${pinId}`);
    }
    assertObservable(pin, devicePosition, now);
    assertFloodDepthAllowed(pin.category, floodDepth);

    const confirmCount = pin.confirmCount + 1;
    await updatePinRow(transaction, pinId, {
      confirmCount,
      expiresAt: calculateExpiresAt({ ...pin, confirmCount }),
      // The expiry job of an instance whose clock is ahead may have marked the pin already.
      status: 'active',
      lastActivityAt: now,
      goneVoteCount: 0,
      ...(floodDepth && { floodDepth, floodDepthAt: now }),
    });
    await awardXp(transaction, { userId, cause: 'confirmation', sourceId: pinId, now });
    await publishPinChanges(transaction, [{ ...pin, isRemoval: false }]);
    return getWrittenPin(context, transaction, pinId, userId);
  });
}

export function votePinGone(
  context: Context,
  userId: string,
  pinId: string,
  devicePosition: Point,
): Promise<Pin> {
  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const pin = await lockPublicPin(transaction, pinId);

    if (pin.authorId === userId)
      throw new ApiError('self_target', `The user is the author of pinId=${pinId}`);
    if (!(await insertGoneVote(transaction, { pinId, userId }))) {
      throw new ApiError('already_voted', `The user already voted on pinId=${pinId}`);
    }
    assertObservable(pin, devicePosition, context.clock.now());

    await updatePinRow(transaction, pinId, { goneVoteCount: pin.goneVoteCount + 1 });
    await publishPinChanges(transaction, [{ ...pin, isRemoval: false }]);
    return getWrittenPin(context, transaction, pinId, userId);
  });
}

/** A recent confirmation proves that the user was at the pin, so no position is needed. */
export function setFloodDepth(
  context: Context,
  userId: string,
  pinId: string,
  { floodDepth }: FloodDepthUpdate,
): Promise<Pin> {
  return context.database.transaction(async (transaction) => {
    const pin = await lockPublicPin(transaction, pinId);
    const now = context.clock.now();
    const since = subMinutes(now, FLOOD_DEPTH_WINDOW_MINUTES);

    if (!(await hasConfirmedSince(transaction, { pinId, userId, since }))) {
      throw new ApiError(
        'forbidden',
        `The user has not confirmed pinId=${pinId} within windowMinutes=${FLOOD_DEPTH_WINDOW_MINUTES}`,
      );
    }
    assertNotExpired(pin, now);
    assertFloodDepthAllowed(pin.category, floodDepth);

    await updatePinRow(transaction, pinId, { floodDepth, floodDepthAt: now });
    await publishPinChanges(transaction, [{ ...pin, isRemoval: false }]);
    return getWrittenPin(context, transaction, pinId, userId);
  });
}
