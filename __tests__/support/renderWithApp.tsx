import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { createFakeAppleSignIn } from '../../dev/fakes/fakeAppleSignIn';
import { FakeDevice } from '../../dev/fakes/FakeDevice';
import { FakePushService } from '../../dev/fakes/FakePushService';
import { FakeSystemService } from '../../dev/fakes/FakeSystemService';
import { InMemoryStorage } from '../../dev/fakes/InMemoryStorage';
import { AppProviders } from '../../src/AppProviders';
import { createRuntime } from '../../src/contexts/createRuntime';

export const TEST_USER = {
  id: 'user-1',
  displayName: 'Minh Anh',
  avatarUrl: null,
  role: 'user',
  locale: 'en',
  xp: 0,
  level: 1,
};

/** Builds the axios error of a problem response, for a route handler to throw. */
export function createProblem(status, code) {
  return new AxiosError(code, undefined, undefined, undefined, {
    status,
    headers: {},
    data: { status, code },
  });
}

/**
 * `routes` maps a pattern such as `POST /pins` to a function of the request that returns the
 * response body. A request that matches none fails as it would offline.
 */
function createHttpAdapter(routes, requests) {
  return async (config) => {
    const route = `${config.method.toUpperCase()} ${new URL(config.url).pathname}`;
    const request = {
      route,
      url: config.url,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    const [, handleRequest] =
      Object.entries(routes).find(([pattern]) => new RegExp(`^${pattern}$`).test(route)) ?? [];
    if (!handleRequest) throw new AxiosError('No route', AxiosError.ERR_NETWORK, config);
    try {
      return { status: 200, headers: {}, config, data: await handleRequest(request) };
    } catch (error) {
      throw Object.assign(error, { config });
    }
  };
}

/** Returns a runtime on stand-ins, with its `device` and the `requests` that it sends. */
export function createTestRuntime({ routes = {}, user = null, ...overrides } = {}) {
  const device = new FakeDevice();
  const requests = [];
  const runtime = createRuntime({
    apiUrl: 'https://api.quanh.test',
    appVersion: '1.0.0',
    basemap: null,
    httpAdapter: createHttpAdapter(routes, requests),
    streamTransport: async () => ({ ok: false, body: null }),
    mapRenderer: { Canvas: ({ children }) => children, Overlay: () => null },
    location: device.location,
    connectivity: device.connectivity,
    storage: new InMemoryStorage(),
    secureStorage: new InMemoryStorage(),
    system: new FakeSystemService(),
    push: new FakePushService(),
    appleSignIn: createFakeAppleSignIn('https://api.quanh.test'),
    ...overrides,
  });
  if (user) runtime.sessionStore.getState().startSession({ token: 'token-1', user });
  return { ...runtime, device, requests };
}

/** Pass it as `wrapper` to `renderHook`. */
export function createWrapper(runtime) {
  return ({ children }) => (
    <AppProviders runtime={runtime}>
      <NavigationContainer>{children}</NavigationContainer>
    </AppProviders>
  );
}

export function renderWithApp(element, runtime = createTestRuntime()) {
  return render(element, { wrapper: createWrapper(runtime) });
}
