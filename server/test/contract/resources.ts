import { randomUUID } from 'node:crypto';
import { insertTestPin, sendConfirmation } from '../support/pin-factory.js';
import { insertTestPlace } from '../support/place-factory.js';
import { buildFollowRequest } from '../support/social.js';
import {
  buildCheckpoints,
  buildReward,
  buildWorldRequest,
  createRewardWorld,
  unlockCheckpoint,
} from '../support/world-factory.js';

// Each function creates a resource that belongs to `owner`, and returns its id.

async function postResource(user, path, request) {
  const { body } = await user.api.post(path).send(request).expect(201);
  return body.id;
}

export function buildCommunityRequest() {
  return { id: randomUUID(), name: randomUUID(), kind: 'interest' };
}

export async function createPin({ server, owner }) {
  return (await insertTestPin(server, { authorId: owner.id })).id;
}

/** A pin that `caller` has confirmed, unless `caller` is refused. */
export async function createConfirmedPin({ server, owner, caller }) {
  const pin = await insertTestPin(server, { authorId: owner.id });
  if (caller) await sendConfirmation(caller, pin);
  return pin.id;
}

export async function createPlace({ server, owner }) {
  return (await insertTestPlace(server, { creatorId: owner.id })).id;
}

export async function createComment(scenario) {
  const path = `/pins/${await createPin(scenario)}/comments`;
  return postResource(scenario.owner, path, { id: randomUUID(), body: 'Still deep' });
}

export async function createMemory(scenario) {
  const path = `/places/${await createPlace(scenario)}/memories`;
  return postResource(scenario.owner, path, { id: randomUUID(), text: 'Tết 1998' });
}

export function createFollow({ owner }) {
  return postResource(owner, '/follows', buildFollowRequest());
}

export function createCommunity({ owner }) {
  return postResource(owner, '/communities', buildCommunityRequest());
}

async function saveWorld(owner) {
  const worldId = await postResource(owner, '/worlds', buildWorldRequest());
  const { body } = await owner.api
    .put(`/worlds/${worldId}/checkpoints`)
    .send({ checkpoints: buildCheckpoints([{ reward: buildReward() }, {}]) })
    .expect(200);
  return body;
}

async function publishWorld(owner) {
  const world = await saveWorld(owner);
  await owner.api.post(`/worlds/${world.id}/publish`).expect(200);
  return world;
}

export async function createWorld({ owner }) {
  return (await publishWorld(owner)).id;
}

export async function createReward({ owner }) {
  return (await saveWorld(owner)).checkpoints[0].reward.id;
}

/** The first checkpoint of a World that `caller` has started, unless `caller` is refused. */
export async function createCheckpoint({ owner, caller }) {
  const world = await publishWorld(owner);
  await caller?.api.post(`/worlds/${world.id}/start`);
  return world.checkpoints[0].id;
}

export async function createWalletItem({ server, owner }) {
  const world = await createRewardWorld(server);
  await owner.api.post(`/worlds/${world.id}/start`).expect(200);
  const { body } = await unlockCheckpoint(owner, world.checkpoints[0]).expect(200);
  return body.reward.id;
}
