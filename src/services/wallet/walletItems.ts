import {
  listWalletItems,
  type WalletItem,
  type WalletItemKind,
  type WalletItemState,
} from '../api/generated';
import type { Client } from '../api/generated/client';

const CODE_GROUP_LENGTH = 4;

export type RewardOffer = Pick<WalletItem, 'shopName' | 'offer' | 'offeredByName' | 'validUntil'>;

export interface WalletGroups {
  /** The one that expires first comes first. */
  held: WalletItem[];
  past: WalletItem[];
  badges: WalletItem[];
}

/** Loads every page, because an old reward that is still valid must also be readable offline. */
export async function fetchWalletItems(client: Client): Promise<WalletItem[]> {
  const items: WalletItem[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await listWalletItems({ client, query: { cursor } });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** A stored copy can be older than its expiry, so the state follows from `now`. */
function getWalletItemState({ state, expiresAt }: WalletItem, now: number): WalletItemState {
  return state === 'held' && expiresAt !== null && Date.parse(expiresAt) <= now ? 'expired' : state;
}

export function groupWalletItems(items: WalletItem[], now: number): WalletGroups {
  const rewards = items
    .filter(({ kind }) => kind === 'reward')
    .map((item) => ({ ...item, state: getWalletItemState(item, now) }));
  return {
    held: rewards
      .filter(({ state }) => state === 'held')
      .sort(
        (first, second) => Date.parse(first.expiresAt ?? '') - Date.parse(second.expiresAt ?? ''),
      ),
    past: rewards.filter(({ state }) => state !== 'held'),
    badges: items.filter(({ kind }) => kind === 'badge'),
  };
}

/** "K7MP 4XQ2" */
export function formatRewardCode(code: string): string {
  return `${code.slice(0, CODE_GROUP_LENGTH)} ${code.slice(CODE_GROUP_LENGTH)}`;
}

/** A World without rewards leaves only a badge, which an empty Rewards tab would hide. */
export function getDefaultKind(items: WalletItem[]): WalletItemKind {
  return items.length > 0 && items.every(({ kind }) => kind === 'badge') ? 'badge' : 'reward';
}
