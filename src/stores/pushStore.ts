import type { StoreDefinition } from './StoreRegistry';

interface PushState {
  /** A random name for this installation. Registration creates it and sign-out clears it. */
  token: string | null;
  /** Whether the app has offered notifications after a follow. It offers them once. */
  hasOfferedPermission: boolean;
}

export const pushStore: StoreDefinition<PushState> = {
  name: 'push',
  scope: 'device',
  create: () => ({ token: null, hasOfferedPermission: false }),
};
