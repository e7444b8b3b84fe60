import { randomUUID } from 'node:crypto';
import {
  buildAppleRequest,
  createImage,
  requestCode,
  uploadTestPhoto,
} from '../support/account-helpers.js';
import { DISTRICT_BOUNDS, STREET_TILE } from '../support/map.js';
import { buildPinRequest } from '../support/pin-factory.js';
import { buildPlaceRequest } from '../support/place-factory.js';
import { BEN_THANH, toDevicePosition } from '../support/points.js';
import { buildFollowRequest } from '../support/social.js';
import {
  buildCheckpoints,
  buildReward,
  buildWorldRequest,
  CORRECT_ANSWER,
} from '../support/world-factory.js';
import * as resources from './resources.js';

const devicePosition = toDevicePosition(BEN_THANH);
const POINT_REQUEST = { query: BEN_THANH };
const BOUNDS_REQUEST = { query: DISTRICT_BOUNDS };

/** A request whose path parameter `id` is that of a new resource. */
function addressResource(createResource, buildBody = () => undefined) {
  return async (scenario) => ({
    params: { id: await createResource(scenario) },
    body: buildBody(),
  });
}

function generateEmail() {
  return `${randomUUID()}@quanh.test`;
}

async function buildPinTarget(scenario) {
  return { targetType: 'pin', targetId: await resources.createPin(scenario) };
}

/** The operations that need input. A builder receives `{ server, owner, caller }`. */
const REQUEST_BUILDERS = {
  getTile: () => ({ params: { z: 16, x: 52191, y: 30795 } }),
  streamEvents: () => ({ query: { tiles: STREET_TILE } }),
  getHeatmap: () => BOUNDS_REQUEST,
  getActivityHistogram: () => BOUNDS_REQUEST,
  listHazards: () => POINT_REQUEST,
  getFloodHistory: () => POINT_REQUEST,
  listPulse: () => POINT_REQUEST,

  listPins: () => ({ query: { southWestGeohash: 'w3gv', northEastGeohash: 'w3gv' } }),
  listDuplicatePins: () => ({ query: { ...BEN_THANH, category: 'flooding' } }),
  createPin: () => ({ body: buildPinRequest() }),
  getPin: addressResource(resources.createPin),
  updatePin: addressResource(resources.createPin, () => ({ title: 'Edited', devicePosition })),
  deletePin: addressResource(resources.createPin),
  endPin: addressResource(resources.createPin),
  confirmPin: addressResource(resources.createPin, () => ({ devicePosition })),
  setFloodDepth: addressResource(resources.createConfirmedPin, () => ({ floodDepth: 'seat' })),
  votePinGone: addressResource(resources.createPin, () => ({ devicePosition })),
  createComment: addressResource(resources.createPin, () => ({ id: randomUUID(), body: 'Deep' })),
  listComments: addressResource(resources.createPin),
  deleteComment: addressResource(resources.createComment),

  async uploadPhoto() {
    const rawBody = new FormData();
    rawBody.set('photo', new Blob([await createImage().jpeg().toBuffer()]), 'a.jpg');
    return { rawBody };
  },
  getPhoto: addressResource(({ owner }) => uploadTestPhoto(owner)),
  requestSignInCode: () => ({ body: { email: generateEmail() } }),
  async verifySignInCode({ server }) {
    const email = generateEmail();
    const code = await requestCode(server, { email });
    return { body: { email, code, signUp: { displayName: 'Lan' } } };
  },
  signInWithApple: async ({ server }) => ({ body: await buildAppleRequest(server) }),
  updateMe: () => ({ body: { displayName: 'Lan' } }),
  getLegalDocument: () => ({ params: { document: 'terms' } }),
  createDiagnostic: () => ({
    body: {
      errorName: 'TypeError',
      appVersion: '1.0.0',
      platform: 'ios',
      frames: [{ line: 1, column: 1 }],
    },
  }),

  listPlaces: () => BOUNDS_REQUEST,
  createPlace: () => ({ body: buildPlaceRequest({ name: randomUUID() }) }),
  getNearestPlace: () => POINT_REQUEST,
  listDuplicatePlaces: () => ({ query: { ...BEN_THANH, name: 'Market' } }),
  getPlace: addressResource(resources.createPlace),
  listPlacePins: addressResource(resources.createPlace),
  listMemories: addressResource(resources.createPlace),
  createMemory: addressResource(resources.createPlace, () => ({ id: randomUUID(), text: 'Tết' })),
  deleteMemory: addressResource(resources.createMemory),
  async searchMap(scenario) {
    await Promise.all([resources.createPlace(scenario), resources.createPin(scenario)]);
    return { query: { ...BEN_THANH, query: 'market' } };
  },
  getSurprise: () => POINT_REQUEST,
  updatePresence: () => ({ body: BEN_THANH }),
  getRadar: () => POINT_REQUEST,
  addExploredCells: () => ({ body: { cells: [{ cellId: 'w3gvk1t', day: '2027-01-08' }] } }),

  listWorlds: () => POINT_REQUEST,
  createWorld: () => ({ body: buildWorldRequest() }),
  getWorld: addressResource(resources.createWorld),
  updateWorld: addressResource(resources.createWorld, () => ({ title: 'Edited' })),
  deleteWorld: addressResource(resources.createWorld),
  getEditorWorld: addressResource(resources.createWorld),
  publishWorld: addressResource(resources.createWorld),
  unpublishWorld: addressResource(resources.createWorld),
  saveCheckpoints: addressResource(resources.createWorld, () => ({
    checkpoints: buildCheckpoints([{ reward: buildReward() }, {}]),
  })),
  startWorld: addressResource(resources.createWorld),
  unlockCheckpoint: addressResource(resources.createCheckpoint, () => ({
    devicePosition,
    answer: CORRECT_ANSWER,
  })),
  getWalletItem: addressResource(resources.createWalletItem),
  redeemWalletItem: addressResource(resources.createWalletItem),
  createShopLink: addressResource(resources.createReward),
  revokeShopLink: addressResource(resources.createReward),

  createFollow: () => ({ body: buildFollowRequest() }),
  getFollow: addressResource(resources.createFollow),
  updateFollow: addressResource(resources.createFollow, () => ({ label: 'Work' })),
  deleteFollow: addressResource(resources.createFollow),
  listFollowPins: addressResource(resources.createFollow),
  markNotificationsRead: () => ({ body: {} }),
  updateNotificationSettings: () => ({ body: { areas: false } }),
  registerPushToken: () => ({ body: { token: randomUUID(), platform: 'ios' } }),
  unregisterPushToken: () => ({ body: { token: randomUUID() } }),
  createCommunity: () => ({ body: resources.buildCommunityRequest() }),
  getCommunity: addressResource(resources.createCommunity),
  joinCommunity: addressResource(resources.createCommunity),
  leaveCommunity: addressResource(resources.createCommunity),
  listCommunityPins: addressResource(resources.createCommunity),

  createReport: async (scenario) => ({
    body: { id: randomUUID(), reason: 'spam', ...(await buildPinTarget(scenario)) },
  }),
  getModerationItem: async (scenario) => ({ params: await buildPinTarget(scenario) }),
  createModerationAction: async (scenario) => ({
    body: { id: randomUUID(), action: 'hide', ...(await buildPinTarget(scenario)) },
  }),
  blockUser: addressResource(({ owner }) => owner.id),
  unblockUser: addressResource(({ owner }) => owner.id),
};

/** Builds a request by `caller`, who is null for a guest, on new resources of `owner`. */
export async function buildValidRequest(operation, scenario) {
  const request = await REQUEST_BUILDERS[operation.operationId]?.(scenario);
  return { token: scenario.caller?.token, ...request };
}
