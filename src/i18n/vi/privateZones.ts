import type * as en from '../en/privateZones';

export const privateZones: typeof en.privateZones = {};
