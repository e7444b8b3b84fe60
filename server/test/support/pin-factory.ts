import { randomUUID } from 'node:crypto';
import { pins } from '../../src/db/schema/pins.js';
import { calculateExpiresAt } from '../../src/modules/pins/pins.rules.js';
import { BEN_THANH, toDevicePosition } from './points.js';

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
