import { act, screen } from '@testing-library/react-native';
import { connectivityStore } from '../../../src/stores/connectivityStore';
import { createProblem, createTestRuntime, TEST_USER } from '../../support/renderWithApp';
import { buildFollow, buildPage } from '../../support/socialFactory';
import { pressButton } from '../account/renderAccountScreens';
import { renderFollowing } from './renderFollowing';

function createFollowerRuntime(routes = {}) {
  return createTestRuntime({
    user: TEST_USER,
    routes: {
      'GET /follows': () => buildPage([buildFollow()]),
      'GET /follows/follow-1': () => buildFollow(),
      'GET /follows/follow-1/pins': () => buildPage(),
      ...routes,
    },
  });
}

it('offers sign-in to a guest', async () => {
  await renderFollowing(createTestRuntime());

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('loads the areas on a retry after an error', async () => {
  const handleList = jest.fn().mockRejectedValue(createProblem(429, 'rate_limited'));
  await renderFollowing(createFollowerRuntime({ 'GET /follows': handleList }));
  handleList.mockResolvedValue(buildPage([buildFollow()]));

  await pressButton('Try again');

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

it.each([
  ['the list', undefined],
  ["an area's screen", { name: 'Area', params: { followId: 'follow-1' } }],
])('marks %s as outdated while offline', async (_screenName, route) => {
  const runtime = createFollowerRuntime();
  await renderFollowing(runtime, route);
  await screen.findByText('No hazards reported');

  act(() => runtime.stores.get(connectivityStore).setState({ isConnected: false }));

  expect(screen.getByText('Things may have changed since this was loaded.')).toBeOnTheScreen();
});
