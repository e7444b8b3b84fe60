import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { insertTestPin } from '../support/pin-factory.js';
import { createFollower } from '../support/social.js';
import { it } from '../support/test-server.js';

async function createBlock(server) {
  const user = await createFollower(server);
  const blockedUser = await server.createUser({ displayName: 'Long' });
  await user.api.put(`/blocks/${blockedUser.id}`).expect(204);
  return { user, blockedUser };
}

it('lists a blocked user', async ({ server }) => {
  const { user, blockedUser } = await createBlock(server);
  expect((await user.api.get('/blocks')).body.items).toMatchObject([
    { userId: blockedUser.id, displayName: 'Long' },
  ]);
});

it("leaves a blocked user's pins out of an area", async ({ server }) => {
  const { user, blockedUser } = await createBlock(server);
  const pin = await insertTestPin(server);
  await insertTestPin(server, { authorId: blockedUser.id });
  expect((await user.api.get(`/follows/${user.follow.id}/pins`)).body.items).toMatchObject([
    { id: pin.id },
  ]);
});

it('undoes a block', async ({ server }) => {
  const { user, blockedUser } = await createBlock(server);
  await user.api.delete(`/blocks/${blockedUser.id}`).expect(204);
  expect((await user.api.get('/blocks')).body.items).toEqual([]);
});

it("returns 422 for the caller's own id", async ({ server }) => {
  const user = await server.createUser();
  await user.api.put(`/blocks/${user.id}`).expect(422);
});

it('returns 404 for an unknown id', async ({ server }) => {
  const user = await server.createUser();
  await user.api.put(`/blocks/${randomUUID()}`).expect(404);
});
