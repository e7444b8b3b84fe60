import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePushNotifications } from '../../../src/hooks/notifications/usePushNotifications';
import { pushStore } from '../../../src/stores/pushStore';
import { createTestRuntime, createWrapper, TEST_USER } from '../../support/renderWithApp';

function createRegisteredRuntime(routes = {}) {
  const runtime = createTestRuntime({ user: TEST_USER, routes });
  runtime.stores.get(pushStore).setState({ token: 'device-1' });
  runtime.services.push.state.setState({ permission: 'granted', token: 'device-1' });
  return runtime;
}

it('sends the stored token at start-up', async () => {
  const handleRegister = jest.fn();
  const runtime = createRegisteredRuntime({ 'POST /me/push-tokens': handleRegister });

  renderHook(usePushNotifications, { wrapper: createWrapper(runtime) });

  await waitFor(() => expect(handleRegister.mock.lastCall[0].body.token).toBe('device-1'));
});

it('stops delivery when the session expires', async () => {
  const handleRegister = jest.fn();
  const runtime = createRegisteredRuntime({ 'POST /me/push-tokens': handleRegister });
  renderHook(usePushNotifications, { wrapper: createWrapper(runtime) });
  await waitFor(() => expect(handleRegister).toHaveBeenCalled());

  act(() => runtime.sessionStore.getState().endSession({ isExpired: true }));

  expect(runtime.services.push.state.getState().token).toBeNull();
});
