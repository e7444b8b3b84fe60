import type { Point } from '../models/geo';
import type { DevicePosition } from '../services/api/generated';
import type { LocationAccess } from '../services/location/LocationService';
import type { StoreDefinition } from './StoreRegistry';

interface LocationState {
  /** Null until the first check has finished. */
  access: LocationAccess | null;
  /** The latest fix of this foreground period. Null unless `access` is `granted`. */
  position: DevicePosition | null;
  /** When `position` arrived, by `Date.now()`. */
  positionAt: number;
  lastKnownPoint: Point | null;
}

export const locationStore: StoreDefinition<LocationState> = {
  name: 'location',
  scope: 'memory',
  create: () => ({ access: null, position: null, positionAt: 0, lastKnownPoint: null }),
};
