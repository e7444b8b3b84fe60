import { subMinutes } from 'date-fns';
import { sumBy } from 'es-toolkit';
import type { Context } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { consumeRateLimit } from '../../http/rate-limit.js';
import type { Point } from '../../utils/geo.js';
import { lockUser } from '../users/users.repository.js';
import {
  deletePresencesUntil,
  findMood,
  selectCellTotals,
  selectTopCategories,
  upsertPresence,
} from './radar.repository.js';
import { calculateMoodScore, getGridCell, listRadarCells, RADAR_RULES } from './radar.rules.js';
import type { PresenceRequest, Radar } from './radar.schemas.js';

const PRESENCE_LIMIT = { name: 'update_presence', maxCount: 60, windowSeconds: 60 };
// Slows down a scan of the whole city from one account.
const RADAR_LIMIT = { name: 'get_radar', maxCount: 30, windowSeconds: 60 };

export async function updatePresence(
  context: Context,
  user: UserRow,
  request: PresenceRequest,
): Promise<void> {
  await consumeRateLimit(context, PRESENCE_LIMIT, user.id);
  await context.database.transaction(async (transaction) => {
    // Read under the lock, because the user may have turned invisible since authentication.
    const { invisible } = await lockUser(transaction, user.id);
    if (invisible) return;
    await upsertPresence(transaction, {
      userId: user.id,
      cell: getGridCell(request).id,
      mood: request.mood,
      updatedAt: context.clock.now(),
    });
  });
}

export async function getRadar(context: Context, user: UserRow, center: Point): Promise<Radar> {
  await consumeRateLimit(context, RADAR_LIMIT, user.id);
  const { database } = context;
  const now = context.clock.now();
  const gridCells = listRadarCells(center);
  const cellIds = gridCells.map((cell) => cell.id);
  const [cellTotals, myMood, topCategories] = await Promise.all([
    selectCellTotals(database, cellIds, subMinutes(now, RADAR_RULES.activeMinutes)),
    findMood(database, user.id),
    selectTopCategories(database, center, user.id, now),
  ]);
  const cells = gridCells.flatMap((cell) => {
    const totals = cellTotals.find(({ cellId }) => cellId === cell.id);
    return totals ? [{ ...cell, userCount: totals.userCount }] : [];
  });
  return {
    userCount: sumBy(cells, (cell) => cell.userCount),
    cells,
    moodScore: calculateMoodScore(cellTotals),
    myMood,
    topCategories,
  };
}

export function purgePresences({ database, clock }: Context): Promise<void> {
  return deletePresencesUntil(database, subMinutes(clock.now(), RADAR_RULES.retentionMinutes));
}
