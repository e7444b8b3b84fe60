import type { KeyValueStorage } from '../../src/services/device/Storage';

export class InMemoryStorage implements KeyValueStorage {
  private readonly values = new Map<string, string>();

  getItem = (key: string): string | null => this.values.get(key) ?? null;
  setItem = (key: string, value: string): void => void this.values.set(key, value);
  removeItem = (key: string): void => void this.values.delete(key);
  getAllKeys = (): string[] => [...this.values.keys()];
}
