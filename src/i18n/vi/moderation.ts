import type * as en from '../en/moderation';

export const moderation: typeof en.moderation = {};
