import type { Point } from '../../models/geo';
import type { DevicePosition } from '../api/generated';

/** `approximate` is a permission without precise location; `disabled` is location switched off. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'disabled';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission prompt when it can still be shown. */
  requestAccess(): Promise<LocationAccess>;
  /** May never settle; use `requestPosition`, which adds a timeout. */
  getCurrentPosition(): Promise<DevicePosition>;
  /** Possibly old: good for centring the map and for nothing else. */
  getLastKnownPoint(): Promise<Point | null>;
  /** Returns the function that stops watching. */
  watchPosition(listener: (position: DevicePosition) => void): () => void;
}
