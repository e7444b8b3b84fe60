import { describe, expect } from 'vitest';
import { hashSecret } from '../../src/utils/secrets.js';
import { insertTestPhotoId } from '../support/place-factory.js';
import { BEN_THANH, moveNorth, toDevicePosition } from '../support/points.js';
import { it } from '../support/test-server.js';
import {
  createPlayer,
  createPublishedWorld,
  unlockCheckpoint,
  updateWorldRow,
  WRONG_ANSWER,
} from '../support/world-factory.js';

const TEXT_PUZZLE = {
  type: 'text',
  prompt: 'Name?',
  answerHashes: ['ducba', 'notredame'].map(hashSecret),
};
const PHOTO_PUZZLE = { type: 'photo', prompt: 'Photograph the gate.' };

async function createStartedWorld(server, firstCheckpointFields = {}) {
  const world = await createPublishedWorld(server, [firstCheckpointFields, {}]);
  const [first, second] = world.checkpoints;
  return { world, first, second, player: await createPlayer(server, world) };
}

async function sendWrongAnswers(player, checkpoint, answerCount) {
  for (let index = 0; index < answerCount; index += 1) {
    await unlockCheckpoint(player, checkpoint, { answer: WRONG_ANSWER }).expect(422);
  }
}

describe('checks before the answer', () => {
  it('refuses a World that is not started', async ({ server }) => {
    const world = await createPublishedWorld(server);

    const { body } = await unlockCheckpoint(await server.createUser(), world.checkpoints[0]);

    expect(body.code).toBe('world_not_started');
  });

  it('checks the order first', async ({ server }) => {
    const { player, second } = await createStartedWorld(server);

    const { body } = await unlockCheckpoint(player, second, {
      devicePosition: toDevicePosition(BEN_THANH, 80),
      answer: WRONG_ANSWER,
    });

    expect(body.code).toBe('out_of_order');
  });

  it.for([
    { distanceM: 100, accuracyM: 80, expectedCode: 'accuracy_insufficient' },
    { distanceM: 0, accuracyM: 51, expectedCode: 'accuracy_insufficient' },
    { distanceM: 58, accuracyM: 10, expectedCode: 'distance_exceeded' },
    { distanceM: 49, accuracyM: 50, expectedCode: 'answer_incorrect' },
  ])(
    'returns $expectedCode for a wrong answer at distanceM=$distanceM, accuracyM=$accuracyM',
    async ({ distanceM, accuracyM, expectedCode }, { server }) => {
      const { player, first } = await createStartedWorld(server);
      const devicePosition = toDevicePosition(moveNorth(first, distanceM), accuracyM);

      const { body } = await unlockCheckpoint(player, first, {
        devicePosition,
        answer: WRONG_ANSWER,
      });

      expect(body.code).toBe(expectedCode);
    },
  );
});

describe('answers', () => {
  it('accepts any hash that the creator listed', async ({ server }) => {
    const { player, first } = await createStartedWorld(server, { puzzle: TEXT_PUZZLE });

    const response = await unlockCheckpoint(player, first, {
      answer: { answerHash: hashSecret('notredame') },
    });

    expect(response.status).toBe(200);
  });

  it.for([{ answerHash: hashSecret('benthanh') }, { optionIndex: 0 }])(
    'refuses %o for a text puzzle',
    async (answer, { server }) => {
      const { player, first } = await createStartedWorld(server, { puzzle: TEXT_PUZZLE });

      const { body } = await unlockCheckpoint(player, first, { answer });

      expect(body.code).toBe('answer_incorrect');
    },
  );

  it("accepts the player's photo", async ({ server }) => {
    const { player, first } = await createStartedWorld(server, { puzzle: PHOTO_PUZZLE });
    const photoId = await insertTestPhotoId(server, player.id);

    const response = await unlockCheckpoint(player, first, { answer: { photoId } });

    expect(response.status).toBe(200);
  });

  it("refuses another user's photo", async ({ server }) => {
    const { world, player, first } = await createStartedWorld(server, { puzzle: PHOTO_PUZZLE });
    const photoId = await insertTestPhotoId(server, world.creator.id);

    const { body } = await unlockCheckpoint(player, first, { answer: { photoId } });

    expect(body.code).toBe('photo_invalid');
  });

  it('refuses the correct answer after 5 wrong ones', async ({ server }) => {
    const { player, first } = await createStartedWorld(server);
    await sendWrongAnswers(player, first, 5);

    const response = await unlockCheckpoint(player, first);

    expect([response.status, response.headers['retry-after']]).toEqual([429, '300']);
  });

  it('accepts answers again after the cooldown', async ({ server }) => {
    const { player, first } = await createStartedWorld(server);
    await sendWrongAnswers(player, first, 5);
    server.clock.advance(300_000);

    const response = await unlockCheckpoint(player, first);

    expect(response.status).toBe(200);
  });
});

describe('completion', () => {
  it('gives the badge of a World without rewards at its last checkpoint', async ({ server }) => {
    const { player, first, second } = await createStartedWorld(server);
    await unlockCheckpoint(player, first);

    const { body } = await unlockCheckpoint(player, second);

    expect(body).toMatchObject({
      isWorldCompleted: true,
      xpEarned: 120,
      rewardOutcome: 'none',
      badge: { worldTitle: 'Market walk' },
    });
  });

  it('awards 20 XP a checkpoint and 100 XP for the World once', async ({ server }) => {
    const { player, first, second } = await createStartedWorld(server);

    for (const checkpoint of [first, first, second, second])
      await unlockCheckpoint(player, checkpoint);

    expect((await player.api.get('/me')).body.xp).toBe(140);
  });
});

describe('availability', () => {
  it('stops new starts of an unpublished World', async ({ server }) => {
    const { world } = await createStartedWorld(server);
    await world.creator.api.post(`/worlds/${world.id}/unpublish`);
    const user = await server.createUser();

    const { body } = await user.api.post(`/worlds/${world.id}/start`);

    expect(body.code).toBe('world_unavailable');
  });

  it('lets a player continue an unpublished World', async ({ server }) => {
    const { world, player, first } = await createStartedWorld(server);
    await world.creator.api.post(`/worlds/${world.id}/unpublish`);

    const response = await unlockCheckpoint(player, first);

    expect(response.status).toBe(200);
  });

  it('stops the players of a hidden World', async ({ server }) => {
    const { world, player, first } = await createStartedWorld(server);
    await updateWorldRow(server, world, { status: 'hidden' });

    const { body } = await unlockCheckpoint(player, first);

    expect(body.code).toBe('world_unavailable');
  });
});
