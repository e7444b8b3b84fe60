import { and, count, eq, getTableColumns, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../../db/database.js';
import { unlocks, type UnlockRow } from '../../db/schema/wallet.js';
import { checkpoints, progress, type ProgressRow, type WorldRow } from '../../db/schema/worlds.js';

type ProgressKey = Pick<ProgressRow, 'userId' | 'worldId'>;

function hasKey({ userId, worldId }: ProgressKey): SQL | undefined {
  return and(eq(progress.userId, userId), eq(progress.worldId, worldId));
}

export async function findProgress(
  executor: Executor,
  key: ProgressKey,
): Promise<ProgressRow | undefined> {
  const [row] = await executor.select().from(progress).where(hasKey(key));
  return row;
}

export async function insertProgress(
  executor: Executor,
  row: typeof progress.$inferInsert,
): Promise<void> {
  await executor.insert(progress).values(row);
}

export async function updateProgress(
  executor: Executor,
  key: ProgressKey,
  changes: Partial<ProgressRow>,
): Promise<void> {
  await executor.update(progress).set(changes).where(hasKey(key));
}

/** Returns false when the World was completed before. */
export async function markProgressCompleted(
  executor: Executor,
  key: ProgressKey,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(progress)
    .set({ completedAt: now })
    .where(and(hasKey(key), isNull(progress.completedAt)));
  return rowCount === 1;
}

export function countCompletions(executor: Executor, worldId: string): Promise<number> {
  return executor.$count(
    progress,
    and(eq(progress.worldId, worldId), isNotNull(progress.completedAt)),
  );
}

export function selectUnlocks(
  executor: Executor,
  { userId, worldId }: ProgressKey,
): Promise<UnlockRow[]> {
  return executor
    .select(getTableColumns(unlocks))
    .from(unlocks)
    .innerJoin(checkpoints, eq(checkpoints.id, unlocks.checkpointId))
    .where(and(eq(unlocks.userId, userId), eq(checkpoints.worldId, worldId)));
}

export async function insertUnlock(executor: Executor, row: UnlockRow): Promise<UnlockRow> {
  return getOnlyRow(await executor.insert(unlocks).values(row).returning());
}

/** The players who have unlocked every checkpoint of `world` and have no `completedAt`. */
export async function selectCompletableUserIds(
  executor: Executor,
  world: WorldRow,
): Promise<string[]> {
  const rows = await executor
    .select({ userId: progress.userId })
    .from(progress)
    .innerJoin(checkpoints, eq(checkpoints.worldId, progress.worldId))
    .innerJoin(
      unlocks,
      and(eq(unlocks.checkpointId, checkpoints.id), eq(unlocks.userId, progress.userId)),
    )
    .where(and(eq(progress.worldId, world.id), isNull(progress.completedAt)))
    .groupBy(progress.userId)
    .having(eq(count(), world.checkpointCount));
  return rows.map((row) => row.userId);
}
