import { useStore, type StoreApi } from 'zustand';
import { useRuntime } from '../contexts/RuntimeContext';
import type { StoreDefinition } from '../stores/StoreRegistry';

/** Returns the store itself, for reads and writes that must not cause a render. */
export function useStoreApi<State>(definition: StoreDefinition<State>): StoreApi<State> {
  const { stores, sessionStore } = useRuntime();
  const userId = useStore(sessionStore, ({ session }) => session?.user.id);
  return stores.get(definition, userId);
}

export function useAppStore<State, Slice>(
  definition: StoreDefinition<State>,
  selector: (state: State) => Slice,
): Slice {
  return useStore(useStoreApi(definition), selector);
}
