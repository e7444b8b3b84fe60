import { screen } from '@testing-library/react-native';
import { moveNorth } from '../../support/positions';
import {
  createCheckpoint,
  createWorld,
  pressButton,
  renderWorld,
  submitOption,
} from './renderWorld';

const PUZZLE = {
  type: 'choice',
  prompt: 'What is performed?',
  options: ['Puppets', 'Opera'],
  correctIndex: 1,
};
const REWARD = {
  id: 'reward-1',
  shopName: 'Hẻm Nhỏ',
  offer: 'One free coffee',
  validUntil: '2027-03-31',
};

async function startPreview() {
  const world = createWorld({
    status: 'draft',
    epilogue: 'She said yes.',
    checkpoints: [
      createCheckpoint({ puzzle: PUZZLE, reward: REWARD }),
      createCheckpoint({ id: 'checkpoint-2', order: 2, puzzle: PUZZLE, reward: null }),
    ],
  });
  const runtime = renderWorld({
    routeName: 'WorldPreview',
    device: { position: moveNorth(9000) },
    routes: { 'GET /worlds/world-1/editor': () => world },
  });
  await pressButton('Start the preview');
  return runtime;
}

it('shows the reward from 9 km away without writing to the server', async () => {
  const { requests } = await startPreview();

  await submitOption('Opera');

  await screen.findByText('One free coffee');
  expect(requests.filter(({ route }) => !route.startsWith('GET'))).toEqual([]);
});

it('refuses a wrong answer', async () => {
  await startPreview();

  await submitOption('Puppets');

  expect(await screen.findByText('Not quite. Look around and try again.')).toBeOnTheScreen();
});

it('ends with the epilogue', async () => {
  await startPreview();
  await submitOption('Opera');
  await pressButton('On to checkpoint 2');
  await pressButton('Skip this puzzle');

  await pressButton('Read the ending');

  expect(await screen.findByText('She said yes.')).toBeOnTheScreen();
});
