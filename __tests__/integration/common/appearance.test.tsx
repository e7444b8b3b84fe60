import { act } from '@testing-library/react-native';
import { preferencesStore } from '../../../src/stores/preferencesStore';
import { createTestRuntime, renderWithApp } from '../../support/renderWithApp';

it('passes the chosen appearance on to the system', () => {
  const runtime = createTestRuntime();
  renderWithApp(<></>, runtime);

  act(() => runtime.stores.get(preferencesStore).setState({ appearance: 'dark' }));

  expect(runtime.services.system.appearance).toBe('dark');
});
