import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { AppProviders } from '../../../src/AppProviders';
import { ErrorBoundary } from '../../../src/components/common/ErrorBoundary';
import { RootNavigator } from '../../../src/navigation/RootNavigator';
import { createTestRuntime } from '../../support/renderWithApp';
import { pressButton } from './renderAccountScreens';

jest.mock('expo-linking', () => ({ createURL: () => 'quanh://' }));
jest.mock('../../../src/screens/worlds/WorldScreen', () => ({
  WorldScreen() {
    throw new TypeError('WorldScreen failed to render');
  },
}));

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it('returns to the map after the screen of the launch link crashed', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('quanh://w/world-1');
  render(
    <AppProviders runtime={createTestRuntime()}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>,
  );

  await pressButton('Back to the map');

  expect(await screen.findByRole('button', { name: 'Drop a pin' })).toBeOnTheScreen();
});
