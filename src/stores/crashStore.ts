import type { StoreDefinition } from './StoreRegistry';

/** `hasCrashed` is true once the user has restarted the app from the crash screen. */
export const crashStore: StoreDefinition<{ hasCrashed: boolean }> = {
  name: 'crash',
  scope: 'memory',
  create: () => ({ hasCrashed: false }),
};
