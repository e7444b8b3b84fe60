import { and, count, eq, notInArray } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { unlocks } from '../../db/schema/wallet.js';
import { checkpoints, type CheckpointRow } from '../../db/schema/worlds.js';

export function selectCheckpoints(executor: Executor, worldId: string): Promise<CheckpointRow[]> {
  return executor
    .select()
    .from(checkpoints)
    .where(eq(checkpoints.worldId, worldId))
    .orderBy(checkpoints.order);
}

export async function findCheckpointWorldId(
  executor: Executor,
  checkpointId: string,
): Promise<string | undefined> {
  const [row] = await executor
    .select({ worldId: checkpoints.worldId })
    .from(checkpoints)
    .where(eq(checkpoints.id, checkpointId));
  return row?.worldId;
}

export async function countUnlocksByCheckpointId(
  executor: Executor,
  worldId: string,
): Promise<Map<string, number>> {
  const rows = await executor
    .select({ id: checkpoints.id, unlockCount: count() })
    .from(checkpoints)
    .innerJoin(unlocks, eq(unlocks.checkpointId, checkpoints.id))
    .where(eq(checkpoints.worldId, worldId))
    .groupBy(checkpoints.id);
  return new Map(rows.map((row) => [row.id, row.unlockCount]));
}

/** Returns false when the id belongs to a checkpoint of another World. */
export async function upsertCheckpoint(executor: Executor, row: CheckpointRow): Promise<boolean> {
  const { rowCount } = await executor
    .insert(checkpoints)
    .values(row)
    .onConflictDoUpdate({
      target: checkpoints.id,
      set: row,
      setWhere: eq(checkpoints.worldId, row.worldId),
    });
  return rowCount === 1;
}

export async function deleteCheckpointsExcept(
  executor: Executor,
  worldId: string,
  keptIds: string[],
): Promise<void> {
  await executor
    .delete(checkpoints)
    .where(and(eq(checkpoints.worldId, worldId), notInArray(checkpoints.id, keptIds)));
}
