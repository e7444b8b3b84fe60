import type * as en from '../en/location';

export const location: typeof en.location = {};
