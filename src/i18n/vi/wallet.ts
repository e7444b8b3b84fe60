import type * as en from '../en/wallet';

export const wallet: typeof en.wallet = {};
