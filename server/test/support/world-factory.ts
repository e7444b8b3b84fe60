import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { worlds } from '../../src/db/schema/worlds.js';
import { BEN_THANH, moveNorth, toDevicePosition } from './points.js';

export const CORRECT_ANSWER = { optionIndex: 1 };
export const WRONG_ANSWER = { optionIndex: 0 };

export function buildWorldRequest(fields = {}) {
  return {
    id: randomUUID(),
    title: 'Market walk',
    description: 'Two stops.',
    locale: 'en',
    ...fields,
  };
}

export function buildReward(fields = {}) {
  return {
    shopName: 'Cà Phê Hẻm Nhỏ',
    offer: 'One free coffee',
    quantity: 5,
    validUntil: '2027-01-31',
    ...fields,
  };
}

/** One checkpoint for each entry of `fieldsList`, 200 m apart, solved by `CORRECT_ANSWER`. */
export function buildCheckpoints(fieldsList = [{}, {}]) {
  return fieldsList.map((fields, index) => ({
    id: randomUUID(),
    title: `Title ${index + 1}`,
    ...moveNorth(BEN_THANH, index * 200),
    radiusM: 50,
    story: `Story ${index + 1}`,
    puzzle: {
      type: 'choice',
      prompt: `Prompt ${index + 1}`,
      options: ['No', 'Yes'],
      correctIndex: 1,
    },
    ...fields,
  }));
}

export function saveCheckpoints(world, checkpoints) {
  return world.creator.api.put(`/worlds/${world.id}/checkpoints`).send({ checkpoints });
}

/** Returns the World's `id`, its new `creator`, and its `checkpoints` as they were sent. */
export async function createDraftWorld(server, checkpointFields = [{}, {}], worldFields = {}) {
  const creator = await server.createUser({ displayName: 'Thảo' });
  const request = buildWorldRequest(worldFields);
  const world = { id: request.id, creator, checkpoints: buildCheckpoints(checkpointFields) };
  await creator.api.post('/worlds').send(request).expect(201);
  await saveCheckpoints(world, world.checkpoints).expect(200);
  return world;
}

export async function createPublishedWorld(server, checkpointFields = [{}, {}], worldFields = {}) {
  const world = await createDraftWorld(server, checkpointFields, worldFields);
  await world.creator.api.post(`/worlds/${world.id}/publish`).expect(200);
  return world;
}

/** A published World whose first checkpoint has a reward. */
export function createRewardWorld(server, rewardFields = {}) {
  return createPublishedWorld(server, [{ reward: buildReward(rewardFields) }, {}]);
}

export async function getEditorWorld(world) {
  const { body } = await world.creator.api.get(`/worlds/${world.id}/editor`).expect(200);
  return body;
}

export function updateWorldRow(server, world, changes) {
  return server.database.update(worlds).set(changes).where(eq(worlds.id, world.id));
}

/** A new user who has started `world`. */
export async function createPlayer(server, world) {
  const player = await server.createUser();
  await player.api.post(`/worlds/${world.id}/start`).expect(200);
  return player;
}

/** Sends the correct answer from the checkpoint's own point, unless `fields` says otherwise. */
export function unlockCheckpoint(player, checkpoint, fields = {}) {
  return player.api
    .post(`/checkpoints/${checkpoint.id}/unlock`)
    .send({ devicePosition: toDevicePosition(checkpoint), answer: CORRECT_ANSWER, ...fields });
}

/** Returns a World, a player who has earned its reward, and that Wallet `item`. */
export async function createHeldReward(server, rewardFields = {}) {
  const world = await createRewardWorld(server, rewardFields);
  const player = await createPlayer(server, world);
  const { body } = await unlockCheckpoint(player, world.checkpoints[0]).expect(200);
  return { world, player, item: body.reward };
}
