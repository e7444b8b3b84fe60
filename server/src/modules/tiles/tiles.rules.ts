export const TILE_RULES = { minZoom: 8, maxZoom: 18, timeMachineRangeDays: 30 };
