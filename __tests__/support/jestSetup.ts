import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./MockModal').MockModal,
}));

// react-native-modal 13 uses InteractionManager, whose deprecation notice would fill the output.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    printWarning(message, ...details);
};

// Cache and retry timers would outlive a test. Testing Library advances fake timers while it waits.
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());
