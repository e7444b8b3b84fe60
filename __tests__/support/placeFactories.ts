import { randomUUID } from 'node:crypto';
import { DEFAULT_POSITION } from '../../dev/fakes/FakeDevice';
import { createPlace } from '../../src/services/api/generated';

/** Adds a place through the API, by default where the device starts. */
export async function createTestPlace({ client }, fields = {}) {
  const { lat, lng } = { ...DEFAULT_POSITION, ...fields };
  const body = {
    id: randomUUID(),
    name: 'Ben Thanh Market',
    type: 'market',
    ...fields,
    lat,
    lng,
    devicePosition: { lat, lng, accuracyM: 10 },
  };
  return (await createPlace({ client, body })).data;
}
