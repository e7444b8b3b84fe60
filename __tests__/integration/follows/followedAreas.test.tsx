import { act, screen } from '@testing-library/react-native';
import { connectivityStore } from '../../../src/stores/connectivityStore';
import { buildPin } from '../../support/pinFixtures';
import { createProblem, createTestRuntime, TEST_USER } from '../../support/renderWithApp';
import { buildFollow, buildPage } from '../../support/socialFactory';
import { pressButton } from '../account/renderAccountScreens';
import { renderFollowing } from './renderFollowing';

const AREA_ROUTE = { name: 'Area', params: { followId: 'follow-1' } };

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

it('previews a hazard before newer pins', async () => {
  const pins = [
    buildPin({ id: 'pin-1', category: 'food', title: 'Bánh mì cart' }),
    buildPin({ id: 'pin-2', category: 'deal', title: 'Raincoats on sale' }),
    buildPin({ id: 'pin-3', category: 'flooding', title: 'Lê Lợi is under water' }),
  ];

  await renderFollowing(
    createFollowerRuntime({ 'GET /follows/follow-1/pins': () => buildPage(pins) }),
  );

  expect(await screen.findByText('Lê Lợi is under water')).toBeOnTheScreen();
});

it('mutes an area from its screen', async () => {
  const runtime = createFollowerRuntime({
    'PATCH /follows/follow-1': ({ body }) => buildFollow(body),
  });
  await renderFollowing(runtime, AREA_ROUTE);

  await pressButton('Mute this area');

  expect(await screen.findByText(/Muted/)).toBeOnTheScreen();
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
  ["an area's screen", AREA_ROUTE],
])('marks %s as outdated while offline', async (_screenName, route) => {
  const runtime = createFollowerRuntime();
  await renderFollowing(runtime, route);
  await screen.findByText('No hazards reported');

  act(() => runtime.stores.get(connectivityStore).setState({ isConnected: false }));

  expect(screen.getByText('This may be out of date.')).toBeOnTheScreen();
});
