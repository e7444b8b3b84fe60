import { act, renderHook } from '@testing-library/react-native';
import { useSessionRevocation } from '../../../src/hooks/auth/useSessionRevocation';
import { useSignOut } from '../../../src/hooks/auth/useSignOut';
import { usePushNotifications } from '../../../src/hooks/notifications/usePushNotifications';
import { connectivityStore } from '../../../src/stores/connectivityStore';
import { pushStore } from '../../../src/stores/pushStore';
import { createTestRuntime, createWrapper } from '../../support/renderWithApp';
import {
  createSignedInRuntime,
  findRequests,
  flushUpdates,
  rejectWith,
} from './renderAccountScreens';

const SIGN_OUT_ROUTE = 'POST /auth/sign-out';
const UNREGISTER_ROUTE = 'POST /me/push-tokens/unregister';
const ACCEPTING_ROUTES = { [SIGN_OUT_ROUTE]: () => undefined, [UNREGISTER_ROUTE]: () => undefined };

function createOfflineRuntime() {
  const runtime = createSignedInRuntime(ACCEPTING_ROUTES);
  runtime.stores.get(connectivityStore).setState({ isConnected: false });
  return runtime;
}

function useSignOutWithTasks() {
  useSessionRevocation();
  usePushNotifications();
  return useSignOut();
}

async function startApp(runtime) {
  const { result } = renderHook(useSignOutWithTasks, { wrapper: createWrapper(runtime) });
  await flushUpdates();
  return result;
}

async function signOut(runtime) {
  const result = await startApp(runtime);
  act(() => result.current());
  await flushUpdates();
}

/** Starts the app again on the secure storage of `runtime`, and returns the new runtime. */
async function restartApp({ services: { secureStorage } }) {
  const runtime = createTestRuntime({ secureStorage, routes: ACCEPTING_ROUTES });
  await startApp(runtime);
  return runtime;
}

describe('signing out', () => {
  it('revokes the token that the session had', async () => {
    const runtime = createSignedInRuntime(ACCEPTING_ROUTES);
    const authorizations = [];
    runtime.client.instance.interceptors.request.use((config) => {
      if (config.url.endsWith('/auth/sign-out')) authorizations.push(config.headers.Authorization);
      return config;
    });

    await signOut(runtime);

    expect(authorizations).toEqual(['Bearer token-1']);
  });

  it('removes the push token from the server before it revokes the session', async () => {
    const runtime = createSignedInRuntime(ACCEPTING_ROUTES);
    runtime.stores.get(pushStore).setState({ token: 'device-1' });

    await signOut(runtime);

    expect(runtime.requests.filter(({ route }) => route.startsWith('POST'))).toMatchObject([
      { route: UNREGISTER_ROUTE, body: { token: 'device-1' } },
      { route: SIGN_OUT_ROUTE },
    ]);
  });

  it('keeps the drafts of the account', async () => {
    const runtime = createSignedInRuntime(ACCEPTING_ROUTES);
    runtime.services.storage.setItem('account/user-1/drafts', '{"state":{},"version":1}');

    await signOut(runtime);

    expect(runtime.services.storage.getAllKeys()).toContain('account/user-1/drafts');
  });

  it.each([
    ['succeeded', () => undefined, 0],
    ['found an expired token', rejectWith(401, 'unauthenticated'), 0],
    ['met a server error', rejectWith(503, 'service_unavailable'), 1],
  ])('repeats only an unfinished revocation (it %s)', async (_outcome, handler, expectedCount) => {
    const runtime = createSignedInRuntime({ [SIGN_OUT_ROUTE]: handler });
    await signOut(runtime);

    const nextRuntime = await restartApp(runtime);

    expect(findRequests(nextRuntime, SIGN_OUT_ROUTE)).toHaveLength(expectedCount);
  });
});

describe('signing out while offline', () => {
  it('ends the session', async () => {
    const runtime = createOfflineRuntime();

    await signOut(runtime);

    expect(runtime.sessionStore.getState().session).toBeNull();
  });

  it('stops the delivery of notifications', async () => {
    const runtime = createOfflineRuntime();
    runtime.services.push.state.setState({ token: 'device-1' });

    await signOut(runtime);

    expect(runtime.services.push.state.getState().token).toBeNull();
  });

  it('revokes the token on reconnect', async () => {
    const runtime = createOfflineRuntime();
    await signOut(runtime);

    act(() => runtime.stores.get(connectivityStore).setState({ isConnected: true }));
    await flushUpdates();

    expect(findRequests(runtime, SIGN_OUT_ROUTE)).toHaveLength(1);
  });
});
