import type * as en from '../en/worlds';

export const worlds: typeof en.worlds = {};
