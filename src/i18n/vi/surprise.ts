import type * as en from '../en/surprise';

export const surprise: typeof en.surprise = {};
