import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { lockPin } from '../../src/modules/pins/pins.repository.js';
import { lockUser } from '../../src/modules/users/users.repository.js';
import { countStatuses } from '../support/account-helpers.js';
import { waitUntilQueryIsBlocked } from '../support/blocked-queries.js';
import { insertTestPin, sendConfirmation } from '../support/pin-factory.js';
import { buildPlaceRequest } from '../support/place-factory.js';
import { it } from '../support/test-server.js';
import {
  buildWorldRequest,
  createPlayer,
  createPublishedWorld,
  unlockCheckpoint,
  WRONG_ANSWER,
} from '../support/world-factory.js';

async function countSimultaneousStatuses(requestCount, sendRequest) {
  return countStatuses(await Promise.all(range(requestCount).map(sendRequest)));
}

function postCommunity(user, name) {
  return user.api.post('/communities').send({ id: randomUUID(), name, kind: 'interest' });
}

it('adds one of the same place from 12 simultaneous users', async ({ server }) => {
  const users = await Promise.all(range(12).map(() => server.createUser()));

  const counts = await countSimultaneousStatuses(12, (index) =>
    users[index].api.post('/places').send(buildPlaceRequest()),
  );

  expect(counts).toEqual({ 201: 1, 409: 11 });
});

it('gives a community name to one of 8 simultaneous users', async ({ server }) => {
  const users = await Promise.all(range(8).map(() => server.createUser()));

  const counts = await countSimultaneousStatuses(8, (index) =>
    postCommunity(users[index], 'Riders'),
  );

  expect(counts).toEqual({ 201: 1, 409: 7 });
});

it('creates 10 of 14 simultaneous communities of one user', async ({ server }) => {
  const user = await server.createUser();

  const counts = await countSimultaneousStatuses(14, (index) =>
    postCommunity(user, `Ward ${index}`),
  );

  expect(counts).toEqual({ 201: 10, 422: 4 });
});

it('creates 50 of 54 simultaneous Worlds of one user', async ({ server }) => {
  const user = await server.createUser();

  const counts = await countSimultaneousStatuses(54, () =>
    user.api.post('/worlds').send(buildWorldRequest()),
  );

  expect(counts).toEqual({ 201: 50, 422: 4 });
});

it('judges 5 of 12 simultaneous wrong answers', async ({ server }) => {
  const world = await createPublishedWorld(server);
  const player = await createPlayer(server, world);

  const counts = await countSimultaneousStatuses(12, () =>
    unlockCheckpoint(player, world.checkpoints[0], { answer: WRONG_ANSWER }),
  );

  expect(counts).toEqual({ 422: 5, 429: 7 });
});

it('counts no replay toward the limit of 30 reports', async ({ server }) => {
  const user = await server.createUser();
  const pin = await insertTestPin(server);
  const report = { id: randomUUID(), targetType: 'pin', targetId: pin.id, reason: 'spam' };
  await user.api.post('/reports').send(report).expect(201);

  const counts = await countSimultaneousStatuses(35, () => user.api.post('/reports').send(report));

  expect(counts).toEqual({ 200: 35 });
});

it('answers 503 to a request that PostgreSQL aborts in a deadlock', async ({ server }) => {
  const user = await server.createUser();
  const pin = await insertTestPin(server);

  const { pendingResponse } = await server.database.transaction(async (transaction) => {
    await lockPin(transaction, pin.id);
    const pendingResponse = sendConfirmation(user, pin).then((response) => response);
    await waitUntilQueryIsBlocked(server.database);
    // PostgreSQL aborts the session that checks first, which is the one that has waited longer.
    await lockUser(transaction, user.id);
    return { pendingResponse };
  });

  expect((await pendingResponse).status).toBe(503);
});
