import type * as en from '../en/radar';

export const radar: typeof en.radar = {};
