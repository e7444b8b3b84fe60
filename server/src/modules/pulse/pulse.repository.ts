import { and, desc, inArray } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { orderByNewest } from '../../db/keyset.js';
import { confirmations, pins } from '../../db/schema/pins.js';
import { isWithinRadius } from '../../db/spatial.js';
import type { Point } from '../../utils/geo.js';
import { isAuthorNotBlocked } from '../blocks/blocks.repository.js';
import { isLivePin, selectPinViews, type PinView } from '../pins/pin-views.repository.js';
import { PIN_RULES } from '../pins/pins.rules.js';

/** Selects the live pins around `center` that were most recently posted or confirmed. */
export function selectRecentlyActivePinViews(
  executor: Executor,
  query: { center: Point; viewerId: string | undefined; now: Date; limit: number },
): Promise<PinView[]> {
  const { center, viewerId, now, limit } = query;
  const pinIds = executor
    .select({ id: pins.id })
    .from(pins)
    .where(
      and(
        isLivePin(now),
        isWithinRadius(pins, center, PIN_RULES.pulseRadiusM),
        isAuthorNotBlocked(pins.authorId, viewerId),
      ),
    )
    .orderBy(desc(pins.lastActivityAt))
    .limit(limit);
  return selectPinViews(executor, viewerId, inArray(pins.id, pinIds), limit);
}

/**
 * Blocks are not applied to the confirming users: an entry that vanished after a block would
 * reveal who made it.
 */
export function selectLatestConfirmations(
  executor: Executor,
  pinIds: string[],
  limit: number,
): Promise<{ id: string; pinId: string; createdAt: Date }[]> {
  return executor
    .select({
      id: confirmations.id,
      pinId: confirmations.pinId,
      createdAt: confirmations.createdAt,
    })
    .from(confirmations)
    .where(inArray(confirmations.pinId, pinIds))
    .orderBy(orderByNewest(confirmations))
    .limit(limit);
}
