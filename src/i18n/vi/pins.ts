import type * as en from '../en/pins';

export const pins: typeof en.pins = {};
