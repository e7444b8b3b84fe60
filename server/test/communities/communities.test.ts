import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { insertTestPin } from '../support/pin-factory.js';
import { it } from '../support/test-server.js';

async function postCommunity(server, name = 'Đa Kao') {
  return (await server.createUser()).api
    .post('/communities')
    .send({ id: randomUUID(), name, kind: 'neighborhood' });
}

it('counts the creator and a member who joins', async ({ server }) => {
  const { id } = (await postCommunity(server)).body;
  const { body } = await (await server.createUser()).api.put(`/communities/${id}/membership`);
  expect(body).toMatchObject({ memberCount: 2, isMember: true, isMine: false });
});

it('finds a community without diacritics', async ({ server }) => {
  await postCommunity(server);
  await postCommunity(server, 'Runners');
  const { body } = await server.guest.get('/communities?query=da+kao');
  expect(body.items).toMatchObject([{ name: 'Đa Kao', isMember: false }]);
});

it('lists only tagged pins in the feed', async ({ server }) => {
  const { id } = (await postCommunity(server)).body;
  await insertTestPin(server);
  await insertTestPin(server, { communityId: id });
  expect((await server.guest.get(`/communities/${id}/pins`)).body.items).toHaveLength(1);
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
