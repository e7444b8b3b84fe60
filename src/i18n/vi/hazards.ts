import type * as en from '../en/hazards';

export const hazards: typeof en.hazards = {};
