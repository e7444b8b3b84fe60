import type { UnlockResult } from '../api/generated';
import type { RewardOffer } from '../wallet/walletItems';

/** What an unlock earned. A preview has no Wallet items, so this holds only what the screen shows. */
export interface UnlockOutcome extends Pick<UnlockResult, 'xpEarned' | 'rewardOutcome'> {
  reward: RewardOffer | null;
  hasBadge: boolean;
}
