import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import { expect } from 'vitest';
import { reports } from '../../src/db/schema/moderation.js';
import { purgeOrphanedReports } from '../../src/modules/moderation/queue.service.js';
import { insertTestPin } from '../support/pin-factory.js';
import { insertTestMemory, insertTestPlace } from '../support/place-factory.js';
import { sendAction, sendReport, sendReports } from '../support/social.js';
import { it } from '../support/test-server.js';
import { createPublishedWorld } from '../support/world-factory.js';

const createModerator = (server) => server.createUser({ role: 'moderator' });

async function getAsModerator(server, path) {
  const { api } = await createModerator(server);
  return (await api.get(path).expect(200)).body;
}

async function postAsNewUser(server, path, fields) {
  const { api } = await server.createUser();
  const { body } = await api
    .post(path)
    .send({ id: randomUUID(), ...fields })
    .expect(201);
  return body;
}

const TARGET_FACTORIES = {
  comment: async (server) =>
    postAsNewUser(server, `/pins/${(await insertTestPin(server)).id}/comments`, {
      body: 'Buy now',
    }),
  community: (server) =>
    postAsNewUser(server, '/communities', { name: 'Runners', kind: 'interest' }),
  pin: insertTestPin,
  place: insertTestPlace,
  memory: async (server) => insertTestMemory(server, await insertTestPlace(server)),
  world: createPublishedWorld,
  user: (server) => server.createUser(),
};

it.for([
  ['pin', 4, false],
  ['pin', 5, true],
  ['comment', 5, true],
  ['community', 5, true],
  ['place', 5, true],
  ['memory', 5, true],
  ['world', 5, true],
  ['user', 5, false],
])(
  'queues a %s with %i simultaneous reports as isHidden=%s',
  async ([targetType, reportCount, isHidden], { server }) => {
    const { id } = await TARGET_FACTORIES[targetType](server);
    await sendReports(server, reportCount, targetType, id);
    const { items } = await getAsModerator(server, '/moderation/queue');
    expect(items).toMatchObject([
      { targetId: id, isHidden, reasons: [{ reason: 'spam', reportCount }] },
    ]);
  },
);

it('records one automatic hide under a race', async ({ server }) => {
  await sendReports(server, 9, 'pin', (await insertTestPin(server)).id);
  const { items } = await getAsModerator(server, '/moderation/actions');
  expect(items).toMatchObject([{ action: 'auto_hide', item: { reportCount: 5 } }]);
});

it.for([
  ['hide', true],
  ['restore', false],
  ['dismiss', false],
])('resolves the reports on %s with isHidden=%s', async ([action, isHidden], { server }) => {
  const { id } = await insertTestPin(server);
  await sendReports(server, 5, 'pin', id);
  const { body } = await sendAction(await createModerator(server), action, 'pin', id);
  expect(body).toMatchObject({ isHidden, isAutoHidden: false, reportCount: 0 });
});

it.for([
  [false, 200],
  [true, 404],
])(
  'answers a restored, reported pin with isEdited=%s with %i',
  async ([isEdited, expectedStatus], { server }) => {
    const author = await server.createUser();
    const { id } = await insertTestPin(server, { authorId: author.id });
    await sendReports(server, 5, 'pin', id);
    await sendAction(await createModerator(server), 'restore', 'pin', id).expect(201);
    if (isEdited) await author.api.patch(`/pins/${id}`).send({ title: 'New title' }).expect(200);
    await sendReports(server, 5, 'pin', id);
    await server.guest.get(`/pins/${id}`).expect(expectedStatus);
  },
);

it.for([
  ['suspend', 'user', 'isAuthorSuspended'],
  ['feature', 'world', 'isFeatured'],
])('applies %s to a %s', async ([action, targetType, field], { server }) => {
  const { id } = await TARGET_FACTORIES[targetType](server);
  const { body } = await sendAction(await createModerator(server), action, targetType, id);
  expect(body[field]).toBe(true);
});

it("shows the reporter's account age", async ({ server }) => {
  const reporter = await server.createUser({ createdAt: subDays(server.clock.now(), 45) });
  await sendReport(reporter, 'pin', (await insertTestPin(server)).id);
  const { items } = await getAsModerator(server, '/moderation/queue');
  expect(items[0].reasons[0].reporterAccountAgesDays).toEqual([45]);
});

it("keeps a moderator's hide on dismiss", async ({ server }) => {
  const moderator = await createModerator(server);
  const pin = await insertTestPin(server);
  await sendAction(moderator, 'hide', 'pin', pin.id).expect(201);
  expect((await sendAction(moderator, 'dismiss', 'pin', pin.id)).body.isHidden).toBe(true);
});

it('returns 400 for an action that does not apply to the target type', async ({ server }) => {
  const user = await server.createUser();
  await sendAction(await createModerator(server), 'hide', 'user', user.id).expect(400);
});

it('returns 403 for an action by a user who is not a moderator', async ({ server }) => {
  const pin = await insertTestPin(server);
  await sendAction(await server.createUser(), 'hide', 'pin', pin.id).expect(403);
});

it('returns 403 for the suspension of a moderator', async ({ server }) => {
  const { id } = await createModerator(server);
  await sendAction(await createModerator(server), 'suspend', 'user', id).expect(403);
});

it('purges only the reports of deleted targets', async ({ server }) => {
  const author = await server.createUser();
  const deletedPin = await insertTestPin(server, { authorId: author.id });
  const keptPin = await insertTestPin(server);
  await sendReports(server, 1, 'pin', deletedPin.id);
  await sendReports(server, 1, 'pin', keptPin.id);
  await author.api.delete(`/pins/${deletedPin.id}`).expect(204);
  await purgeOrphanedReports(server.context);
  expect(await server.database.select().from(reports)).toMatchObject([{ targetId: keptPin.id }]);
});
