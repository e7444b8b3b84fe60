export type AppleSignInService = object;
