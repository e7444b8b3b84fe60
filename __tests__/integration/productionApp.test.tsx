import '../unit/map/maplibreModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createNativeServices } from '../../src/native/createNativeServices';
import { buildMapboxUrls } from '../../src/services/map/mapStyle';

// Only the native side of these libraries is replaced. Every adapter is the production one.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-secure-store', () => ({ getItem: () => null }));
jest.mock('expo-linking');
jest.mock('expo-background-task');
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => null,
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));

function renderProductionApp({ isOnboarded }) {
  const services = createNativeServices({
    apiUrl: 'https://api.quanh.test',
    basemap: buildMapboxUrls('pk.test'),
  });
  services.storage.setItem(
    'device/preferences',
    JSON.stringify({ state: { isOnboarded }, version: 1 }),
  );
  // A test must not reach the network, so its requests stay pending.
  const waitForever = () => new Promise(() => undefined);
  render(
    <App services={{ ...services, httpAdapter: waitForever, streamTransport: waitForever }} />,
  );
}

it('opens onboarding on a first launch', async () => {
  renderProductionApp({ isOnboarded: false });

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('opens the map on a later launch', async () => {
  renderProductionApp({ isOnboarded: true });

  expect(await screen.findByRole('button', { name: 'Drop a pin' })).toBeOnTheScreen();
});

it.each(['Worlds', 'Wallet', 'Following', 'Me'])('opens the %s tab', async (name) => {
  renderProductionApp({ isOnboarded: true });

  fireEvent.press(await screen.findByRole('tab', { name }));

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});
