export const AUTH_RULES = { codeLifetimeMinutes: 15, maxWrongAttempts: 5, maxMailsPerHour: 5 };

export const CODE_PURPOSES = ['sign_in', 'account_deletion'] as const;

export type CodePurpose = (typeof CODE_PURPOSES)[number];
