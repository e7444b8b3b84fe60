export const nativeAppleSignIn = {};
