import { minutesToMilliseconds } from 'date-fns';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { presences } from '../../src/db/schema/exploration.js';
import { purgePresences, updatePresence } from '../../src/modules/radar/radar.service.js';
import { insertTestPin } from '../support/pin-factory.js';
import { BEN_THANH, moveNorth } from '../support/points.js';
import { it } from '../support/test-server.js';

async function createPresentUser(server, presence = {}, userFields = {}) {
  const user = await server.createUser(userFields);
  await user.api
    .put('/me/presence')
    .send({ ...BEN_THANH, ...presence })
    .expect(204);
  return user;
}

/** Creates one user at `point` for each of `moods`. */
function createGroup(server, moods, point = BEN_THANH) {
  return Promise.all(moods.map((mood) => createPresentUser(server, { ...point, mood })));
}

async function getRadar(user) {
  const { body } = await user.api.get('/radar').query(BEN_THANH).expect(200);
  return body;
}

describe('GET /radar', () => {
  it('acceptance 7: counts three visible users in a cell and not the invisible one', async ({
    server,
  }) => {
    await createPresentUser(server, {}, { invisible: true });
    const [viewer] = await createGroup(server, [null, null, null]);

    expect(await getRadar(viewer)).toMatchObject({ userCount: 3, cells: [{ userCount: 3 }] });
  });

  it('leaves a cell of two users out of the cells, the total and the mood', async ({ server }) => {
    await createGroup(server, [-2, -2], moveNorth(BEN_THANH, 400));
    const [viewer] = await createGroup(server, [2, 1, 1]);

    expect(await getRadar(viewer)).toMatchObject({
      userCount: 3,
      cells: [{ userCount: 3 }],
      moodScore: 1.3,
    });
  });

  it('gives no mood score for two values', async ({ server }) => {
    const [viewer] = await createGroup(server, [2, 1, null]);

    expect((await getRadar(viewer)).moodScore).toBeNull();
  });

  it('omits a group beyond 1 km', async ({ server }) => {
    const [viewer] = await createGroup(server, [0, 0, 0], moveNorth(BEN_THANH, 1200));

    expect((await getRadar(viewer)).userCount).toBe(0);
  });

  it('omits Presence that is 15 minutes old', async ({ server }) => {
    const [viewer] = await createGroup(server, [0, 0, 0]);
    server.clock.advance(minutesToMilliseconds(15));

    expect((await getRadar(viewer)).userCount).toBe(0);
  });

  it('counts the live pins within 1 km by category', async ({ server }) => {
    const viewer = await server.createUser();
    for (const category of ['traffic', 'food', 'food']) await insertTestPin(server, { category });
    await insertTestPin(server, { category: 'deal', status: 'hidden' });
    await insertTestPin(server, { category: 'alert', ...moveNorth(BEN_THANH, 1001) });

    expect((await getRadar(viewer)).topCategories).toEqual([
      { category: 'food', count: 2 },
      { category: 'traffic', count: 1 },
    ]);
  });

  it('refuses the 31st request of a minute', async ({ server }) => {
    const viewer = await server.createUser();
    await Promise.all(range(30).map(() => getRadar(viewer)));

    const { body } = await viewer.api.get('/radar').query(BEN_THANH);

    expect(body.code).toBe('rate_limited');
  });
});

describe('PUT /me/presence', () => {
  it('keeps the mood when the request has none', async ({ server }) => {
    const user = await createPresentUser(server, { mood: 2 });

    await user.api.put('/me/presence').send(BEN_THANH).expect(204);

    expect((await getRadar(user)).myMood).toBe(2);
  });

  it('clears the mood for mood=null', async ({ server }) => {
    const user = await createPresentUser(server, { mood: 2 });

    await user.api
      .put('/me/presence')
      .send({ ...BEN_THANH, mood: null })
      .expect(204);

    expect((await getRadar(user)).myMood).toBeNull();
  });

  it('stores nothing when the user turned invisible after authentication', async ({ server }) => {
    const user = await server.createUser({ invisible: true });

    await updatePresence(server.context, { ...user, invisible: false }, BEN_THANH);

    expect(await server.database.$count(presences)).toBe(0);
  });
});

describe('purgePresences', () => {
  it('deletes only Presence that is an hour old', async ({ server }) => {
    await createPresentUser(server);
    server.clock.advance(minutesToMilliseconds(1));
    const recentUser = await createPresentUser(server);
    server.clock.advance(minutesToMilliseconds(59));

    await purgePresences(server.context);

    expect(await server.database.select().from(presences)).toMatchObject([
      { userId: recentUser.id },
    ]);
  });
});
