import { randomUUID } from 'node:crypto';
import { pins } from '../../src/db/schema/pins.js';
import { calculateExpiresAt } from '../../src/modules/pins/pins.rules.js';
import { BEN_THANH, moveNorth, toDevicePosition } from './points.js';

const DEFAULT_PIN = { category: 'flooding', title: 'Lê Lợi is under water', ...BEN_THANH };

/** The body of `POST /pins`, sent from the pin's own point. */
export function buildPinRequest(fields = {}) {
  const pin = { id: randomUUID(), ...DEFAULT_PIN, ...fields };
  return { devicePosition: toDevicePosition(pin), ...pin };
}

/** Inserts a pin directly, with no rule check, XP or notification. */
export async function insertTestPin(server, fields = {}) {
  const pin = {
    id: randomUUID(),
    ...DEFAULT_PIN,
    createdAt: server.clock.now(),
    eventAt: null,
    confirmCount: 0,
    ...fields,
  };
  const [row] = await server.database
    .insert(pins)
    .values({ expiresAt: calculateExpiresAt(pin), lastActivityAt: pin.createdAt, ...pin })
    .returning();
  return row;
}

/** Posts a pin as `user` and returns the response body. */
export async function postTestPin(user, fields = {}) {
  const { body } = await user.api.post('/pins').send(buildPinRequest(fields)).expect(201);
  return body;
}

/** Sends "I see it too" from `distanceM` north of the pin. */
export function sendConfirmation(user, pin, { distanceM = 0, ...fields } = {}) {
  const devicePosition = toDevicePosition(moveNorth(pin, distanceM));
  return user.api.post(`/pins/${pin.id}/confirmations`).send({ devicePosition, ...fields });
}

/** Sends "It's gone" from `distanceM` north of the pin. */
export function sendGoneVote(user, pin, { distanceM = 0 } = {}) {
  const devicePosition = toDevicePosition(moveNorth(pin, distanceM));
  return user.api.post(`/pins/${pin.id}/gone-votes`).send({ devicePosition });
}

export function sendComment(user, pin, fields = {}) {
  return user.api
    .post(`/pins/${pin.id}/comments`)
    .send({ id: randomUUID(), body: 'Nước đang rút', ...fields });
}
