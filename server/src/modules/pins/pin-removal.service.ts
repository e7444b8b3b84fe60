import { clamp } from 'date-fns';
import type { Context } from '../../context.js';
import type { PinRow } from '../../db/schema/pins.js';
import { publishPinChanges } from '../events/events.repository.js';
import { lockUser } from '../users/users.repository.js';
import { revokeXp } from '../xp/xp.service.js';
import { lockOwnPin } from './pin-locks.service.js';
import { getWrittenPin } from './pin-views.service.js';
import { updatePinRow } from './pins.repository.js';
import type { Pin } from './pins.schemas.js';

// The history index rejects expiresAt < createdAt, which clock skew between instances could cause.
function calculateEndedAt(pin: PinRow, now: Date): Date {
  return clamp(now, { start: pin.createdAt, end: pin.expiresAt });
}

/** Expires the pin now, so that it stays in Time Machine. An expired pin is left as it is. */
export function endPin(context: Context, userId: string, pinId: string): Promise<Pin> {
  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const pin = await lockOwnPin(transaction, pinId, userId);
    await updatePinRow(transaction, pinId, {
      status: pin.status === 'hidden' ? 'hidden' : 'expired',
      expiresAt: calculateEndedAt(pin, context.clock.now()),
    });
    await publishPinChanges(transaction, [{ ...pin, isRemoval: true }]);
    return getWrittenPin(context, transaction, pinId, userId);
  });
}

/** Erases the content. The row stays until the purge, for the hourly limit and for replays. */
export function deletePin(context: Context, userId: string, pinId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const pin = await lockOwnPin(transaction, pinId, userId);
    await updatePinRow(transaction, pinId, {
      status: 'deleted',
      title: '',
      body: '',
      photoId: null,
      expiresAt: calculateEndedAt(pin, context.clock.now()),
    });
    await revokeXp(transaction, { userId, cause: 'pin', sourceId: pinId });
    await publishPinChanges(transaction, [{ ...pin, isRemoval: true }]);
  });
}
