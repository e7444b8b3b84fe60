import type * as en from '../en/places';

export const places: typeof en.places = {};
