import type { Executor } from '../../db/database.js';
import { unlockAchievements } from '../achievements/achievements.service.js';
import { addUserXp, deleteXpEvent, insertXpEvents, type XpEvent } from './xp.repository.js';
import { XP_BY_CAUSE, type XpCause } from './xp.rules.js';

interface XpBatch {
  userId: string;
  cause: XpCause;
  sourceIds: string[];
  now: Date;
}

/** Awards XP once for each of `sourceIds`, unlocks achievements, and returns the XP awarded. */
export async function awardXpBatch(
  transaction: Executor,
  { userId, cause, sourceIds, now }: XpBatch,
): Promise<number> {
  const events = sourceIds.map((sourceId) => ({ userId, cause, sourceId }));
  const amount = (await insertXpEvents(transaction, events)) * XP_BY_CAUSE[cause];
  if (amount > 0) {
    await addUserXp(transaction, userId, amount);
    await unlockAchievements(transaction, userId, now);
  }
  return amount;
}

/** Awards the XP of `award` once. Call it in the transaction that earns it, after that write. */
export async function awardXp(
  transaction: Executor,
  { sourceId, ...award }: XpEvent & { now: Date },
): Promise<void> {
  await awardXpBatch(transaction, { ...award, sourceIds: [sourceId] });
}

export async function revokeXp(transaction: Executor, event: XpEvent): Promise<void> {
  if (await deleteXpEvent(transaction, event)) {
    await addUserXp(transaction, event.userId, -XP_BY_CAUSE[event.cause]);
  }
}
