import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { blocks } from '../../src/db/schema/blocks.js';
import { memories } from '../../src/db/schema/places.js';
import { insertTestMemory, insertTestPhotoId, insertTestPlace } from '../support/place-factory.js';
import { it } from '../support/test-server.js';

async function createUserAndPlace(server, placeFields = {}) {
  const place = await insertTestPlace(server, placeFields);
  return { user: await server.createUser(), place, path: `/places/${place.id}/memories` };
}

describe('POST /places/{id}/memories', () => {
  it('creates a memory with text alone', async ({ server }) => {
    const { user, path } = await createUserAndPlace(server);

    const { body } = await user.api
      .post(path)
      .send({ id: randomUUID(), text: ' Chè ngon ' })
      .expect(201);

    expect(body).toMatchObject({
      text: 'Chè ngon',
      photoUrl: null,
      author: { displayName: 'Minh Anh' },
    });
  });

  it('creates a memory with a photo alone', async ({ server }) => {
    const { user, path } = await createUserAndPlace(server);
    const photoId = await insertTestPhotoId(server, user.id);

    const { body } = await user.api.post(path).send({ id: randomUUID(), photoId }).expect(201);

    expect(body).toMatchObject({ text: '', photoUrl: `https://quanh.test/photos/${photoId}` });
  });

  it('refuses a memory with neither text nor photo', async ({ server }) => {
    const { user, path } = await createUserAndPlace(server);

    const { body } = await user.api.post(path).send({ id: randomUUID(), text: ' ' });

    expect(body).toMatchObject({ status: 400, fields: ['text'] });
  });

  it("refuses another user's photo", async ({ server }) => {
    const { user, path } = await createUserAndPlace(server);
    const photoId = await insertTestPhotoId(server, (await server.createUser()).id);

    const { body } = await user.api.post(path).send({ id: randomUUID(), photoId });

    expect(body.code).toBe('photo_invalid');
  });

  it('returns 404 for a hidden place', async ({ server }) => {
    const { user, path } = await createUserAndPlace(server, { status: 'hidden' });

    const { status } = await user.api.post(path).send({ id: randomUUID(), text: 'Chè ngon' });

    expect(status).toBe(404);
  });

  it('treats the second of two simultaneous requests as a replay', async ({ server }) => {
    const { user, path } = await createUserAndPlace(server);
    const request = { id: randomUUID(), text: 'Chè ngon' };

    const responses = await Promise.all([
      user.api.post(path).send(request),
      user.api.post(path).send(request),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 201]);
  });

  it("returns 409 for the id of another user's memory", async ({ server }) => {
    const { user, place, path } = await createUserAndPlace(server);
    const { id } = await insertTestMemory(server, place);

    const { body } = await user.api.post(path).send({ id, text: 'Chè ngon' });

    expect(body.code).toBe('id_conflict');
  });
});

describe('GET /places/{id}/memories', () => {
  it('continues from the cursor with older memories', async ({ server }) => {
    const { place, path } = await createUserAndPlace(server);
    await insertTestMemory(server, place, { text: 'Older' });
    server.clock.advance(1000);
    await insertTestMemory(server, place, { text: 'Newer' });
    const firstPage = await server.guest.get(path).query({ limit: 1 });

    const { body } = await server.guest.get(path).query({ cursor: firstPage.body.nextCursor });

    expect(body).toMatchObject({ items: [{ text: 'Older' }], nextCursor: null });
  });

  it('omits the memories of a blocked author', async ({ server }) => {
    const { user, place, path } = await createUserAndPlace(server);
    const author = await server.createUser();
    await insertTestMemory(server, place, { authorId: author.id });
    await server.database
      .insert(blocks)
      .values({ userId: user.id, blockedUserId: author.id, createdAt: server.clock.now() });

    const { body } = await user.api.get(path).expect(200);

    expect(body.items).toEqual([]);
  });
});

describe('DELETE /memories/{id}', () => {
  it("deletes the author's memory", async ({ server }) => {
    const { user, place } = await createUserAndPlace(server);
    const memory = await insertTestMemory(server, place, { authorId: user.id });

    await user.api.delete(`/memories/${memory.id}`).expect(204);

    expect(await server.database.$count(memories)).toBe(0);
  });

  it('returns 403 to another user', async ({ server }) => {
    const { user, place } = await createUserAndPlace(server);
    const memory = await insertTestMemory(server, place);

    const { body } = await user.api.delete(`/memories/${memory.id}`);

    expect(body).toMatchObject({ status: 403, code: 'forbidden' });
  });
});
