import NetInfo from '@react-native-community/netinfo';
import { nativeConnectivity } from '../../../src/native/nativeConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as %s', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation((listener) => listener({ isConnected }));
  const listener = jest.fn();

  nativeConnectivity.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
