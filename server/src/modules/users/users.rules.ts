export const USER_RULES = { minDisplayNameLength: 2, maxDisplayNameLength: 30 };
