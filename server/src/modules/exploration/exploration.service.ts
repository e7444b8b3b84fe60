import { range, round, sumBy } from 'es-toolkit';
import type { Context } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { consumeRateLimit } from '../../http/rate-limit.js';
import { selectAchievementMetrics } from '../achievements/achievements.repository.js';
import { listAchievements } from '../achievements/achievements.service.js';
import { lockUser } from '../users/users.repository.js';
import { awardXpBatch } from '../xp/xp.service.js';
import {
  countCellsByDay,
  countCellsByRegion,
  deleteExploredCells,
  insertExploredCells,
  selectExploredCellIds,
} from './exploration.repository.js';
import { calculateCellAreaKm2, clampExploredDay, EXPLORATION_RULES } from './exploration.rules.js';
import type {
  AddExploredCellsRequest,
  ExplorationGain,
  ExplorationSummary,
} from './exploration.schemas.js';

const ADD_CELLS_LIMIT = { name: 'add_explored_cells', maxCount: 60, windowSeconds: 60 };

function assertCellLimits(days: { day: string; cellCount: number }[], totalCount: number): void {
  const { maxCellsPerDay, maxCellCount } = EXPLORATION_RULES;
  const fullDay = days.find(({ cellCount }) => cellCount > maxCellsPerDay);
  if (fullDay) {
    throw new ApiError(
      'limit_reached',
      `day=${fullDay.day} exceeds maxCellsPerDay=${maxCellsPerDay}`,
    );
  }
  if (totalCount > maxCellCount) {
    throw new ApiError(
      'limit_reached',
      `cellCount=${totalCount} exceeds maxCellCount=${maxCellCount}`,
    );
  }
}

export async function addExploredCells(
  context: Context,
  { id: userId }: UserRow,
  { cells }: AddExploredCellsRequest,
): Promise<ExplorationGain> {
  await consumeRateLimit(context, ADD_CELLS_LIMIT, userId);
  const now = context.clock.now();
  const rows = cells.map(({ cellId, day }) => ({
    userId,
    cellId,
    firstAt: clampExploredDay(day, now),
  }));
  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const newCellCount = await insertExploredCells(transaction, rows);
    const days = await countCellsByDay(transaction, userId);
    const totalCount = sumBy(days, (day) => day.cellCount);
    assertCellLimits(days, totalCount);
    // The source of the XP is the ordinal of the cell, not its id. XP events therefore hold no
    // location, and after an erase only the cells beyond the earlier total earn XP.
    const sourceIds = range(totalCount - newCellCount + 1, totalCount + 1).map(String);
    const awardedXp = await awardXpBatch(transaction, { userId, cause: 'cell', sourceIds, now });
    return { newCellCount, awardedXp };
  });
}

export function listExploredCellIds({ database }: Context, user: UserRow): Promise<string[]> {
  return selectExploredCellIds(database, user.id);
}

export function eraseExploredCells({ database }: Context, user: UserRow): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    await deleteExploredCells(transaction, user.id);
  });
}

export async function getExplorationSummary(
  { database }: Context,
  user: UserRow,
): Promise<ExplorationSummary> {
  const [regions, metrics] = await Promise.all([
    countCellsByRegion(database, user.id),
    selectAchievementMetrics(database, user.id),
  ]);
  const areaKm2 = sumBy(
    regions,
    ({ regionId, cellCount }) => cellCount * calculateCellAreaKm2(regionId),
  );
  return {
    cellCount: sumBy(regions, (region) => region.cellCount),
    exploredKm2: round(areaKm2, 2),
    pinCount: metrics.pin,
    completedWorldCount: metrics.world,
    achievements: await listAchievements(database, user.id, metrics),
  };
}
