export const FOLLOW_RULES = { minRadiusM: 200, maxRadiusM: 5000 };
