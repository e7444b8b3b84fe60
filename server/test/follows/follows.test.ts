import { expect } from 'vitest';
import { insertTestPin } from '../support/pin-factory.js';
import { insertTestPlace } from '../support/place-factory.js';
import { BEN_THANH, moveNorth } from '../support/points.js';
import { buildFollowRequest, createFollower } from '../support/social.js';
import { it } from '../support/test-server.js';

it('counts the live pins of the chosen categories', async ({ server }) => {
  const user = await createFollower(server, { categories: ['flooding', 'food'] });
  for (const category of ['flooding', 'food', 'traffic']) await insertTestPin(server, { category });
  const { body } = await user.api.get('/follows');
  expect(body.items).toMatchObject([{ pinCount: 2, hazardCount: 1 }]);
});

it('counts a hazard that is older than 100 other pins', async ({ server }) => {
  const user = await createFollower(server);
  await insertTestPin(server, { category: 'flooding' });
  server.clock.advance(1000);
  await Promise.all(Array.from({ length: 100 }, () => insertTestPin(server, { category: 'food' })));
  const { body } = await user.api.get(`/follows/${user.follow.id}`);
  expect(body).toMatchObject({ pinCount: 100, hazardCount: 1 });
});

it('returns 404 for a follow of a hidden place', async ({ server }) => {
  const place = await insertTestPlace(server, { status: 'hidden' });
  const user = await server.createUser();
  await user.api
    .post('/follows')
    .send(buildFollowRequest({ placeId: place.id }))
    .expect(404);
});

it('clears placeId when the area moves', async ({ server }) => {
  const place = await insertTestPlace(server);
  const user = await createFollower(server, { placeId: place.id });
  const { body } = await user.api
    .patch(`/follows/${user.follow.id}`)
    .send(moveNorth(BEN_THANH, 50));
  expect(body.placeId).toBeNull();
});

it('returns 200 for a replay', async ({ server }) => {
  const user = await createFollower(server);
  await user.api
    .post('/follows')
    .send(buildFollowRequest({ id: user.follow.id }))
    .expect(200);
});

it('changes only the fields that are sent', async ({ server }) => {
  const user = await createFollower(server);
  const { body } = await user.api.patch(`/follows/${user.follow.id}`).send({ notify: false });
  expect(body).toMatchObject({ notify: false, label: 'Home' });
});

it("returns 404 for another user's follow", async ({ server }) => {
  const { follow } = await createFollower(server);
  const otherUser = await server.createUser();
  await otherUser.api.delete(`/follows/${follow.id}`).expect(404);
});

it('accepts 20 of 21 simultaneous follows', async ({ server }) => {
  const user = await server.createUser();
  const responses = await Promise.all(
    Array.from({ length: 21 }, () => user.api.post('/follows').send(buildFollowRequest())),
  );
  expect(responses.filter((response) => response.status === 201)).toHaveLength(20);
});
