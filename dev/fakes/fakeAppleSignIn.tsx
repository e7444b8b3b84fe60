export function createFakeAppleSignIn(_apiUrl: string): object {
  return {};
}
