import { randomUUID } from 'node:crypto';
import { comments } from '../../src/db/schema/pins.js';
import { memories, places } from '../../src/db/schema/places.js';
import { unlocks } from '../../src/db/schema/wallet.js';
import { checkpoints, worlds } from '../../src/db/schema/worlds.js';
import { BEN_THANH } from './points.js';

/** Inserts a row directly, with a new id and the clock's time where the table has them. */
export async function insertRow({ database, clock }, table, fields) {
  const values = { id: randomUUID(), createdAt: clock.now(), ...fields };
  const [row] = await database.insert(table).values(values).returning();
  return row;
}

export function insertCommentRow(server, fields) {
  return insertRow(server, comments, { body: 'Still deep', ...fields });
}

export async function insertMemoryRow(server, fields, placeFields = {}) {
  const place = await insertRow(server, places, {
    name: 'Chợ Bến Thành',
    type: 'market',
    source: 'import',
    ...BEN_THANH,
    ...placeFields,
  });
  return insertRow(server, memories, { placeId: place.id, text: 'Tết 1998', ...fields });
}

export function insertWorldRow(server, fields) {
  return insertRow(server, worlds, {
    title: 'Old Saigon',
    description: 'A walk',
    locale: 'en',
    status: 'published',
    ...fields,
  });
}

export function insertCheckpointRow(server, fields) {
  return insertRow(server, checkpoints, {
    order: 1,
    title: 'The clock',
    ...BEN_THANH,
    radiusM: 50,
    story: 'Look up',
    puzzleType: 'photo',
    prompt: 'Photograph the clock',
    ...fields,
  });
}

export async function insertUnlockRow(server, fields) {
  const world = await insertWorldRow(server, {});
  const checkpoint = await insertCheckpointRow(server, { worldId: world.id });
  return insertRow(server, unlocks, { checkpointId: checkpoint.id, ...fields });
}
