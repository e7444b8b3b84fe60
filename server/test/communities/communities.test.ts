import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { communities, memberships } from '../../src/db/schema/communities.js';
import { buildPinRequest, insertTestPin } from '../support/pin-factory.js';
import { it } from '../support/test-server.js';

async function postCommunity(server, name = 'Đa Kao') {
  const { api } = await server.createUser();
  return api.post('/communities').send({ id: randomUUID(), name, kind: 'neighborhood' });
}

async function insertMemberships({ database, clock }, user, membershipCount) {
  const ids = Array.from({ length: membershipCount }, () => randomUUID());
  const now = clock.now();
  await database
    .insert(communities)
    .values(ids.map((id) => ({ id, name: id, kind: 'interest', description: '', createdAt: now })));
  await database
    .insert(memberships)
    .values(ids.map((communityId) => ({ communityId, userId: user.id, joinedAt: now })));
}

it('counts the creator and a member who joins', async ({ server }) => {
  const { id } = (await postCommunity(server)).body;
  const { api } = await server.createUser();
  const { body } = await api.put(`/communities/${id}/membership`);
  expect(body).toMatchObject({ memberCount: 2, isMember: true, isMine: false });
});

it('finds a community without diacritics', async ({ server }) => {
  await postCommunity(server);
  await postCommunity(server, 'Runners');
  const { body } = await server.guest.get('/communities?query=da+kao');
  expect(body.items).toMatchObject([{ name: 'Đa Kao', isMember: false }]);
});

it('pages through communities by size, then newest first', async ({ server }) => {
  const { id } = (await postCommunity(server, 'Largest')).body;
  const member = await server.createUser();
  await member.api.put(`/communities/${id}/membership`).expect(200);
  for (const name of ['Oldest', 'Middle', 'Newest']) {
    server.clock.advance(1000);
    await postCommunity(server, name);
  }

  const { body: firstPage } = await server.guest.get('/communities').query({ limit: 2 });
  const { body: secondPage } = await server.guest
    .get('/communities')
    .query({ limit: 2, cursor: firstPage.nextCursor });

  expect([firstPage, secondPage]).toMatchObject([
    { items: [{ name: 'Largest' }, { name: 'Newest' }] },
    { items: [{ name: 'Middle' }, { name: 'Oldest' }], nextCursor: null },
  ]);
});

it("skips no community when a page's last one loses a member", async ({ server }) => {
  const member = await server.createUser();
  for (const name of ['Older', 'Newer']) {
    server.clock.advance(1000);
    const { id } = (await postCommunity(server, name)).body;
    await member.api.put(`/communities/${id}/membership`).expect(200);
  }
  const { body: firstPage } = await server.guest.get('/communities').query({ limit: 1 });
  await member.api.delete(`/communities/${firstPage.items[0].id}/membership`).expect(204);

  const { body } = await server.guest
    .get('/communities')
    .query({ limit: 1, cursor: firstPage.nextCursor });

  expect(body.items).toMatchObject([{ name: 'Older' }]);
});

it("lists a user's 100 communities in one page", async ({ server }) => {
  const user = await server.createUser();
  await insertMemberships(server, user, 100);
  const { body } = await user.api.get('/communities').query({ scope: 'mine' });
  expect(body).toMatchObject({ items: { length: 100 }, nextCursor: null });
});

it('lists only tagged pins in the feed', async ({ server }) => {
  const { id } = (await postCommunity(server)).body;
  await insertTestPin(server);
  const taggedPin = await insertTestPin(server, { communityId: id });
  const { body } = await server.guest.get(`/communities/${id}/pins`);
  expect(body.items).toMatchObject([{ id: taggedPin.id }]);
});

it.for([
  ['đa kao', 'name_taken'],
  ['Hội LỪA  ĐẢO', 'text_not_allowed'],
  ['A scam!', 'text_not_allowed'],
])('refuses name=%s with %s', async ([name, expectedCode], { server }) => {
  await postCommunity(server);
  expect((await postCommunity(server, name)).body.code).toBe(expectedCode);
});

it.for(['Scampi lovers', 'Lúa đảo Phú Quốc'])(
  'passes name=%s through the word filter',
  async (name, { server }) => {
    expect((await postCommunity(server, name)).status).toBe(201);
  },
);

it('removes a member who leaves', async ({ server }) => {
  const { id } = (await postCommunity(server)).body;
  const { api } = await server.createUser();
  await api.put(`/communities/${id}/membership`).expect(200);
  await api.delete(`/communities/${id}/membership`).expect(204);
  const { body } = await api.get(`/communities/${id}`);
  expect(body).toMatchObject({ memberCount: 1, isMember: false });
});

it('refuses a pin for a community that the author left', async ({ server }) => {
  const { id } = (await postCommunity(server)).body;
  const { api } = await server.createUser();
  await api.put(`/communities/${id}/membership`).expect(200);
  await api.delete(`/communities/${id}/membership`).expect(204);
  const { body } = await api.post('/pins').send(buildPinRequest({ communityId: id }));
  expect(body.code).toBe('membership_required');
});

it('creates 10 of 11 simultaneous communities', async ({ server }) => {
  const { api } = await server.createUser();
  const responses = await Promise.all(
    Array.from({ length: 11 }, (_, index) =>
      api.post('/communities').send({ id: randomUUID(), name: `Club ${index}`, kind: 'interest' }),
    ),
  );
  const refusals = responses.filter(({ status }) => status !== 201);
  expect(refusals.map(({ body }) => body.code)).toEqual(['limit_reached']);
});

it('refuses the 101st membership', async ({ server }) => {
  const { id } = (await postCommunity(server)).body;
  const user = await server.createUser();
  await insertMemberships(server, user, 100);
  const { body } = await user.api.put(`/communities/${id}/membership`);
  expect(body.code).toBe('limit_reached');
});
