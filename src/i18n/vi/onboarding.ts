import type * as en from '../en/onboarding';

export const onboarding: typeof en.onboarding = {};
