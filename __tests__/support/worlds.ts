import { randomUUID } from 'node:crypto';
import {
  createWorld,
  getWorld,
  publishWorld,
  saveCheckpoints,
  startWorld,
  unlockCheckpoint,
} from '../../src/services/api/generated';
import { moveNorth } from './positions';

export const FIRST_POSITION = moveNorth(0);
export const SECOND_POSITION = moveNorth(400);

export const COFFEE_REWARD = {
  shopName: 'Cà Phê Hẻm Nhỏ',
  offer: 'One free cà phê sữa đá',
  quantity: 1,
  validUntil: '2099-03-31',
};

const CHOICE_PUZZLE = {
  type: 'choice',
  prompt: 'What is performed inside?',
  options: ['Water puppets', 'Opera and ballet'],
  correctIndex: 1,
};

function createCheckpoint({ lat, lng }, fields) {
  return {
    id: randomUUID(),
    lat,
    lng,
    radiusM: 50,
    story: 'The letter smells of greasepaint.',
    puzzle: CHOICE_PUZZLE,
    ...fields,
  };
}

/** Publishes two choice checkpoints 400 m apart. `first` and `second` override their fields. */
export async function createPublishedWorld({ client }, { first = {}, second = {} } = {}) {
  const path = { id: randomUUID() };
  const checkpoints = [
    createCheckpoint(FIRST_POSITION, { title: 'The south gate', ...first }),
    createCheckpoint(SECOND_POSITION, { title: 'The stage door', ...second }),
  ];
  const fields = {
    title: 'A Letter for Lan',
    description: 'Follow it.',
    epilogue: 'She said yes.',
    locale: 'en',
  };
  await createWorld({ client, body: { ...path, ...fields } });
  await saveCheckpoints({ client, path, body: { checkpoints } });
  await publishWorld({ client, path });
  return (await getWorld({ client, path })).data;
}

/** Starts the World and unlocks one checkpoint for each of `answers`, in order. */
export async function unlockCheckpoints({ client }, worldId, answers) {
  const { data: world } = await startWorld({ client, path: { id: worldId } });
  for (const [index, answer] of answers.entries()) {
    const { id, lat, lng } = world.checkpoints[index];
    await unlockCheckpoint({
      client,
      path: { id },
      body: { answer, devicePosition: { lat, lng, accuracyM: 10 } },
    });
  }
}
