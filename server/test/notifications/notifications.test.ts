import { randomUUID } from 'node:crypto';
import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';
import { expect, vi } from 'vitest';
import {
  sendHeldNotifications,
  sendPinNotifications,
} from '../../src/modules/notifications/delivery.service.js';
import { purgeNotifications } from '../../src/modules/notifications/inbox.service.js';
import { buildPinRequest, insertTestPin } from '../support/pin-factory.js';
import { BEN_THANH, moveNorth } from '../support/points.js';
import { buildFollowRequest, createFollower, sendReports } from '../support/social.js';
import { it } from '../support/test-server.js';

async function deliverPin(server, fields = {}) {
  const pin = await insertTestPin(server, fields);
  await sendPinNotifications(server.context, pin.id);
  return pin;
}

/** Another user comments on a new pin of `author`, one second apart. */
async function deliverComments(server, author, bodies) {
  const pin = await insertTestPin(server, { authorId: author.id });
  const { api } = await server.createUser();
  for (const body of bodies) {
    await api.post(`/pins/${pin.id}/comments`).send({ id: randomUUID(), body }).expect(201);
    await server.runQueuedJobs();
    server.clock.advance(1000);
  }
}

async function getInbox(user) {
  return (await user.api.get('/notifications').expect(200)).body;
}

it("pushes a posted pin with the recipient's language and tokens", async ({ server }) => {
  const user = await createFollower(server, { label: 'Nhà' }, { locale: 'vi' });
  await user.api.post('/me/push-tokens').send({ token: 'device-1', platform: 'ios' }).expect(204);
  const author = await server.createUser();
  await author.api.post('/pins').send(buildPinRequest()).expect(201);
  await server.runQueuedJobs();
  expect(server.pushSender.messages).toMatchObject([
    { title: 'Ngập nước · Nhà', tokens: ['device-1'] },
  ]);
});

it.for([
  ['outside the radius', moveNorth(BEN_THANH, 1001)],
  ['of another category', { categories: ['food'] }],
  ['with notify=false', { notify: false }],
])('skips a follow %s', async ([, fields], { server }) => {
  await createFollower(server, fields);
  await deliverPin(server);
  expect(server.pushSender.messages).toEqual([]);
});

it('skips the author', async ({ server }) => {
  await deliverPin(server, { authorId: (await createFollower(server)).id });
  expect(server.pushSender.messages).toEqual([]);
});

it('skips a user who blocked the author', async ({ server }) => {
  const author = await server.createUser();
  const user = await createFollower(server);
  await user.api.put(`/blocks/${author.id}`).expect(204);
  await deliverPin(server, { authorId: author.id });
  expect(server.pushSender.messages).toEqual([]);
});

it('skips a user who turned area notifications off', async ({ server }) => {
  const user = await createFollower(server);
  await user.api.patch('/me/notification-settings').send({ areas: false }).expect(200);
  await deliverPin(server);
  expect(server.pushSender.messages).toEqual([]);
});

it('sends one notification for overlapping areas', async ({ server }) => {
  const user = await createFollower(server);
  await user.api.post('/follows').send(buildFollowRequest()).expect(201);
  await deliverPin(server);
  expect(server.pushSender.messages).toHaveLength(1);
});

it('sends one notification under concurrent jobs', async ({ server }) => {
  await createFollower(server);
  await Promise.all(Array.from({ length: 6 }, () => deliverPin(server)));
  expect(server.pushSender.messages).toHaveLength(1);
});

it('sends nothing when a job runs again after the limit', async ({ server }) => {
  await createFollower(server);
  const pin = await deliverPin(server);
  server.clock.advance(minutesToMilliseconds(10));
  await sendPinNotifications(server.context, pin.id);
  expect(server.pushSender.messages).toHaveLength(1);
});

it.for([
  ['flooding', 10, 2],
  ['flooding', 9, 1],
  ['flooding', 120, 1],
  ['food', 10, 1],
])(
  'with a held %s pin, after %i minutes has sent %i notifications',
  async ([category, minutes, expectedCount], { server }) => {
    await createFollower(server);
    await deliverPin(server);
    await deliverPin(server, { category });
    server.clock.advance(minutesToMilliseconds(minutes));
    await sendHeldNotifications(server.context);
    expect(server.pushSender.messages).toHaveLength(expectedCount);
  },
);

it('writes the inbox row when the send fails', async ({ server }) => {
  const user = await createFollower(server);
  vi.spyOn(server.pushSender, 'send').mockRejectedValue(new Error('Sender is down'));
  const pin = await deliverPin(server);
  expect(await getInbox(user)).toMatchObject({ items: [{ pinId: pin.id }], unreadCount: 1 });
});

it('marks every notification as read', async ({ server }) => {
  const user = await createFollower(server);
  await deliverPin(server);
  await user.api.post('/notifications/read').send({}).expect(200, { unreadCount: 0 });
});

it('removes a hidden pin from the inbox', async ({ server }) => {
  const user = await createFollower(server);
  await sendReports(server, 5, 'pin', (await deliverPin(server)).id);
  expect(await getInbox(user)).toMatchObject({ items: [], unreadCount: 0 });
});

it("notifies a pin's author of a comment", async ({ server }) => {
  const author = await server.createUser();
  await deliverComments(server, author, ['Still deep']);
  expect((await getInbox(author)).items).toMatchObject([{ kind: 'comment', body: 'Still deep' }]);
});

it('notifies 10,000 followers of one pin', { timeout: 60_000 }, async ({ server }) => {
  await server.database.$client.query(
    `with followers as (
       insert into users (email, display_name, locale, created_at)
       select n || '@quanh.test', 'Follower', 'en', $1 from generate_series(1, 10000) n returning id)
     insert into follows (id, user_id, label, lat, lng, radius_m, categories, created_at)
     select id, id, 'Home', $2, $3, 1000, '{}', $1 from followers`,
    [server.clock.now(), BEN_THANH.lat, BEN_THANH.lng],
  );
  await deliverPin(server);
  expect(server.pushSender.messages).toHaveLength(10_000);
});

it('purges notifications after 30 days', async ({ server }) => {
  const user = await createFollower(server);
  await deliverPin(server);
  server.clock.advance(hoursToMilliseconds(31 * 24));
  await purgeNotifications(server.context);
  expect((await getInbox(user)).items).toEqual([]);
});

it('leaves an unregistered token out of the push message', async ({ server }) => {
  const user = await createFollower(server);
  await user.api.post('/me/push-tokens').send({ token: 'device-1', platform: 'ios' }).expect(204);
  await user.api.post('/me/push-tokens/unregister').send({ token: 'device-1' }).expect(204);
  await deliverPin(server);
  expect(server.pushSender.messages).toMatchObject([{ tokens: [] }]);
});

it('skips an author who turned comment notifications off', async ({ server }) => {
  const author = await server.createUser();
  await author.api.patch('/me/notification-settings').send({ comments: false }).expect(200);
  await deliverComments(server, author, ['Still deep']);
  expect((await getInbox(author)).items).toEqual([]);
});

it('continues the inbox on a second page', async ({ server }) => {
  const author = await server.createUser();
  await deliverComments(server, author, ['First', 'Second', 'Third']);
  const { nextCursor } = (await author.api.get('/notifications').query({ limit: 2 })).body;
  const { body } = await author.api.get('/notifications').query({ limit: 2, cursor: nextCursor });
  expect(body).toMatchObject({ items: [{ body: 'First' }], nextCursor: null, unreadCount: 3 });
});

it('drops the oldest of 11 push tokens', async ({ server }) => {
  const user = await createFollower(server);
  const tokens = Array.from({ length: 11 }, (_, index) => `device-${index}`);
  for (const token of tokens) {
    await user.api.post('/me/push-tokens').send({ token, platform: 'ios' }).expect(204);
    server.clock.advance(1000);
  }
  await deliverPin(server);
  expect(new Set(server.pushSender.messages[0].tokens)).toEqual(new Set(tokens.slice(1)));
});
