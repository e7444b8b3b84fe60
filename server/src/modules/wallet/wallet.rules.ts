export const WALLET_ITEM_KINDS = ['badge', 'reward'] as const;
export const WALLET_ITEM_STATES = ['held', 'redeemed', 'expired'] as const;

export type WalletItemState = (typeof WALLET_ITEM_STATES)[number];

/** The state follows from the clock, so no job has to expire an item. */
export function getWalletItemState(
  item: { redeemedAt: Date | null; expiresAt: Date | null },
  now: Date,
): WalletItemState {
  if (item.redeemedAt) return 'redeemed';
  return item.expiresAt && item.expiresAt <= now ? 'expired' : 'held';
}
