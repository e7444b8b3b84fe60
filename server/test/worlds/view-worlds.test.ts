import { describe, expect } from 'vitest';
import { blocks } from '../../src/db/schema/blocks.js';
import { hashSecret } from '../../src/utils/secrets.js';
import { BEN_THANH, moveNorth } from '../support/points.js';
import { it, START_TIME } from '../support/test-server.js';
import {
  createDraftWorld,
  createHeldReward,
  createPlayer,
  createPublishedWorld,
  createRewardWorld,
  unlockCheckpoint,
  updateWorldRow,
} from '../support/world-factory.js';

const EMPTY_SECTIONS = { inProgress: [], featured: [], nearby: [] };

describe('GET /worlds', () => {
  it('describes a nearby World to a guest', async ({ server }) => {
    await createRewardWorld(server, { quantity: 5 });

    const { body } = await server.guest.get('/worlds').query(BEN_THANH);

    expect(body.nearby).toMatchObject([
      {
        creator: { displayName: 'Thảo' },
        checkpointCount: 2,
        routeLengthM: 200,
        rewardsLeft: 5,
        cityId: 'ho-chi-minh-city',
        progress: null,
      },
    ]);
  });

  it('lists only featured Worlds beyond 20 km', async ({ server }) => {
    const featuredWorld = await createPublishedWorld(server);
    await updateWorldRow(server, featuredWorld, { featuredAt: START_TIME });
    await createPublishedWorld(server);

    const { body } = await server.guest.get('/worlds').query(moveNorth(BEN_THANH, 21_000));

    expect(body).toMatchObject({ featured: [{ id: featuredWorld.id }], nearby: [] });
  });

  it('lists a started World with its progress', async ({ server }) => {
    const { world, player } = await createHeldReward(server);

    const { body } = await player.api.get('/worlds').query(BEN_THANH);

    expect(body.inProgress).toMatchObject([
      { playerCount: 1, progress: { unlockedCheckpointIds: [world.checkpoints[0].id] } },
    ]);
  });

  it('omits drafts', async ({ server }) => {
    await createDraftWorld(server);

    const { body } = await server.guest.get('/worlds').query(BEN_THANH);

    expect(body).toEqual(EMPTY_SECTIONS);
  });

  it('omits a hidden World', async ({ server }) => {
    const { world, player } = await createHeldReward(server);
    await updateWorldRow(server, world, { status: 'hidden' });

    const { body } = await player.api.get('/worlds').query(BEN_THANH);

    expect(body).toEqual(EMPTY_SECTIONS);
  });

  it('omits the Worlds of a blocked creator', async ({ server }) => {
    const { world, player } = await createHeldReward(server);
    await server.database
      .insert(blocks)
      .values({ userId: player.id, blockedUserId: world.creator.id, createdAt: START_TIME });

    const { body } = await player.api.get('/worlds').query(BEN_THANH);

    expect(body).toEqual(EMPTY_SECTIONS);
  });
});

describe('GET /worlds/{id}', () => {
  it('shows texts up to the next checkpoint', async ({ server }) => {
    const world = await createPublishedWorld(server, [
      {},
      { hint: 'Look up' },
      { hint: 'Look down' },
    ]);
    const player = await createPlayer(server, world);
    await unlockCheckpoint(player, world.checkpoints[0]);

    const { body } = await player.api.get(`/worlds/${world.id}`);

    expect(body.checkpoints).toMatchObject([
      { state: 'unlocked', story: 'Story 1' },
      { state: 'next', story: 'Story 2', hint: 'Look up', puzzle: { options: ['No', 'Yes'] } },
      { state: 'locked', title: null, story: null, hint: null, puzzle: null },
    ]);
  });

  it('reveals the epilogue on completion', async ({ server }) => {
    const world = await createPublishedWorld(server, [{}, {}], { epilogue: 'The end' });
    const player = await createPlayer(server, world);
    for (const checkpoint of world.checkpoints) await unlockCheckpoint(player, checkpoint);

    const { body } = await player.api.get(`/worlds/${world.id}`);

    expect(body.epilogue).toBe('The end');
  });

  it('returns 404 for the draft of another user', async ({ server }) => {
    const world = await createDraftWorld(server);

    const response = await server.guest.get(`/worlds/${world.id}`);

    expect(response.status).toBe(404);
  });

  it.for([
    ['user', 404],
    ['moderator', 200],
  ])('answers role=%s with %i for a hidden World', async ([role, expectedStatus], { server }) => {
    const world = await createPublishedWorld(server);
    await updateWorldRow(server, world, { status: 'hidden' });
    const viewer = await server.createUser({ role });

    const response = await viewer.api.get(`/worlds/${world.id}`);

    expect(response.status).toBe(expectedStatus);
  });
});

it('sends a player no answer, hash or later story', async ({ server }) => {
  const puzzle = { type: 'text', prompt: 'Name?', answerHashes: [hashSecret('ducba')] };
  const world = await createPublishedWorld(server, [{}, { puzzle }, {}], { epilogue: 'The end' });
  const player = await server.createUser();

  const responses = [
    await player.api.post(`/worlds/${world.id}/start`).expect(200),
    await unlockCheckpoint(player, world.checkpoints[0]).expect(200),
    await unlockCheckpoint(player, world.checkpoints[1]).expect(422),
    await player.api.get(`/worlds/${world.id}`).expect(200),
    await player.api.get('/worlds').query(BEN_THANH).expect(200),
    await player.api.get(`/w/${world.id}`).expect(200),
  ];

  expect(responses.map(({ text }) => text).join()).not.toMatch(
    /correctIndex|[0-9a-f]{64}|(Story|Title|Prompt) 3|The end/,
  );
});

describe('GET /w/{id}', () => {
  it('links to the World in the app', async ({ server }) => {
    const world = await createPublishedWorld(server);

    const { text } = await server.guest.get(`/w/${world.id}`);

    expect(text).toContain(`href="quanh://w/${world.id}"`);
  });

  it('escapes the title', async ({ server }) => {
    const world = await createPublishedWorld(server, [{}, {}], { title: '<b>Walk</b>' });

    const { text } = await server.guest.get(`/w/${world.id}`);

    expect(text).toContain('&lt;b>Walk&lt;/b></h1>');
  });

  it('returns 404 for a hidden World', async ({ server }) => {
    const world = await createPublishedWorld(server);
    await updateWorldRow(server, world, { status: 'hidden' });

    const response = await server.guest.get(`/w/${world.id}`);

    expect(response.status).toBe(404);
  });
});
