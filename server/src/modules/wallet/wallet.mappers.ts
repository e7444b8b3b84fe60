import type { WalletItemView } from './wallet.repository.js';
import { getWalletItemState } from './wallet.rules.js';
import type { WalletItem } from './wallet.schemas.js';

export function toWalletItem(item: WalletItemView, now: Date): WalletItem {
  return { ...item, state: getWalletItemState(item, now) };
}
