export const EXPLORATION_RULES = { geohashPrecision: 7, maxAccuracyM: 50 };
