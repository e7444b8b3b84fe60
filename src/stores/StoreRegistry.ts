import { createStore, type StateCreator, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/device/Storage';

export interface StoreDefinition<State> {
  name: string;
  /** `memory` is lost on exit; `device` is stored once; `account` is stored for each user. */
  scope: 'memory' | 'device' | 'account';
  create: StateCreator<State>;
}

/** The format version of every stored state. Raising it requires a `migrate` function below. */
const FORMAT_VERSION = 1;

function buildAccountPrefix(userId: string | undefined): string {
  return `account/${userId ?? 'guest'}/`;
}

/** Creates each store on first use, over the storage that the entry point handed in. */
export class StoreRegistry {
  private readonly stores = new Map<string, unknown>();

  constructor(private readonly storage: KeyValueStorage) {}

  get<State>({ name, scope, create }: StoreDefinition<State>, userId?: string): StoreApi<State> {
    const key = scope === 'account' ? buildAccountPrefix(userId) + name : `${scope}/${name}`;
    if (!this.stores.has(key)) {
      const options = {
        name: key,
        version: FORMAT_VERSION,
        storage: createJSONStorage(() => this.storage),
      };
      this.stores.set(
        key,
        scope === 'memory' ? createStore(create) : createStore(persist(create, options)),
      );
    }
    return this.stores.get(key) as StoreApi<State>;
  }

  /** Erases everything that this phone stores for `userId`. */
  deleteAccountData(userId: string): void {
    for (const key of this.storage.getAllKeys()) {
      if (!key.startsWith(buildAccountPrefix(userId))) continue;
      this.storage.removeItem(key);
      this.stores.delete(key);
    }
  }
}
