import { createStore } from 'zustand';
import type { DevicePosition } from '../../src/services/api/generated';
import type { ConnectivityService } from '../../src/services/device/ConnectivityService';
import type { LocationAccess, LocationService } from '../../src/services/location/LocationService';

export interface DeviceState {
  /** Null makes position requests hang, as they can indoors. */
  position: DevicePosition | null;
  locationAccess: LocationAccess;
  hasCameraAccess: boolean;
  isConnected: boolean;
}

/** On Lê Lợi, a few minutes from Bến Thành Market. */
export const DEFAULT_POSITION: DevicePosition = { lat: 10.7745, lng: 106.7, accuracyM: 12 };

/** A phone's sensors, driven through `state` by the control panel and by tests. */
export class FakeDevice {
  readonly state = createStore<DeviceState>(() => ({
    position: DEFAULT_POSITION,
    locationAccess: 'granted',
    hasCameraAccess: true,
    isConnected: true,
  }));

  readonly connectivity: ConnectivityService = {
    subscribe: (listener) => this.observe(({ isConnected }) => listener(isConnected)),
  };

  readonly location: LocationService = {
    getAccess: () => Promise.resolve(this.state.getState().locationAccess),
    requestAccess: () => {
      if (this.state.getState().locationAccess === 'undetermined')
        this.state.setState({ locationAccess: 'granted' });
      return this.location.getAccess();
    },
    getCurrentPosition: () =>
      new Promise((resolve) => {
        const { position } = this.state.getState();
        if (position) resolve(position);
      }),
    getLastKnownPoint: () => Promise.resolve(this.state.getState().position),
    watchPosition: (listener) => this.observe(({ position }) => position && listener(position)),
  };

  private observe(listener: (state: DeviceState) => void): () => void {
    listener(this.state.getState());
    return this.state.subscribe(listener);
  }
}
