import type { StoreDefinition } from './StoreRegistry';

export interface ConnectivityState {
  /** What the operating system reports. */
  isConnected: boolean;
  /** Whether the last request got a response. A connection can exist and carry no traffic. */
  isReachable: boolean;
}

export const connectivityStore: StoreDefinition<ConnectivityState> = {
  name: 'connectivity',
  scope: 'memory',
  create: () => ({ isConnected: true, isReachable: true }),
};

export function selectIsOffline({ isConnected, isReachable }: ConnectivityState): boolean {
  return !isConnected || !isReachable;
}
