export const COMMUNITY_RULES = { minNameLength: 3, maxNameLength: 50, maxDescriptionLength: 300 };
