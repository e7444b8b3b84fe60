import { act } from '@testing-library/react-native';
import { preferencesStore } from '../../../src/stores/preferencesStore';
import { createTestRuntime, renderWithApp } from '../../support/renderWithApp';

it('passes the chosen appearance on to the system', async () => {
  const runtime = createTestRuntime();
  renderWithApp(<></>, runtime);

  await act(async () => runtime.stores.get(preferencesStore).setState({ appearance: 'dark' }));

  expect(runtime.services.system.appearance).toBe('dark');
});
