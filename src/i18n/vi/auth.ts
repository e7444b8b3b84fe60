import type * as en from '../en/auth';

export const auth: typeof en.auth = {};
