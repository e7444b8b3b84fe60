import type * as en from '../en/exploration';

export const exploration: typeof en.exploration = {};
