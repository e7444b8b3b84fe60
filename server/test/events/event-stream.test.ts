import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { deleteAllRows } from '../../dev/databases.js';
import {
  publishCacheReset,
  publishUserEvents,
} from '../../src/modules/events/events.repository.js';
import {
  CITY_TILE,
  getTile,
  getTilePinIds,
  insertAndPublishPin,
  openEventStream,
  STREET_TILE,
  waitUntil,
} from '../support/map.js';
import { buildPinRequest, insertTestPin } from '../support/pin-factory.js';
import { it, startTestServer } from '../support/test-server.js';

const NOTIFICATION = {
  notificationId: randomUUID(),
  pinId: randomUUID(),
  title: 'Nhà',
  body: 'Ngập\n\nsâu',
};

/** Events arrive in order, so a reset marks the end of everything published before it. */
async function collectEventsUntilReset(server, stream) {
  await publishCacheReset(server.database);
  await waitUntil(() => expect(stream.events.at(-1)).toEqual({ type: 'reset' }));
  return stream.events.slice(0, -1);
}

async function terminateListener(server) {
  await server.database.execute(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where application_name = 'quanh-listener' and datname = current_database()`);
}

describe('tile events', () => {
  it('names only the subscribed tiles that contain a posted pin', async ({ server }) => {
    const user = await server.createUser();
    const stream = await openEventStream(server, { tiles: [STREET_TILE, '16/52190/30795'] });

    await user.api.post('/pins').send(buildPinRequest()).expect(201);

    expect(await collectEventsUntilReset(server, stream)).toEqual([
      { type: 'tile', tile: STREET_TILE },
    ]);
  });

  it('announces a throttled tile when a refetch returns the new body', async ({ server }) => {
    const stream = await openEventStream(server, { tiles: [CITY_TILE] });
    await insertAndPublishPin(server);
    await waitUntil(() => expect(stream.events).toHaveLength(1));
    await getTile(server, CITY_TILE);

    await insertAndPublishPin(server);
    await waitUntil(() => expect(stream.events).toHaveLength(2));

    expect(await getTilePinIds(server, CITY_TILE)).toHaveLength(2);
  });

  it('delivers a write on one instance to a client of another', async ({
    server,
    onTestFinished,
  }) => {
    const otherServer = await startTestServer();
    onTestFinished(otherServer.stop);
    const user = await server.createUser();
    const stream = await openEventStream(otherServer, { tiles: [STREET_TILE] });
    await getTile(otherServer, STREET_TILE);

    const { body: pin } = await user.api.post('/pins').send(buildPinRequest());
    await waitUntil(() => expect(stream.events).toHaveLength(1));

    expect(await getTilePinIds(otherServer, STREET_TILE)).toEqual([pin.id]);
  });
});

describe('notification events', () => {
  it('reaches the recipient on a stream without tiles', async ({ server }) => {
    const user = await server.createUser();
    const stream = await openEventStream(server, { token: user.token });

    await publishUserEvents(server.database, [{ userId: user.id, notification: NOTIFICATION }]);

    expect(await collectEventsUntilReset(server, stream)).toEqual([
      { type: 'notification', ...NOTIFICATION },
    ]);
  });

  it('does not reach another user', async ({ server }) => {
    const [recipient, otherUser] = [await server.createUser(), await server.createUser()];
    const stream = await openEventStream(server, { token: otherUser.token });

    await publishUserEvents(server.database, [
      { userId: recipient.id, notification: NOTIFICATION },
    ]);

    expect(await collectEventsUntilReset(server, stream)).toEqual([]);
  });
});

describe('a cut LISTEN connection', () => {
  it('clears the cache and tells clients to refetch', async ({ server }) => {
    const stream = await openEventStream(server);
    await getTile(server, STREET_TILE);
    const unpublishedPin = await insertTestPin(server);

    await terminateListener(server);
    await waitUntil(() => expect(stream.events).toEqual([{ type: 'reset' }]));

    expect(await getTilePinIds(server, STREET_TILE)).toEqual([unpublishedPin.id]);
  });

  it('delivers later writes after it reconnects', async ({ server }) => {
    const stream = await openEventStream(server, { tiles: [STREET_TILE] });
    await terminateListener(server);
    await waitUntil(() => expect(stream.events).toEqual([{ type: 'reset' }]));

    await insertAndPublishPin(server);

    await waitUntil(() => expect(stream.events[1]).toEqual({ type: 'tile', tile: STREET_TILE }));
  });
});

it('empties cached tiles after deleteAllRows', async ({ server }) => {
  await insertTestPin(server);
  await getTile(server, STREET_TILE);

  await deleteAllRows(server.database);

  await waitUntil(async () => expect(await getTilePinIds(server, STREET_TILE)).toEqual([]));
});

it('does not compress the stream', async ({ server }) => {
  const stream = await openEventStream(server);

  expect(stream.headers.get('Content-Encoding')).toBeNull();
});

it('returns 401 for an invalid token', async ({ server }) => {
  const response = await server.guest.get('/events').auth('invalid', { type: 'bearer' });

  expect(response.status).toBe(401);
});

it.for([
  { problem: 'a malformed address', tiles: '16/1' },
  { problem: 'a zoom out of range', tiles: '3/1/1' },
  { problem: '33 tiles', tiles: Array(33).fill(STREET_TILE).join(',') },
])('returns 400 for $problem', async ({ tiles }, { server }) => {
  const response = await server.guest.get('/events').query({ tiles });

  expect(response.body).toMatchObject({ status: 400, code: 'validation_failed' });
});
