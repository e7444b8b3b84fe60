export const PLACE_TYPES = ['temple', 'market', 'cafe', 'park', 'other'] as const;

export const PLACE_RULES = { pinRadiusM: 150, maxMemoryLength: 500 };
