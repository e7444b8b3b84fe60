import type { StoreDefinition } from './StoreRegistry';

interface PendingActions {
  /** What a guest started. It runs when sign-in completes. */
  afterSignIn: (() => void) | null;
  /** What needed a location. It runs when access is granted. */
  afterLocationAccess: (() => void) | null;
}

export const pendingActionStore: StoreDefinition<PendingActions> = {
  name: 'pendingActions',
  scope: 'memory',
  create: () => ({ afterSignIn: null, afterLocationAccess: null }),
};
