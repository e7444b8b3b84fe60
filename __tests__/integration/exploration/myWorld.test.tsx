import { act, screen, waitFor } from '@testing-library/react-native';
import { AchievementGrid } from '../../../src/components/exploration/AchievementGrid';
import { ExplorationNotice } from '../../../src/components/exploration/ExplorationNotice';
import { ExplorationSummary } from '../../../src/components/exploration/ExplorationSummary';
import { LevelUpCelebration } from '../../../src/components/exploration/LevelUpCelebration';
import { getMeQueryKey } from '../../../src/services/api/generated/@tanstack/react-query.gen';
import { locationStore } from '../../../src/stores/locationStore';
import { advanceTime, pressButton } from '../../support/interactions';
import { moveNorth } from '../../support/positions';
import {
  createProblem,
  createTestRuntime,
  renderWithApp,
  TEST_USER,
} from '../../support/renderWithApp';

/** Renders the celebration for a user stored at level 1. Returns a function that updates them. */
async function renderCelebration(serverLevel) {
  const runtime = createTestRuntime({
    user: TEST_USER,
    routes: { 'GET /me': () => ({ ...TEST_USER, level: serverLevel }) },
  });
  const queryKey = getMeQueryKey({ client: runtime.client });
  renderWithApp(<LevelUpCelebration />, runtime);
  await waitFor(() => expect(runtime.queryClient.getQueryData(queryKey)).toBeDefined());
  await advanceTime(0);
  return (changes) =>
    act(async () => {
      runtime.queryClient.setQueryData(queryKey, { ...TEST_USER, ...changes });
      await jest.advanceTimersByTimeAsync(0);
    });
}

describe('LevelUpCelebration', () => {
  it('appears when the level rises', async () => {
    const updateUser = await renderCelebration(1);

    await updateUser({ level: 2 });

    expect(screen.getByText('Level 2!')).toBeOnTheScreen();
  });

  it('disappears after four seconds', async () => {
    const updateUser = await renderCelebration(1);
    await updateUser({ level: 2 });

    await advanceTime(4000);

    expect(screen.queryByText('Level 2!')).toBeNull();
  });

  it('does not appear for a level that is higher at start than the stored one', async () => {
    await renderCelebration(3);

    expect(screen.queryByText('Level 3!')).toBeNull();
  });

  it('does not appear when another user with a higher level signs in', async () => {
    const updateUser = await renderCelebration(1);

    await updateUser({ id: 'user-2', level: 5 });

    expect(screen.queryByText('Level 5!')).toBeNull();
  });
});

describe('AchievementGrid', () => {
  it('lists a first pin before a level that a new user has partly reached', async () => {
    const achievements = [
      { key: 'level_5', progress: 1, target: 5, unlockedAt: null },
      { key: 'first_pin', progress: 0, target: 1, unlockedAt: null },
    ];

    renderWithApp(<AchievementGrid achievements={achievements} />);

    const [firstTile] = await screen.findAllByRole('button');
    expect(firstTile).toHaveTextContent(/First pin/);
  });
});

describe('ExplorationNotice', () => {
  it('suggests a walk while only the starting cell is explored', async () => {
    renderWithApp(<ExplorationNotice cellCount={1} />);

    expect(await screen.findByText('Your city is still in the fog')).toBeOnTheScreen();
  });

  it('waits for better GPS when the accuracy is 80 m', async () => {
    const runtime = createTestRuntime({ user: TEST_USER });
    const position = { ...moveNorth(100), accuracyM: 80 };
    runtime.stores.get(locationStore).setState({ access: 'granted', position });

    renderWithApp(<ExplorationNotice cellCount={5} />, runtime);

    expect(await screen.findByText('Waiting for better GPS')).toBeOnTheScreen();
  });
});

describe('ExplorationSummary', () => {
  it('offers a retry that loads the cells when only they failed', async () => {
    const getCells = jest.fn().mockRejectedValue(createProblem(429, 'rate_limited'));
    const summary = {
      cellCount: 1,
      exploredKm2: 0.02,
      pinCount: 0,
      completedWorldCount: 0,
      achievements: [],
    };
    const routes = { 'GET /me/explored-cells': getCells, 'GET /me/exploration': () => summary };
    renderWithApp(<ExplorationSummary />, createTestRuntime({ user: TEST_USER, routes }));
    await screen.findByRole('button', { name: 'Try again' });
    getCells.mockResolvedValue({ cellIds: ['w3gv7cp'] });

    await pressButton('Try again');

    expect(screen.getByText('0.02 km²')).toBeOnTheScreen();
  });
});
