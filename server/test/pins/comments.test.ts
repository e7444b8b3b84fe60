import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { comments } from '../../src/db/schema/pins.js';
import { insertTestPin, sendComment } from '../support/pin-factory.js';
import { it } from '../support/test-server.js';
import { createUsers, getSortedStatuses, insertBlock } from './support.js';

async function listCommentBodies(api, pin) {
  const { body } = await api.get(`/pins/${pin.id}/comments`).expect(200);
  return body.items.map((comment) => comment.body);
}

function sendComments(user, pin, commentCount) {
  return Promise.all(
    Array.from({ length: commentCount }, () => sendComment(user, pin).expect(201)),
  );
}

describe('POST /pins/{id}/comments', () => {
  it('returns the comment with its author', async ({ server }) => {
    const user = await server.createUser({ displayName: 'Huy' });

    const { body } = await sendComment(user, await insertTestPin(server), {
      body: ' Hết ngập ',
    }).expect(201);

    expect(body).toMatchObject({ body: 'Hết ngập', author: { displayName: 'Huy' }, isMine: true });
  });

  it('creates one comment from concurrent replays', async ({ server }) => {
    const user = await server.createUser();
    const pin = await insertTestPin(server);
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => sendComment(user, pin, { id })));

    expect(getSortedStatuses(responses)).toEqual([200, 200, 201]);
  });

  it('returns 409 to one of two users who race on an id', async ({ server }) => {
    const users = await createUsers(server, 2);
    const pin = await insertTestPin(server);
    const id = randomUUID();

    const responses = await Promise.all(users.map((user) => sendComment(user, pin, { id })));

    expect(getSortedStatuses(responses)).toEqual([201, 409]);
  });

  it.for([
    ['a blank body', {}, { body: '  ' }, 'validation_failed'],
    ['301 characters', {}, { body: 'a'.repeat(301) }, 'validation_failed'],
    ['a blocked word', {}, { body: 'Scam!' }, 'text_not_allowed'],
    ['an expired pin', { createdAt: new Date('2027-01-08T08:00:00Z') }, {}, 'pin_expired'],
    ['a hidden pin', { status: 'hidden' }, {}, 'not_found'],
  ])('refuses %s', async ([, pinFields, fields, expectedCode], { server }) => {
    const pin = await insertTestPin(server, pinFields);

    const { body } = await sendComment(await server.createUser(), pin, fields);

    expect(body.code).toBe(expectedCode);
  });

  it('returns 429 to the 21st comment in 10 minutes', async ({ server }) => {
    const user = await server.createUser();
    const pin = await insertTestPin(server);
    await sendComments(user, pin, 20);

    const response = await sendComment(user, pin);

    expect(response.status).toBe(429);
  });

  it('answers a replay at the rate limit', async ({ server }) => {
    const user = await server.createUser();
    const pin = await insertTestPin(server);
    const [{ body: comment }] = await sendComments(user, pin, 20);

    const response = await sendComment(user, pin, { id: comment.id });

    expect(response.status).toBe(200);
  });
});

describe('GET /pins/{id}/comments', () => {
  it('lists the newest comment first', async ({ server }) => {
    const user = await server.createUser();
    const pin = await insertTestPin(server);
    await sendComment(user, pin, { body: 'First' });
    server.clock.advance(1000);
    await sendComment(user, pin, { body: 'Second' });

    expect(await listCommentBodies(server.guest, pin)).toEqual(['Second', 'First']);
  });

  it('omits the comments of a blocked user', async ({ server }) => {
    const [viewer, author] = await createUsers(server, 2);
    const pin = await insertTestPin(server);
    await sendComments(author, pin, 1);
    await insertBlock(server, viewer, author);

    expect(await listCommentBodies(viewer.api, pin)).toEqual([]);
  });

  it('omits hidden comments', async ({ server }) => {
    const pin = await insertTestPin(server);
    await sendComments(await server.createUser(), pin, 1);
    await server.database.update(comments).set({ status: 'hidden' });

    expect(await listCommentBodies(server.guest, pin)).toEqual([]);
  });

  it('returns 404 for a hidden pin', async ({ server }) => {
    const pin = await insertTestPin(server, { status: 'hidden' });

    const response = await server.guest.get(`/pins/${pin.id}/comments`);

    expect(response.status).toBe(404);
  });
});

describe('DELETE /comments/{id}', () => {
  it('removes a comment of the user', async ({ server }) => {
    const user = await server.createUser();
    const pin = await insertTestPin(server);
    const { body: comment } = await sendComment(user, pin);

    await user.api.delete(`/comments/${comment.id}`).expect(204);

    expect(await listCommentBodies(server.guest, pin)).toEqual([]);
  });

  it('returns 403 to another user', async ({ server }) => {
    const [author, otherUser] = await createUsers(server, 2);
    const { body: comment } = await sendComment(author, await insertTestPin(server));

    const response = await otherUser.api.delete(`/comments/${comment.id}`);

    expect(response.status).toBe(403);
  });
});
