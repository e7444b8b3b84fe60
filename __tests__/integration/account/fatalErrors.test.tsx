import { renderHook } from '@testing-library/react-native';
import { InMemoryStorage } from '../../../dev/fakes/InMemoryStorage';
import { useReportError } from '../../../src/hooks/diagnostics/useReportError';
import { recordFatalErrors } from '../../../src/services/diagnostics/fatalErrors';
import { preferencesStore } from '../../../src/stores/preferencesStore';
import { createTestRuntime, createWrapper } from '../../support/renderWithApp';
import { findRequests, flushUpdates } from './renderAccountScreens';

const ERROR = new RangeError('lat=10.7745 is out of range');
const presetHandler = ErrorUtils.getGlobalHandler();

afterEach(() => ErrorUtils.setGlobalHandler(presetHandler));

/** Ends a launch of version 0.9.0 with `ERROR`. */
function raiseFatalError() {
  const storage = new InMemoryStorage();
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  recordFatalErrors({ storage, appVersion: '0.9.0' });
  ErrorUtils.getGlobalHandler()(ERROR, true);
  return { storage, defaultHandler };
}

/** Launches the app on `storage`, and returns the diagnostics that it sends. */
async function launchApp(storage, preferences = {}) {
  const runtime = createTestRuntime({ storage });
  runtime.stores.get(preferencesStore).setState(preferences);
  renderHook(useReportError, { wrapper: createWrapper(runtime) });
  await flushUpdates();
  return findRequests(runtime, 'POST /diagnostics').map(({ body }) => body);
}

describe('a fatal error outside rendering', () => {
  it("reaches React Native's handler", () => {
    const { defaultHandler } = raiseFatalError();

    expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
  });

  it('is reported by the next launch, with the version that failed', async () => {
    const { storage } = raiseFatalError();

    expect(await launchApp(storage)).toMatchObject([
      { errorName: 'RangeError', appVersion: '0.9.0' },
    ]);
  });

  it('is reported once', async () => {
    const { storage } = raiseFatalError();
    await launchApp(storage);

    expect(await launchApp(storage)).toEqual([]);
  });

  it('is not reported when diagnostics are off', async () => {
    const { storage } = raiseFatalError();

    expect(await launchApp(storage, { sendsDiagnostics: false })).toEqual([]);
  });
});
