import { getHealth, getMe } from '../../../src/services/api/generated';
import { ServerClock } from '../../../src/services/api/ServerClock';
import { connectivityStore } from '../../../src/stores/connectivityStore';
import { createProblem, createTestRuntime, TEST_USER } from '../../support/renderWithApp';

function createRefusingRuntime(code) {
  return createTestRuntime({
    user: TEST_USER,
    routes: { 'GET /me': () => Promise.reject(createProblem(401, code)) },
  });
}

it('ends the session when the server refuses its token', async () => {
  const { client, sessionStore } = createRefusingRuntime('unauthenticated');

  await getMe({ client, throwOnError: false });

  expect(sessionStore.getState()).toMatchObject({ session: null, isExpired: true });
});

it('keeps the session after a 401 that is not about the token', async () => {
  const { client, sessionStore } = createRefusingRuntime('code_invalid');

  await getMe({ client, throwOnError: false });

  expect(sessionStore.getState().session).not.toBeNull();
});

it('marks the server unreachable when a request gets no response', async () => {
  const { client, stores } = createTestRuntime();

  await getHealth({ client, throwOnError: false });

  expect(stores.get(connectivityStore).getState().isReachable).toBe(false);
});

it('sets a timeout of 10 s on each request', async () => {
  const httpAdapter = jest.fn().mockResolvedValue({ status: 200, headers: {} });

  await getHealth({ client: createTestRuntime({ httpAdapter }).client });

  expect(httpAdapter.mock.calls[0][0].timeout).toBe(10_000);
});

it("follows the server's time when the phone's clock is wrong", () => {
  jest.setSystemTime(Date.parse('2027-01-08T07:00:00Z'));
  const clock = new ServerClock();

  clock.synchronize('Fri, 08 Jan 2027 10:00:00 GMT');

  expect(clock.now()).toBe(Date.parse('2027-01-08T10:00:00Z'));
});
