import { DEFAULT_POSITION } from '../../dev/fakes/FakeDevice';
import { getPin, listPulse } from '../../src/services/api/generated';

export async function fetchPin(client, { id }) {
  return (await getPin({ client, path: { id } })).data;
}

export async function findSeededPin({ client }, title) {
  const { lat, lng } = DEFAULT_POSITION;
  const { data } = await listPulse({ client, query: { lat, lng } });
  return data.items.find(({ pin }) => pin.title === title).pin;
}
