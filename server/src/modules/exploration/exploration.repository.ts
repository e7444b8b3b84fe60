import { count, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { exploredCells } from '../../db/schema/exploration.js';

/** Returns the number of cells that were new. */
export async function insertExploredCells(
  executor: Executor,
  cells: (typeof exploredCells.$inferInsert)[],
): Promise<number> {
  const { rowCount } = await executor.insert(exploredCells).values(cells).onConflictDoNothing();
  return rowCount ?? 0;
}

export async function selectExploredCellIds(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor
    .select({ cellId: exploredCells.cellId })
    .from(exploredCells)
    .where(eq(exploredCells.userId, userId))
    .orderBy(exploredCells.cellId);
  return rows.map((row) => row.cellId);
}

export function countCellsByDay(
  executor: Executor,
  userId: string,
): Promise<{ day: string; cellCount: number }[]> {
  return executor
    .select({ day: exploredCells.firstAt, cellCount: count() })
    .from(exploredCells)
    .where(eq(exploredCells.userId, userId))
    .groupBy(exploredCells.firstAt);
}

/** A region is a geohash of precision 4, about 20 km high, whose cells have nearly equal areas. */
export function countCellsByRegion(
  executor: Executor,
  userId: string,
): Promise<{ regionId: string; cellCount: number }[]> {
  const regionId = sql<string>`left(${exploredCells.cellId}, 4)`;
  return executor
    .select({ regionId, cellCount: count() })
    .from(exploredCells)
    .where(eq(exploredCells.userId, userId))
    .groupBy(regionId);
}

export async function deleteExploredCells(executor: Executor, userId: string): Promise<void> {
  await executor.delete(exploredCells).where(eq(exploredCells.userId, userId));
}
