import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { worlds, type WorldRow } from '../../db/schema/worlds.js';

export async function findWorld(
  executor: Executor,
  worldId: string,
): Promise<WorldRow | undefined> {
  const [world] = await executor.select().from(worlds).where(eq(worlds.id, worldId));
  return world;
}

/** Players share the lock with `key share`; the creator's `update` lock excludes them all. */
export async function lockWorld(
  transaction: Executor,
  worldId: string,
  strength: 'key share' | 'update',
): Promise<WorldRow | undefined> {
  const [world] = await transaction
    .select()
    .from(worlds)
    .where(eq(worlds.id, worldId))
    .for(strength);
  return world;
}

export function countCreatorWorlds(executor: Executor, creatorId: string): Promise<number> {
  return executor.$count(worlds, eq(worlds.creatorId, creatorId));
}

/** Returns undefined when a World with this id exists. */
export async function insertWorld(
  executor: Executor,
  world: typeof worlds.$inferInsert,
): Promise<WorldRow | undefined> {
  const [row] = await executor.insert(worlds).values(world).onConflictDoNothing().returning();
  return row;
}

export async function updateWorld(
  executor: Executor,
  worldId: string,
  changes: Partial<WorldRow>,
): Promise<void> {
  await executor.update(worlds).set(changes).where(eq(worlds.id, worldId));
}

export async function deleteWorld(executor: Executor, worldId: string): Promise<void> {
  await executor.delete(worlds).where(eq(worlds.id, worldId));
}
