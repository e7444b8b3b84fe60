import type * as en from '../en/posting';

export const posting: typeof en.posting = {};
