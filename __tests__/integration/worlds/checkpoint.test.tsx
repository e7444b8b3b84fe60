import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { advanceTime } from '../../support/interactions';
import { moveNorth } from '../../support/positions';
import { createProblem } from '../../support/renderWithApp';
import {
  createCheckpoint,
  createWorld,
  pressButton,
  renderWorld,
  submitOption,
  UNLOCK_ROUTE,
} from './renderWorld';

const UNLOCK_RESULT = {
  xpEarned: 20,
  rewardOutcome: 'none',
  reward: null,
  badge: null,
  isWorldCompleted: false,
};

async function openCheckpoint({
  device = {},
  checkpoint = {},
  unlock = jest.fn(() => UNLOCK_RESULT),
} = {}) {
  const world = createWorld({ checkpoints: [createCheckpoint(checkpoint)] });
  const runtime = renderWorld({
    device,
    routes: { 'GET /worlds/world-1': () => world, [UNLOCK_ROUTE]: unlock },
  });
  await pressButton(/The stage door/);
  await screen.findByText('The letter smells of greasepaint.');
  const moveDevice = (position) => act(() => runtime.device.state.setState({ position }));
  return { unlock, moveDevice };
}

it('waits for better GPS while fixes jump 100 m with an accuracy of 80 m', async () => {
  const { moveDevice } = await openCheckpoint({
    device: { position: { ...moveNorth(100), accuracyM: 80 } },
  });

  moveDevice({ ...moveNorth(0), accuracyM: 80 });

  expect(screen.getByRole('button', { name: 'Waiting for better GPS' })).toBeDisabled();
});

it('unlocks with the fix from 30 s ago after drifting 8 m outside the radius', async () => {
  const { unlock, moveDevice } = await openCheckpoint({ device: { position: moveNorth(35) } });
  await advanceTime(30_000);
  moveDevice(moveNorth(48));

  await submitOption('Opera');

  await screen.findByText('Checkpoint 1 unlocked!');
  expect(unlock.mock.calls[0][0].body.devicePosition).toEqual(moveNorth(35));
});

it('asks to get closer once the last fix inside the radius is over 60 s old', async () => {
  const { moveDevice } = await openCheckpoint({ device: { position: moveNorth(35) } });
  moveDevice(moveNorth(48));

  await advanceTime(61_000);

  expect(screen.getByRole('button', { name: 'Get closer to unlock' })).toBeDisabled();
});

it('shows the distance and the direction from outside the radius', async () => {
  await openCheckpoint({ device: { position: moveNorth(240) } });

  expect(screen.getByText('240 m south · 3 min walk')).toBeOnTheScreen();
});

it('offers to turn on location when it is denied', async () => {
  await openCheckpoint({ device: { locationAccess: 'denied' } });

  expect(screen.getByRole('button', { name: 'Turn on location to unlock' })).toBeEnabled();
});

it('keeps the camera closed outside the radius', async () => {
  const puzzle = { type: 'photo', prompt: 'Photograph the clock.', options: [] };

  await openCheckpoint({ checkpoint: { puzzle }, device: { position: moveNorth(240) } });

  expect(screen.getByRole('button', { name: /The camera opens once you are here/ })).toBeDisabled();
});

it('scrolls to the puzzle when the keyboard opens', async () => {
  const puzzle = { type: 'text', prompt: 'Who stands here?', options: [] };
  await openCheckpoint({ checkpoint: { puzzle } });
  fireEvent(screen.getByText(puzzle.prompt), 'layout', { nativeEvent: { layout: { y: 900 } } });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400 } }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 900 });
});

it.each([
  [422, 'answer_incorrect', 'Not quite. Look around and try again.'],
  [429, 'rate_limited', 'Too many guesses. Have another look around and answer again in 5 min.'],
  [
    422,
    'distance_exceeded',
    "You're just outside the circle. Walk towards its middle and try again.",
  ],
])('shows the next step after a %i %s', async (status, code, expectedMessage) => {
  await openCheckpoint({ unlock: jest.fn().mockRejectedValue(createProblem(status, code)) });

  await submitOption('Puppets');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shows the remaining cooldown from the Retry-After header', async () => {
  const error = createProblem(429, 'rate_limited');
  error.response.headers['retry-after'] = '100';
  await openCheckpoint({ unlock: jest.fn().mockRejectedValue(error) });

  await submitOption('Puppets');

  expect(await screen.findByText(/answer again in 2 min/)).toBeOnTheScreen();
});

it('shows an unlocked checkpoint without its puzzle options', async () => {
  await openCheckpoint({ checkpoint: { state: 'unlocked' } });

  expect(screen.queryByRole('radio')).toBeNull();
});
