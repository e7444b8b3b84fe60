import { randomUUID } from 'node:crypto';
import { memories, places } from '../../src/db/schema/places.js';
import { photos } from '../../src/db/schema/users.js';
import { BEN_THANH, toDevicePosition } from './points.js';

const DEFAULT_PLACE = { name: 'Ben Thanh Market', type: 'market', ...BEN_THANH };

/** The body of `POST /places`, sent from the place's own point. */
export function buildPlaceRequest(fields = {}) {
  const place = { id: randomUUID(), ...DEFAULT_PLACE, ...fields };
  return { devicePosition: toDevicePosition(place), ...place };
}

export async function insertTestPlace(server, fields = {}) {
  const [row] = await server.database
    .insert(places)
    .values({ ...DEFAULT_PLACE, source: 'import', createdAt: server.clock.now(), ...fields })
    .returning();
  return row;
}

export async function insertTestMemory(server, place, fields = {}) {
  const [row] = await server.database
    .insert(memories)
    .values({
      id: randomUUID(),
      placeId: place.id,
      text: 'Chè at stall 1154',
      createdAt: server.clock.now(),
      ...fields,
    })
    .returning();
  return row;
}

/** Inserts the row of a photo, without its file, and returns its id. */
export async function insertTestPhotoId(server, uploaderId = null) {
  const id = randomUUID();
  await server.database.insert(photos).values({ id, uploaderId, createdAt: server.clock.now() });
  return id;
}
