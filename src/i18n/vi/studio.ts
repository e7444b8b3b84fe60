import type * as en from '../en/studio';

export const studio: typeof en.studio = {};
