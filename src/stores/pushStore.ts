import type { StoreDefinition } from './StoreRegistry';

interface PushState {
  /** A random name for this installation, created at its first registration. */
  token: string | null;
  /** Whether the app has offered notifications after a follow. It offers them once. */
  hasOfferedPermission: boolean;
}

export const pushStore: StoreDefinition<PushState> = {
  name: 'push',
  scope: 'device',
  create: () => ({ token: null, hasOfferedPermission: false }),
};
