import type { HueName } from './theme';

export const PAST_HUE: HueName = 'purple';
export const FUTURE_HUE: HueName = 'pink';
