import { and, lte, or } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { isAfterCursor } from '../../db/keyset.js';
import { pins } from '../../db/schema/pins.js';
import { isInBounds } from '../../db/spatial.js';
import type { PageRequest } from '../../utils/pagination.js';
import { isAuthorNotBlocked } from '../blocks/blocks.repository.js';
import { isPinInView, type TileQuery } from '../tiles/tiles.repository.js';
import {
  hasCategory,
  selectPinViews,
  type PinFilter,
  type PinView,
} from './pin-views.repository.js';

export function selectTimeMachinePinViews(
  executor: Executor,
  query: TileQuery & PageRequest & Pick<PinFilter, 'categories'> & { viewerId: string | undefined },
): Promise<PinView[]> {
  const where = and(
    isPinInView(query.view, query.now),
    isInBounds(pins, query.bounds),
    // Leaving out a blocked user's expired pins would show who posted them.
    or(lte(pins.expiresAt, query.now), isAuthorNotBlocked(pins.authorId, query.viewerId)),
    hasCategory(query.categories),
    isAfterCursor(pins, query.cursor),
  );
  return selectPinViews(executor, query.viewerId, where, query.limit + 1);
}
