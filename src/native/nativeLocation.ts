import * as Location from 'expo-location';
import type { DevicePosition } from '../services/api/generated';
import type { LocationAccess, LocationService } from '../services/location/LocationService';

/** Stands for a null or negative accuracy, so that such a fix fails every accuracy rule. */
const UNKNOWN_ACCURACY_M = 10_000;

// Android's accuracy dialog pauses the app, and each return restarts the watch: it would never end.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
const WATCH_OPTIONS = { ...FIX_OPTIONS, timeInterval: 2000, distanceInterval: 0 };

function toDevicePosition({ coords }: Location.LocationObject): DevicePosition {
  const { latitude, longitude, accuracy } = coords;
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : UNKNOWN_ACCURACY_M,
  };
}

async function toAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  if (!permission.granted) return permission.canAskAgain ? 'undetermined' : 'denied';
  const isApproximate =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

export const nativeLocation: LocationService = {
  getAccess: async () => toAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => toAccess(await Location.requestForegroundPermissionsAsync()),
  getCurrentPosition: async () =>
    toDevicePosition(await Location.getCurrentPositionAsync(FIX_OPTIONS)),
  async getLastKnownPoint() {
    const location = await Location.getLastKnownPositionAsync().catch(() => null);
    return location && toDevicePosition(location);
  },
  watchPosition(listener) {
    // A watch that fails to start gives no fixes, which the app shows as a slow location.
    const subscription = Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(toDevicePosition(location)),
    ).catch(() => null);
    return () => void subscription.then((watch) => watch?.remove());
  },
};
