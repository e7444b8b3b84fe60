import sharp from 'sharp';
import { expect } from 'vitest';
import { DISTRICT_BOUNDS, STREET_TILE, waitUntil } from '../support/map.js';
import { insertTestPin } from '../support/pin-factory.js';
import { BEN_THANH } from '../support/points.js';
import { sendReports } from '../support/social.js';
import { it, START_TIME } from '../support/test-server.js';

it.for([
  ['tiles', `/tiles/${STREET_TILE}`, {}, 'flooding'],
  ['Time Machine', `/tiles/${STREET_TILE}`, { timestamp: START_TIME.toISOString() }, 'flooding'],
  ['the list', '/pins', { southWestGeohash: 'w3g0', northEastGeohash: 'w3gz' }, 'flooding'],
  ['Pulse', '/pulse', BEN_THANH, 'flooding'],
  ['search', '/search', { ...BEN_THANH, query: 'under water' }, 'flooding'],
  ['the heatmap', '/heatmap', DISTRICT_BOUNDS, '"weight"'],
  ['the share page', '/p/{id}', {}, 'under water'],
])('removes a pin with five reports from %s', async ([, path, query, pinText], { server }) => {
  const { id } = await insertTestPin(server);
  const readText = async () => (await server.guest.get(path.replace('{id}', id)).query(query)).text;
  expect(await readText()).toContain(pinText);
  await sendReports(server, 5, 'pin', id);
  await waitUntil(async () => expect(await readText()).not.toContain(pinText));
});

it('removes a pin with five reports from its photo URL', async ({ server }) => {
  const author = await server.createUser();
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const { body: photo } = await author.api
    .post('/photos')
    .attach('photo', image, 'photo.jpg')
    .expect(201);
  const pin = await insertTestPin(server, { authorId: author.id, photoId: photo.id });
  await server.guest.get(`/photos/${photo.id}`).expect(200);
  await sendReports(server, 5, 'pin', pin.id);
  await server.guest.get(`/photos/${photo.id}`).expect(404);
});
