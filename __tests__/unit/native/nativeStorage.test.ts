import * as SecureStore from 'expo-secure-store';
import { createNativeStorage, nativeSecureStorage } from '../../../src/native/nativeStorage';

// Under Jest, MMKV returns its own in-memory instance and never calls Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItem: jest.fn(),
}));

it('returns a stored value', () => {
  const storage = createNativeStorage();

  storage.setItem('title', 'Ngập');

  expect(storage.getItem('title')).toBe('Ngập');
});

it('returns null for a removed key', () => {
  const storage = createNativeStorage();
  storage.setItem('title', 'Ngập');

  storage.removeItem('title');

  expect(storage.getItem('title')).toBeNull();
});

it('stores a secret so that the background task can read it on a locked phone', () => {
  nativeSecureStorage.setItem('session.token', 'token-1');

  expect(SecureStore.setItem).toHaveBeenCalledWith('session.token', 'token-1', {
    keychainAccessible: 'after-first-unlock',
  });
});
