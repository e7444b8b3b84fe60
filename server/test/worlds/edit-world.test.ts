import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { worlds } from '../../src/db/schema/worlds.js';
import { insertTestPhotoId } from '../support/place-factory.js';
import { BEN_THANH, moveNorth } from '../support/points.js';
import { it, START_TIME } from '../support/test-server.js';
import {
  buildCheckpoints,
  buildReward,
  buildWorldRequest,
  createDraftWorld,
  createHeldReward,
  createPlayer,
  createPublishedWorld,
  getEditorWorld,
  saveCheckpoints,
  unlockCheckpoint,
  updateWorldRow,
} from '../support/world-factory.js';

describe('POST /worlds', () => {
  it('creates a draft', async ({ server }) => {
    const creator = await server.createUser();

    const response = await creator.api.post('/worlds').send(buildWorldRequest());

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ status: 'draft', checkpointCount: 0, isMine: true });
  });

  it('returns the first World for a replay', async ({ server }) => {
    const { id, creator } = await createDraftWorld(server);

    const response = await creator.api
      .post('/worlds')
      .send(buildWorldRequest({ id, title: 'Other' }));

    expect([response.status, response.body.title]).toEqual([200, 'Market walk']);
  });

  it("refuses a creator's 51st World", async ({ server }) => {
    const creator = await server.createUser();
    const rows = range(50).map(() =>
      buildWorldRequest({ creatorId: creator.id, createdAt: START_TIME }),
    );
    await server.database.insert(worlds).values(rows);

    const { body } = await creator.api.post('/worlds').send(buildWorldRequest());

    expect(body.code).toBe('limit_reached');
  });

  it('returns 409 to one of two users who send the same id at once', async ({ server }) => {
    const users = [await server.createUser(), await server.createUser()];
    const request = buildWorldRequest();

    const responses = await Promise.all(
      users.map((user) => user.api.post('/worlds').send(request)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});

describe('PATCH /worlds/{id}', () => {
  it('changes only the fields that are sent', async ({ server }) => {
    const { id, creator } = await createDraftWorld(server);

    const { body } = await creator.api.patch(`/worlds/${id}`).send({ title: 'River walk' });

    expect(body).toMatchObject({ title: 'River walk', description: 'Two stops.' });
  });

  it("refuses another user's photo as the cover", async ({ server }) => {
    const { id, creator } = await createDraftWorld(server);
    const coverPhotoId = await insertTestPhotoId(server, (await server.createUser()).id);

    const { body } = await creator.api.patch(`/worlds/${id}`).send({ coverPhotoId });

    expect(body.code).toBe('photo_invalid');
  });
});

describe('creator routes', () => {
  it.for([
    ['get', '/editor'],
    ['patch', ''],
    ['put', '/checkpoints'],
    ['post', '/publish'],
    ['post', '/unpublish'],
    ['delete', ''],
  ])('return 403 to another user for %s /worlds/{id}%s', async ([method, suffix], { server }) => {
    const world = await createPublishedWorld(server);
    const user = await server.createUser();

    const response = await user.api[method](`/worlds/${world.id}${suffix}`).send({
      checkpoints: [],
    });

    expect(response.status).toBe(403);
  });

  it("list only the caller's Worlds", async ({ server }) => {
    const world = await createDraftWorld(server);
    await createPublishedWorld(server);

    const { body } = await world.creator.api.get('/me/worlds');

    expect(body.items).toMatchObject([{ id: world.id }]);
  });

  it('count the players who reached each checkpoint', async ({ server }) => {
    const { world } = await createHeldReward(server);

    const { checkpoints } = await getEditorWorld(world);

    expect(checkpoints).toMatchObject([{ reachedCount: 1 }, { reachedCount: 0 }]);
  });
});

describe('PUT /worlds/{id}/checkpoints', () => {
  it('applies the publishing rules to a published World and saves nothing', async ({ server }) => {
    const world = await createPublishedWorld(server);

    const { body } = await saveCheckpoints(world, world.checkpoints.slice(1));

    expect(body.code).toBe('checkpoint_count_invalid');
    expect((await getEditorWorld(world)).checkpoints).toHaveLength(2);
  });

  it('keeps the issued stock when the quantity changes', async ({ server }) => {
    const { world } = await createHeldReward(server, { quantity: 5 });
    const [first, second] = world.checkpoints;

    const { body } = await saveCheckpoints(world, [
      { ...first, reward: buildReward({ quantity: 8 }) },
      second,
    ]);

    expect(body.checkpoints[0].reward).toMatchObject({ quantity: 8, remaining: 7 });
  });

  it('refuses a quantity below the issued count', async ({ server }) => {
    const { world } = await createHeldReward(server);
    const [first, second] = world.checkpoints;
    await unlockCheckpoint(await createPlayer(server, world), first);

    const { body } = await saveCheckpoints(world, [
      { ...first, reward: buildReward({ quantity: 1 }) },
      second,
    ]);

    expect(body).toMatchObject({
      code: 'reward_quantity_invalid',
      fields: ['checkpoints.0.reward.quantity'],
    });
  });

  it('keeps progress when the checkpoints are reordered', async ({ server }) => {
    const { world, player } = await createHeldReward(server);

    await saveCheckpoints(world, world.checkpoints.toReversed());

    const { body } = await player.api.get(`/worlds/${world.id}`);
    expect(body.checkpoints).toMatchObject([{ state: 'next' }, { state: 'unlocked' }]);
  });

  it("completes the World when a player's last locked checkpoint is removed", async ({
    server,
  }) => {
    const world = await createPublishedWorld(server, [{}, {}, {}]);
    const player = await createPlayer(server, world);
    await unlockCheckpoint(player, world.checkpoints[0]);
    await unlockCheckpoint(player, world.checkpoints[1]);

    await saveCheckpoints(world, world.checkpoints.slice(0, 2));
    await server.runQueuedJobs();

    const { body } = await player.api.get(`/worlds/${world.id}`);
    expect(body.progress.completedAt).toBe('2027-01-08T10:00:00.000Z');
  });

  it("returns 409 for the id of another World's checkpoint", async ({ server }) => {
    const otherWorld = await createPublishedWorld(server);
    const world = await createDraftWorld(server);

    const { body } = await saveCheckpoints(world, otherWorld.checkpoints);

    expect(body).toMatchObject({ code: 'id_conflict', fields: ['checkpoints.0.id'] });
  });

  it('points at the text that holds a blocked word', async ({ server }) => {
    const world = await createDraftWorld(server);

    const { body } = await saveCheckpoints(world, buildCheckpoints([{}, { hint: 'A scam' }]));

    expect(body).toMatchObject({ code: 'text_not_allowed', fields: ['checkpoints.1.hint'] });
  });
});

describe('POST /worlds/{id}/publish', () => {
  it('acceptance 5: refuses a World with 1 checkpoint', async ({ server }) => {
    const { id, creator } = await createDraftWorld(server, [{}]);

    const { body } = await creator.api.post(`/worlds/${id}/publish`);

    expect(body).toMatchObject({ status: 422, code: 'checkpoint_count_invalid' });
    expect(body.detail).toContain('At least 2 checkpoints');
  });

  it('points at two checkpoints that are 29 m apart', async ({ server }) => {
    const { id, creator } = await createDraftWorld(server, [{}, {}, moveNorth(BEN_THANH, 29)]);

    const { body } = await creator.api.post(`/worlds/${id}/publish`);

    expect(body).toMatchObject({
      code: 'checkpoint_spacing_invalid',
      fields: ['checkpoints.0', 'checkpoints.2'],
    });
  });

  it.for([
    ['story', { story: '' }],
    ['puzzle.answerHashes', { puzzle: { type: 'text', prompt: 'Name?', answerHashes: [] } }],
    [
      'puzzle.options',
      { puzzle: { type: 'choice', prompt: 'Which?', options: ['A', ''], correctIndex: 0 } },
    ],
    [
      'puzzle.correctIndex',
      { puzzle: { type: 'choice', prompt: 'Which?', options: ['A', 'B'], correctIndex: 2 } },
    ],
  ])('points at an incomplete %s', async ([field, checkpointFields], { server }) => {
    const { id, creator } = await createDraftWorld(server, [{}, checkpointFields]);

    const { body } = await creator.api.post(`/worlds/${id}/publish`);

    expect(body).toMatchObject({
      code: 'checkpoint_incomplete',
      fields: [`checkpoints.1.${field}`],
    });
  });

  it('does not lift a hide, also after unpublishing', async ({ server }) => {
    const world = await createPublishedWorld(server);
    await updateWorldRow(server, world, { status: 'hidden' });
    await world.creator.api.post(`/worlds/${world.id}/unpublish`);

    const { body } = await world.creator.api.post(`/worlds/${world.id}/publish`);

    expect(body.code).toBe('world_unavailable');
  });
});
