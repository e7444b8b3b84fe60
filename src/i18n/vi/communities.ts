import type * as en from '../en/communities';

export const communities: typeof en.communities = {};
