import type * as en from '../en/follows';

export const follows: typeof en.follows = {};
