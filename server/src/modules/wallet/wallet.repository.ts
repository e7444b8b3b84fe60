import { and, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { isAfterCursor, orderByNewest } from '../../db/keyset.js';
import { users } from '../../db/schema/users.js';
import { walletItems, type WalletItemRow } from '../../db/schema/wallet.js';
import type { WalletQuery } from './wallet.schemas.js';

export interface WalletItemView extends WalletItemRow {
  offeredByName: string | null;
}

const KEYSET_COLUMNS = { createdAt: walletItems.earnedAt, id: walletItems.id };

function selectItemViews(
  executor: Executor,
  where: SQL | undefined,
  limit: number,
): Promise<WalletItemView[]> {
  return executor
    .select({ ...getTableColumns(walletItems), offeredByName: users.displayName })
    .from(walletItems)
    .leftJoin(users, eq(users.id, walletItems.offeredById))
    .where(where)
    .orderBy(orderByNewest(KEYSET_COLUMNS))
    .limit(limit);
}

export function selectWalletItems(
  executor: Executor,
  userId: string,
  query: WalletQuery,
): Promise<WalletItemView[]> {
  const where = and(
    eq(walletItems.userId, userId),
    query.kind && eq(walletItems.kind, query.kind),
    isAfterCursor(KEYSET_COLUMNS, query.cursor),
  );
  return selectItemViews(executor, where, query.limit + 1);
}

export async function findWalletItem(
  executor: Executor,
  userId: string,
  itemId: string,
): Promise<WalletItemView | undefined> {
  const [item] = await selectItemViews(
    executor,
    and(eq(walletItems.id, itemId), eq(walletItems.userId, userId)),
    1,
  );
  return item;
}

export async function findWalletItemByCode(
  executor: Executor,
  rewardId: string,
  code: string,
): Promise<WalletItemView | undefined> {
  const [item] = await selectItemViews(
    executor,
    and(eq(walletItems.refId, rewardId), eq(walletItems.code, code)),
    1,
  );
  return item;
}

/** Returns the new item's id, or null when the user already has this badge or reward. */
export async function insertWalletItem(
  executor: Executor,
  item: typeof walletItems.$inferInsert,
): Promise<string | null> {
  const [row] = await executor
    .insert(walletItems)
    .values(item)
    .onConflictDoNothing({ target: [walletItems.userId, walletItems.kind, walletItems.refId] })
    .returning({ id: walletItems.id });
  return row?.id ?? null;
}

/** Returns false when the item was redeemed before. Of simultaneous calls, one returns true. */
export async function markWalletItemRedeemed(
  executor: Executor,
  itemId: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(walletItems)
    .set({ redeemedAt: now })
    .where(and(eq(walletItems.id, itemId), isNull(walletItems.redeemedAt)));
  return rowCount === 1;
}
