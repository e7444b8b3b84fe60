import { orderBy } from 'es-toolkit';
import type { Context } from '../../context.js';
import type { Point } from '../../utils/geo.js';
import { buildSinglePage, type Page } from '../../utils/pagination.js';
import { toPin } from '../pins/pins.mappers.js';
import { selectLatestConfirmations, selectRecentlyActivePinViews } from './pulse.repository.js';
import type { PulseItem } from './pulse.schemas.js';

const MAX_ITEM_COUNT = 50;

/** The newest 50 entries all belong to the 50 most recently active pins, so those are read first. */
export async function listPulse(
  context: Context,
  viewerId: string | undefined,
  center: Point,
): Promise<Page<PulseItem>> {
  const { database, clock } = context;
  const rows = await selectRecentlyActivePinViews(database, {
    center,
    viewerId,
    now: clock.now(),
    limit: MAX_ITEM_COUNT,
  });
  const confirmations = await selectLatestConfirmations(
    database,
    rows.map((row) => row.id),
    MAX_ITEM_COUNT,
  );

  const items = rows.flatMap((row): PulseItem[] => {
    const pin = toPin(context, row, viewerId);
    return [
      ...confirmations
        .filter(({ pinId }) => pinId === pin.id)
        .map(({ id, createdAt }) => ({ id, kind: 'confirmation' as const, pin, createdAt })),
      { id: pin.id, kind: 'pin', pin, createdAt: pin.createdAt },
    ];
  });
  const newestItems = orderBy(items, [(item) => item.createdAt.getTime()], ['desc']);
  return buildSinglePage(newestItems.slice(0, MAX_ITEM_COUNT));
}
