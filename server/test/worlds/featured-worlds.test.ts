import { describe, expect } from 'vitest';
import { seedUsers } from '../../dev/seed/users.seed.js';
import { seedWorlds } from '../../dev/seed/worlds.seed.js';
import { loadFeaturedWorlds } from '../../src/modules/featured-worlds/featured-worlds.service.js';
import { POSTMAN_WORLD_EN } from '../../src/modules/featured-worlds/postman.en.js';
import { POSTMAN_WORLD_VI } from '../../src/modules/featured-worlds/postman.vi.js';
import { listWalletItems } from '../../src/modules/wallet/wallet.service.js';
import { hashSecret } from '../../src/utils/secrets.js';
import { insertTestPhotoId } from '../support/place-factory.js';
import { BEN_THANH } from '../support/points.js';
import { it, START_TIME } from '../support/test-server.js';
import { createDraftWorld, createPlayer, unlockCheckpoint } from '../support/world-factory.js';

describe('loadFeaturedWorlds', () => {
  it('features two official Worlds without rewards', async ({ server }) => {
    await loadFeaturedWorlds(server.database, START_TIME);

    const { body } = await server.guest.get('/worlds').query(BEN_THANH);

    expect(body.featured).toMatchObject([
      { locale: 'en', isOfficial: true, checkpointCount: 6, rewardsLeft: 0 },
      { locale: 'vi', isOfficial: true, checkpointCount: 6, rewardsLeft: 0 },
    ]);
  });

  it('adds nothing on a second run', async ({ server }) => {
    await loadFeaturedWorlds(server.database, START_TIME);

    expect(await loadFeaturedWorlds(server.database, START_TIME)).toBe(0);
  });
});

describe.for([POSTMAN_WORLD_EN, POSTMAN_WORLD_VI])('featured World in locale=$locale', (world) => {
  it('meets the publishing rules', async ({ server }) => {
    const { title, description, epilogue } = world;
    const { id, creator } = await createDraftWorld(server, world.checkpoints, {
      title,
      description,
      epilogue,
    });

    const response = await creator.api.post(`/worlds/${id}/publish`);

    expect(response.status).toBe(200);
  });

  it('is completed by the answers found on the spot', async ({ server }) => {
    await loadFeaturedWorlds(server.database, START_TIME);
    const player = await createPlayer(server, world);
    const { checkpoints } = (await player.api.get(`/worlds/${world.id}`)).body;
    const answers = [
      { optionIndex: 2 },
      { answerHash: hashSecret('nguyenhue') },
      { optionIndex: 1 },
      { answerHash: hashSecret('1891') },
      { optionIndex: 3 },
      { photoId: await insertTestPhotoId(server, player.id) },
    ];

    for (const [index, answer] of answers.entries())
      await unlockCheckpoint(player, checkpoints[index], { answer });

    const { body } = await player.api.get(`/worlds/${world.id}`);
    expect(body.progress.completedAt).toBe('2027-01-08T10:00:00.000Z');
  });
});

describe('seedWorlds', () => {
  it('leaves the commuter one reward in each state after two runs', async ({ server }) => {
    const users = await seedUsers(server.context);

    await seedWorlds(server.context, users);
    await seedWorlds(server.context, users);

    const { items } = await listWalletItems(server.context, users.commuter.id, {
      kind: 'reward',
      limit: 10,
    });
    expect(items.map(({ state }) => state)).toEqual(['held', 'redeemed', 'expired']);
  });
});
