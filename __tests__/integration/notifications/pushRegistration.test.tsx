import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePushNotifications } from '../../../src/hooks/notifications/usePushNotifications';
import { useUnregisterPush } from '../../../src/hooks/notifications/useUnregisterPush';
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

it('removes the token from the server before sign-out', async () => {
  const handleUnregister = jest.fn();
  const runtime = createRegisteredRuntime({ 'POST /me/push-tokens/unregister': handleUnregister });
  const { result } = renderHook(useUnregisterPush, { wrapper: createWrapper(runtime) });

  await act(() => result.current());

  expect(handleUnregister.mock.lastCall[0].body).toEqual({ token: 'device-1' });
});

it('stops delivery on a sign-out while offline', async () => {
  const runtime = createRegisteredRuntime();
  const { result } = renderHook(useUnregisterPush, { wrapper: createWrapper(runtime) });

  await act(() => result.current());

  expect(runtime.services.push.state.getState().token).toBeNull();
});
