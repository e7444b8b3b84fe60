import { minutesToMilliseconds } from 'date-fns';
import { describe, expect } from 'vitest';
import { getTile, getTilePinIds, STREET_TILE, waitUntil } from '../support/map.js';
import {
  insertTestPin,
  postTestPin,
  sendConfirmation,
  sendGoneVote,
} from '../support/pin-factory.js';
import { BEN_THANH, moveNorth, toDevicePosition } from '../support/points.js';
import { it } from '../support/test-server.js';

/** Inserts a pin and reads its tile, so that a later read is stale unless a write invalidates it. */
async function insertCachedPin(server, fields = {}) {
  const author = await server.createUser();
  const pin = await insertTestPin(server, { authorId: author.id, ...fields });
  await getTile(server, STREET_TILE);
  return { author, pin };
}

function expectMarkers(server, expectedMarkers) {
  return waitUntil(async () =>
    expect((await getTile(server, STREET_TILE)).pins).toMatchObject(expectedMarkers),
  );
}

describe('a cached tile', () => {
  it('gains a new pin', async ({ server }) => {
    await getTile(server, STREET_TILE);

    const pin = await postTestPin(await server.createUser());

    await expectMarkers(server, [{ id: pin.id }]);
  });

  it('shows the expiry after a confirmation', async ({ server }) => {
    const { pin } = await insertCachedPin(server);

    await sendConfirmation(await server.createUser(), pin).expect(201);

    await expectMarkers(server, [{ expiresAt: '2027-01-08T13:00:00.000Z' }]);
  });

  it('marks a pin as probably cleared after the second vote', async ({ server }) => {
    const { pin } = await insertCachedPin(server, { goneVoteCount: 1 });

    await sendGoneVote(await server.createUser(), pin).expect(201);

    await expectMarkers(server, [{ isProbablyCleared: true }]);
  });

  it('loses a pin that moved to another tile', async ({ server }) => {
    const { author, pin } = await insertCachedPin(server);
    const changes = { ...moveNorth(BEN_THANH, 1500), devicePosition: toDevicePosition(BEN_THANH) };

    await author.api.patch(`/pins/${pin.id}`).send(changes).expect(200);

    await expectMarkers(server, []);
  });

  it('loses a deleted pin', async ({ server }) => {
    const { author, pin } = await insertCachedPin(server);

    await author.api.delete(`/pins/${pin.id}`).expect(204);

    await expectMarkers(server, []);
  });

  it('loses an ended pin', async ({ server }) => {
    const { author, pin } = await insertCachedPin(server);

    await author.api.post(`/pins/${pin.id}/end`).expect(200);

    await expectMarkers(server, []);
  });
});

describe('Time Machine', () => {
  it('keeps an ended pin', async ({ server }) => {
    const author = await server.createUser();
    const pin = await postTestPin(author);
    server.clock.advance(minutesToMilliseconds(90));

    await author.api.post(`/pins/${pin.id}/end`).expect(200);

    expect(await getTilePinIds(server, STREET_TILE, '2027-01-08T11:00:00Z')).toEqual([pin.id]);
  });
});
