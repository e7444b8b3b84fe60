import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage, SecureStorage } from '../services/device/Storage';

export function createNativeStorage(): KeyValueStorage {
  const mmkv = createMMKV();
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => void mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
  };
}

// The background task reads the token while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItem(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItem(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => void SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
