import { hoursToMilliseconds } from 'date-fns';
import { describe, expect } from 'vitest';
import { insertTestPin } from '../support/pin-factory.js';
import { it } from '../support/test-server.js';

describe('GET /pins/{id}', () => {
  it('names the author of a live pin', async ({ server }) => {
    const author = await server.createUser({ displayName: 'Huy', xp: 200 });
    const pin = await insertTestPin(server, { authorId: author.id });

    const { body } = await server.guest.get(`/pins/${pin.id}`).expect(200);

    expect(body.author).toMatchObject({ id: author.id, displayName: 'Huy', level: 3 });
  });

  it('gives only the level of the author of an expired pin', async ({ server }) => {
    const author = await server.createUser({ xp: 200 });
    const pin = await insertTestPin(server, { authorId: author.id });
    server.clock.advance(hoursToMilliseconds(2));

    const { body } = await server.guest.get(`/pins/${pin.id}`).expect(200);

    expect(body).toMatchObject({
      authorId: null,
      author: { id: null, displayName: null, level: 3 },
    });
  });

  it('returns 404 to a guest for a hidden pin', async ({ server }) => {
    const pin = await insertTestPin(server, { status: 'hidden' });

    const response = await server.guest.get(`/pins/${pin.id}`);

    expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
  });
});
