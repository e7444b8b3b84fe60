import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { moveNorth } from '../../support/positions';
import { createProblem, TEST_USER } from '../../support/renderWithApp';
import { createWorld, renderWorld } from './renderWorld';

it('disables the play button of a hidden World', async () => {
  renderWorld({ routes: { 'GET /worlds/world-1': () => createWorld({ status: 'hidden' }) } });

  expect(await screen.findByRole('button', { name: 'Not open right now' })).toBeDisabled();
});

it('disables the next checkpoint of a hidden World', async () => {
  renderWorld({ routes: { 'GET /worlds/world-1': () => createWorld({ status: 'hidden' }) } });

  expect(await screen.findByRole('button', { name: /The stage door/ })).toBeDisabled();
});

it('disables the start button while offline', async () => {
  const { device } = renderWorld({
    routes: { 'GET /worlds/world-1': () => createWorld({ progress: null }) },
  });
  await screen.findByRole('button', { name: 'Start this World' });

  act(() => device.state.setState({ isConnected: false }));

  expect(screen.getByRole('button', { name: 'Go online to start' })).toBeDisabled();
});

it('replaces the directions inside the radius of the next checkpoint', async () => {
  renderWorld({
    device: { position: moveNorth(5) },
    routes: { 'GET /worlds/world-1': () => createWorld() },
  });

  expect(await screen.findByText("You're here")).toBeOnTheScreen();
});

it('omits the rewards left from a completed World', async () => {
  const progress = { unlockedCheckpointIds: [], completedAt: '2027-01-10T11:00:00Z' };
  renderWorld({
    routes: { 'GET /worlds/world-1': () => createWorld({ rewardsLeft: 14, progress }) },
  });

  await screen.findByText('Completed');

  expect(screen.queryByText('14 rewards left')).toBeNull();
});

it('offers other Worlds in place of a deleted one', async () => {
  renderWorld({
    routes: { 'GET /worlds/world-1': () => Promise.reject(createProblem(404, 'not_found')) },
  });

  expect(await screen.findByRole('button', { name: 'Find another World' })).toBeOnTheScreen();
});

it('lets a moderator feature the World', async () => {
  const createAction = jest.fn();
  renderWorld({
    user: { ...TEST_USER, role: 'moderator' },
    routes: {
      'GET /worlds/world-1': () => createWorld({ isFeatured: false }),
      'POST /moderation/actions': createAction,
    },
  });

  fireEvent(await screen.findByLabelText('Feature this World'), 'valueChange', true);

  await waitFor(() => expect(createAction).toHaveBeenCalled());
  expect(createAction.mock.calls[0][0].body).toMatchObject({
    action: 'feature',
    targetId: 'world-1',
  });
});
