import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { awardXp, revokeXp } from '../../src/modules/xp/xp.service.js';
import { insertTestPlace } from '../support/place-factory.js';
import { it } from '../support/test-server.js';

async function awardNewXp(server, user, cause) {
  const event = { userId: user.id, cause, sourceId: randomUUID() };
  await awardXp(server.database, { ...event, now: server.clock.now() });
  return event;
}

async function getAchievement(user, key) {
  const { body } = await user.api.get('/me/exploration').expect(200);
  return body.achievements.find((achievement) => achievement.key === key);
}

describe('achievements', () => {
  it('reports progress toward a locked achievement', async ({ server }) => {
    const user = await server.createUser();

    await awardNewXp(server, user, 'world');

    expect(await getAchievement(user, 'worlds_3')).toEqual({
      key: 'worlds_3',
      progress: 1,
      target: 3,
      unlockedAt: null,
    });
  });

  it('keeps the time of the first unlock', async ({ server }) => {
    const user = await server.createUser();
    await awardNewXp(server, user, 'pin');
    server.clock.advance(60_000);

    await awardNewXp(server, user, 'pin');

    expect((await getAchievement(user, 'first_pin')).unlockedAt).toBe('2027-01-08T10:00:00.000Z');
  });

  it('stays complete when its XP is revoked', async ({ server }) => {
    const user = await server.createUser();
    const event = await awardNewXp(server, user, 'pin');

    await revokeXp(server.database, event);

    expect((await getAchievement(user, 'first_pin')).progress).toBe(1);
  });

  it('unlocks level_5 with the award that reaches 800 XP', async ({ server }) => {
    const user = await server.createUser({ xp: 798 });

    await awardNewXp(server, user, 'confirmation');

    expect((await getAchievement(user, 'level_5')).unlockedAt).toBe('2027-01-08T10:00:00.000Z');
  });

  it('unlocks first_memory with the memory', async ({ server }) => {
    const user = await server.createUser();
    const place = await insertTestPlace(server);

    await user.api.post(`/places/${place.id}/memories`).send({ id: randomUUID(), text: 'Chè' });

    expect((await getAchievement(user, 'first_memory')).unlockedAt).toBe(
      '2027-01-08T10:00:00.000Z',
    );
  });
});

describe('GET /me/exploration', () => {
  it('counts pins and completed Worlds', async ({ server }) => {
    const user = await server.createUser();
    for (const cause of ['pin', 'pin', 'world', 'checkpoint'])
      await awardNewXp(server, user, cause);

    const { body } = await user.api.get('/me/exploration').expect(200);

    expect(body).toMatchObject({ pinCount: 2, completedWorldCount: 1 });
  });
});
