export const PHOTO_RULES = { maxBytes: 5 * 1024 * 1024, maxEdgePx: 1600 };
