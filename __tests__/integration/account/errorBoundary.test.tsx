import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../../src/components/common/ErrorBoundary';
import { preferencesStore } from '../../../src/stores/preferencesStore';
import { createTestRuntime, renderWithApp } from '../../support/renderWithApp';
import { findRequests, flushUpdates, pressButton } from './renderAccountScreens';

async function renderFailingScreen(runtime = createTestRuntime()) {
  const fault = { isActive: true };
  function FailingScreen() {
    if (fault.isActive) throw new RangeError('lat=10.7745 is out of range');
    return <Text>The map</Text>;
  }
  renderWithApp(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
    runtime,
  );
  await flushUpdates();
  return fault;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('ErrorBoundary', () => {
  it('mounts the app again from its button', async () => {
    const fault = await renderFailingScreen();
    fault.isActive = false;

    await pressButton('Back to the map');

    expect(screen.getByText('The map')).toBeOnTheScreen();
  });

  it("reports the error's name", async () => {
    const runtime = createTestRuntime();

    await renderFailingScreen(runtime);

    expect(findRequests(runtime, 'POST /diagnostics')[0].body.errorName).toBe('RangeError');
  });

  it('reports nothing when diagnostics are off', async () => {
    const runtime = createTestRuntime();
    runtime.stores.get(preferencesStore).setState({ sendsDiagnostics: false });

    await renderFailingScreen(runtime);

    expect(findRequests(runtime, 'POST /diagnostics')).toEqual([]);
  });

  it('reports at most five errors in one launch', async () => {
    const runtime = createTestRuntime();
    await renderFailingScreen(runtime);

    for (let attempt = 0; attempt < 7; attempt += 1) await pressButton('Back to the map');

    expect(findRequests(runtime, 'POST /diagnostics')).toHaveLength(5);
  });
});
