import { chunk, range } from 'es-toolkit';
import geohash from 'ngeohash';
import { describe, expect } from 'vitest';
import { exploredCells, xpEvents } from '../../src/db/schema/exploration.js';
import { it } from '../support/test-server.js';

/** Cells in central Saigon, none of which touches another. */
function buildCells(count, day = '2027-01-08') {
  return range(count).map((index) => ({
    cellId: geohash.neighbor('w3gvk1t', [2 * Math.floor(index / 100), 2 * (index % 100)]),
    day,
  }));
}

function postCells(user, cells) {
  return user.api.post('/me/explored-cells').send({ cells });
}

async function createExplorer(server, cellCount) {
  const user = await server.createUser();
  for (const cells of chunk(buildCells(cellCount), 500)) await postCells(user, cells).expect(200);
  return user;
}

describe('POST /me/explored-cells', () => {
  it('awards 1 XP for each new cell only', async ({ server }) => {
    const user = await createExplorer(server, 2);

    const { body } = await postCells(user, buildCells(5)).expect(200);

    expect(body).toEqual({ newCellCount: 3, awardedXp: 3 });
  });

  it('awards a batch once when it arrives twice at the same time', async ({ server }) => {
    const user = await server.createUser();

    await Promise.all([postCells(user, buildCells(4)), postCells(user, buildCells(4))]);

    expect((await user.api.get('/me')).body.xp).toBe(4);
  });

  it.for([
    ['2027-01-03', '2027-01-03'],
    ['0000-01-01', '2026-12-09'],
    ['9999-12-31', '2027-01-09'],
  ])('stores day=%s as %s', async ([day, firstAt], { server }) => {
    const user = await server.createUser();

    await postCells(user, buildCells(1, day)).expect(200);

    expect(await server.database.select().from(exploredCells)).toMatchObject([{ firstAt }]);
  });

  it.for(['w3gvk1', 'w3gvk1a'])('refuses cellId=%s', async (cellId, { server }) => {
    const user = await server.createUser();

    const { body } = await postCells(user, [{ cellId, day: '2027-01-08' }]);

    expect(body).toMatchObject({ status: 400, fields: ['cells.0.cellId'] });
  });

  it('refuses more than 500 cells in a request', async ({ server }) => {
    const user = await server.createUser();

    const { body } = await postCells(user, buildCells(501));

    expect(body).toMatchObject({ status: 400, fields: ['cells'] });
  });

  it('refuses more than 5,000 cells of one day', async ({ server }) => {
    const user = await createExplorer(server, 5000);

    const { body } = await postCells(user, buildCells(5001).slice(-1));

    expect(body.code).toBe('limit_reached');
  });
});

describe('GET /me/explored-cells', () => {
  it('returns all of 5,000 separate cells', async ({ server }) => {
    const user = await createExplorer(server, 5000);

    const { body } = await user.api.get('/me/explored-cells').expect(200);

    expect(body.cellIds).toHaveLength(5000);
  });

  it("omits another user's cells", async ({ server }) => {
    await createExplorer(server, 3);
    const user = await server.createUser();

    const { body } = await user.api.get('/me/explored-cells').expect(200);

    expect(body.cellIds).toEqual([]);
  });
});

describe('DELETE /me/explored-cells', () => {
  it('keeps the XP', async ({ server }) => {
    const user = await createExplorer(server, 3);

    await user.api.delete('/me/explored-cells').expect(204);

    expect((await user.api.get('/me')).body.xp).toBe(3);
  });

  it("deletes the caller's cells and no others", async ({ server }) => {
    const otherUser = await createExplorer(server, 1);
    const user = await createExplorer(server, 2);

    await user.api.delete('/me/explored-cells').expect(204);

    expect(await server.database.select().from(exploredCells)).toMatchObject([
      { userId: otherUser.id },
    ]);
  });

  it('leaves no cell id in the XP events', async ({ server }) => {
    const user = await createExplorer(server, 2);

    await user.api.delete('/me/explored-cells').expect(204);

    expect(await server.database.select().from(xpEvents).orderBy(xpEvents.sourceId)).toMatchObject([
      { sourceId: '1' },
      { sourceId: '2' },
    ]);
  });

  it('lets only cells beyond the erased total earn XP', async ({ server }) => {
    const user = await createExplorer(server, 3);
    await user.api.delete('/me/explored-cells').expect(204);

    const { body } = await postCells(user, buildCells(4)).expect(200);

    expect(body).toEqual({ newCellCount: 4, awardedXp: 1 });
  });
});

describe('GET /me/exploration', () => {
  it('gives the area of the explored cells', async ({ server }) => {
    const user = await createExplorer(server, 100);

    const { body } = await user.api.get('/me/exploration').expect(200);

    expect(body).toMatchObject({ cellCount: 100, exploredKm2: 2.29 });
  });
});
