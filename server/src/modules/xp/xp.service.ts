import type { Executor } from '../../db/database.js';
import { addUserXp, deleteXpEvent, insertXpEvent, type XpEvent } from './xp.repository.js';
import { XP_BY_CAUSE } from './xp.rules.js';

/** Awards the XP of `award` once. Call it in the transaction that earns it, after that write. */
export async function awardXp(
  transaction: Executor,
  award: XpEvent & { now: Date },
): Promise<void> {
  const { userId, cause, sourceId } = award;
  if (await insertXpEvent(transaction, { userId, cause, sourceId })) {
    await addUserXp(transaction, userId, XP_BY_CAUSE[cause]);
  }
}

export async function revokeXp(transaction: Executor, event: XpEvent): Promise<void> {
  if (await deleteXpEvent(transaction, event)) {
    await addUserXp(transaction, event.userId, -XP_BY_CAUSE[event.cause]);
  }
}
