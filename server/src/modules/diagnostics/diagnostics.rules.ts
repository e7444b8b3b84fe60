export const DIAGNOSTIC_RULES = { retentionDays: 30, maxStoredCount: 100_000 };
