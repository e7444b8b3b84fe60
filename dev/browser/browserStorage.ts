import type { KeyValueStorage } from '../../src/services/device/Storage';

const storage: KeyValueStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};

/** A browser has no keychain, so `localStorage` stands in for both stores. */
export const browserStorages = { storage, secureStorage: storage };
