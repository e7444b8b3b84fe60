import type { Executor } from '../../db/database.js';
import {
  insertAchievements,
  selectAchievementMetrics,
  selectAchievements,
} from './achievements.repository.js';
import { ACHIEVEMENTS, listEarnedKeys, type AchievementMetrics } from './achievements.rules.js';
import type { Achievement } from './achievements.schemas.js';

/** Call it in the transaction that changes a metric, after that write. */
export async function unlockAchievements(
  transaction: Executor,
  userId: string,
  now: Date,
): Promise<void> {
  const keys = listEarnedKeys(await selectAchievementMetrics(transaction, userId));
  await insertAchievements(
    transaction,
    keys.map((key) => ({ userId, key, unlockedAt: now })),
  );
}

/** An unlocked achievement stays complete when its metric falls, as after deleting a pin. */
export async function listAchievements(
  executor: Executor,
  userId: string,
  metrics: AchievementMetrics,
): Promise<Achievement[]> {
  const rows = await selectAchievements(executor, userId);
  return ACHIEVEMENTS.map(({ key, metric, target }) => {
    const unlockedAt = rows.find((row) => row.key === key)?.unlockedAt ?? null;
    return {
      key,
      target,
      unlockedAt,
      progress: unlockedAt ? target : Math.min(metrics[metric], target),
    };
  });
}
