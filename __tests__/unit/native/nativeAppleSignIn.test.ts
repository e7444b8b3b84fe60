import { formatFullName, signInAsync } from 'expo-apple-authentication';
import { nativeAppleSignIn } from '../../../src/native/nativeAppleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  formatFullName: jest.fn(),
}));

function mockCredential(fields = {}) {
  jest.mocked(signInAsync).mockResolvedValue({
    identityToken: 'identity-token',
    authorizationCode: 'authorization-code',
    fullName: { givenName: null, familyName: null },
    ...fields,
  });
}

function mockFailure(code) {
  jest.mocked(signInAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
}

describe('nativeAppleSignIn.requestCredential', () => {
  it('passes the nonce unchanged and asks for the name and the address', async () => {
    mockCredential();

    await nativeAppleSignIn.requestCredential('nonce-1');

    expect(signInAsync).toHaveBeenLastCalledWith({ nonce: 'nonce-1', requestedScopes: [0, 1] });
  });

  it('returns the name of a first authorization as the system formats it', async () => {
    mockCredential({ fullName: { givenName: 'Hà', familyName: 'Trần' } });
    jest.mocked(formatFullName).mockReturnValue('Trần Hà');

    expect((await nativeAppleSignIn.requestCredential('nonce-1')).fullName).toBe('Trần Hà');
  });

  it('returns no name on a later authorization', async () => {
    mockCredential();

    expect(await nativeAppleSignIn.requestCredential('nonce-1')).toEqual({
      identityToken: 'identity-token',
      authorizationCode: 'authorization-code',
      fullName: null,
    });
  });

  it('returns null when the user cancels', async () => {
    mockFailure('ERR_REQUEST_CANCELED');

    expect(await nativeAppleSignIn.requestCredential('nonce-1')).toBeNull();
  });

  it('rejects on any other failure', async () => {
    mockFailure('ERR_REQUEST_FAILED');

    await expect(nativeAppleSignIn.requestCredential('nonce-1')).rejects.toThrow(
      'ERR_REQUEST_FAILED',
    );
  });
});
