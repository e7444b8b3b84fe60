import type * as en from '../en/drafts';

export const drafts: typeof en.drafts = {};
