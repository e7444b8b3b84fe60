import { minutesToMilliseconds } from 'date-fns';
import { describe, expect } from 'vitest';
import { pins } from '../../src/db/schema/pins.js';
import { insertTestPin, postTestPin } from '../support/pin-factory.js';
import { it } from '../support/test-server.js';
import { getSortedStatuses, getUserXp } from './support.js';

describe('DELETE /pins/{id}', () => {
  it('makes the pin a 404 for its author too', async ({ server }) => {
    const author = await server.createUser();
    const pin = await postTestPin(author);

    await author.api.delete(`/pins/${pin.id}`).expect(204);

    expect((await author.api.get(`/pins/${pin.id}`)).status).toBe(404);
  });

  it('erases the text', async ({ server }) => {
    const author = await server.createUser();
    const pin = await postTestPin(author, { body: 'Outside my house' });

    await author.api.delete(`/pins/${pin.id}`).expect(204);

    expect(await server.database.select().from(pins)).toMatchObject([{ title: '', body: '' }]);
  });

  it('takes back the XP once under concurrent requests', async ({ server }) => {
    const author = await server.createUser({ xp: 50 });
    const pin = await postTestPin(author);

    const responses = await Promise.all([1, 2].map(() => author.api.delete(`/pins/${pin.id}`)));

    expect(getSortedStatuses(responses)).toEqual([204, 404]);
    expect(await getUserXp(author)).toBe(50);
  });

  it.for([
    ['active', 403],
    ['hidden', 404],
  ])('answers another user for status=%s with %i', async ([status, expectedStatus], { server }) => {
    const pin = await insertTestPin(server, { status });
    const user = await server.createUser();

    const response = await user.api.delete(`/pins/${pin.id}`);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('POST /pins/{id}/end', () => {
  it.for([
    ['expires a live pin now', 30, '2027-01-08T10:30:00.000Z'],
    ['keeps the expiry of an expired pin', 180, '2027-01-08T12:00:00.000Z'],
  ])('%s', async ([, elapsedMinutes, expectedExpiresAt], { server }) => {
    const author = await server.createUser();
    const pin = await postTestPin(author);
    server.clock.advance(minutesToMilliseconds(elapsedMinutes));

    const { body } = await author.api.post(`/pins/${pin.id}/end`).expect(200);

    expect(body).toMatchObject({ status: 'expired', expiresAt: expectedExpiresAt });
  });

  it('keeps a hidden pin hidden', async ({ server }) => {
    const author = await server.createUser();
    const pin = await insertTestPin(server, { authorId: author.id, status: 'hidden' });

    const { body } = await author.api.post(`/pins/${pin.id}/end`).expect(200);

    expect(body.status).toBe('hidden');
  });

  it('returns 403 to another user', async ({ server }) => {
    const pin = await postTestPin(await server.createUser());
    const user = await server.createUser();

    const response = await user.api.post(`/pins/${pin.id}/end`);

    expect(response.status).toBe(403);
  });
});
