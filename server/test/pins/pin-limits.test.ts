import { minutesToMilliseconds } from 'date-fns';
import { describe, expect } from 'vitest';
import { buildPinRequest, insertTestPin, postTestPin } from '../support/pin-factory.js';
import { it } from '../support/test-server.js';
import { createUsers, getSortedStatuses, getUserXp } from './support.js';

async function createAuthorWithPins(server, pinCount, fields = {}) {
  const author = await server.createUser();
  await Promise.all(
    Array.from({ length: pinCount }, () =>
      insertTestPin(server, { authorId: author.id, ...fields }),
    ),
  );
  return author;
}

function sendConcurrentReplays(author) {
  const request = buildPinRequest();
  return Promise.all([1, 2, 3].map(() => author.api.post('/pins').send(request)));
}

describe('replays of POST /pins', () => {
  it('returns 200 with the first result', async ({ server }) => {
    const author = await server.createUser();
    const pin = await postTestPin(author);

    const { body } = await author.api
      .post('/pins')
      .send(buildPinRequest({ id: pin.id, title: 'Another title' }))
      .expect(200);

    expect(body).toEqual(pin);
  });

  it('creates one pin from concurrent requests', async ({ server }) => {
    const responses = await sendConcurrentReplays(await server.createUser());

    expect(getSortedStatuses(responses)).toEqual([200, 200, 201]);
  });

  it('awards XP once', async ({ server }) => {
    const author = await server.createUser();

    await sendConcurrentReplays(author);

    expect(await getUserXp(author)).toBe(10);
  });

  it('enqueues one notification job', async ({ server }) => {
    const [{ body: pin }] = await sendConcurrentReplays(await server.createUser());

    const { rowCount } = await server.database.$client.query(
      "select from graphile_worker._private_jobs where payload->>'pinId' = $1",
      [pin.id],
    );

    expect(rowCount).toBe(1);
  });

  it('does not restore a deleted pin', async ({ server }) => {
    const author = await server.createUser();
    const { id } = await postTestPin(author);
    await author.api.delete(`/pins/${id}`).expect(204);

    const { body } = await author.api.post('/pins').send(buildPinRequest({ id })).expect(200);

    expect(body.status).toBe('deleted');
  });

  it('returns 409 to all but one of the users who race on an id', async ({ server }) => {
    const users = await createUsers(server, 3);
    const request = buildPinRequest();

    const responses = await Promise.all(users.map((user) => user.api.post('/pins').send(request)));

    expect(getSortedStatuses(responses)).toEqual([201, 409, 409]);
  });
});

describe('the limit of 10 pins an hour', () => {
  it('gives the seconds until the oldest pin leaves the window', async ({ server }) => {
    const author = await createAuthorWithPins(server, 10);
    server.clock.advance(minutesToMilliseconds(45));

    const response = await author.api.post('/pins').send(buildPinRequest()).expect(429);

    expect(response.headers['retry-after']).toBe('900');
  });

  it('accepts a pin exactly one hour later', async ({ server }) => {
    const author = await createAuthorWithPins(server, 10);
    server.clock.advance(minutesToMilliseconds(60));

    const response = await author.api.post('/pins').send(buildPinRequest());

    expect(response.status).toBe(201);
  });

  it('counts deleted pins', async ({ server }) => {
    const author = await createAuthorWithPins(server, 10, { status: 'deleted' });

    const { body } = await author.api.post('/pins').send(buildPinRequest());

    expect(body.code).toBe('rate_limited');
  });

  it('answers a replay at the limit', async ({ server }) => {
    const author = await createAuthorWithPins(server, 9);
    const { id } = await postTestPin(author);

    const response = await author.api.post('/pins').send(buildPinRequest({ id }));

    expect(response.status).toBe(200);
  });

  it('accepts exactly 10 of 25 concurrent pins', async ({ server }) => {
    const author = await server.createUser();

    const responses = await Promise.all(
      Array.from({ length: 25 }, () => author.api.post('/pins').send(buildPinRequest())),
    );

    expect(getSortedStatuses(responses)).toEqual([...Array(10).fill(201), ...Array(15).fill(429)]);
  });
});
