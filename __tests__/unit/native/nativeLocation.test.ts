import * as Location from 'expo-location';
import { nativeLocation } from '../../../src/native/nativeLocation';

jest.mock('expo-location');

function mockPermission(permission, areServicesEnabled = true) {
  Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
}

it.each([
  ['granted', { granted: true, ios: { accuracy: 'full' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports %s for permission=%j', async (expected, permission) => {
  mockPermission(permission);

  expect(await nativeLocation.getAccess()).toBe(expected);
});

it('reports disabled when location is switched off', async () => {
  mockPermission({ granted: true }, false);

  expect(await nativeLocation.getAccess()).toBe('disabled');
});

it.each([null, -1])('treats accuracy=%s as too poor for any rule', async (accuracy) => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 10.77, longitude: 106.7, accuracy },
  });

  expect(await nativeLocation.getCurrentPosition()).toEqual({
    lat: 10.77,
    lng: 106.7,
    accuracyM: 10_000,
  });
});

it('removes a watch that is stopped before it has started', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });

  nativeLocation.watchPosition(jest.fn())();
  await jest.advanceTimersByTimeAsync(0);

  expect(remove).toHaveBeenCalledTimes(1);
});

it("starts a watch without Android's accuracy dialog", () => {
  Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });

  nativeLocation.watchPosition(jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});
