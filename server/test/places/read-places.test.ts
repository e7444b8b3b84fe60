import { hoursToMilliseconds } from 'date-fns';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { confirmations } from '../../src/db/schema/pins.js';
import { insertTestPin } from '../support/pin-factory.js';
import { insertTestMemory, insertTestPhotoId, insertTestPlace } from '../support/place-factory.js';
import { BEN_THANH, moveNorth } from '../support/points.js';
import { it } from '../support/test-server.js';

const CENTRAL_BOUNDS = { west: 106.69, south: 10.77, east: 106.71, north: 10.78 };

describe('GET /places', () => {
  it('lists the visible places in the bounds by activity, then by type', async ({ server }) => {
    await insertTestPlace(server, { name: 'Quiet café', type: 'cafe' });
    await insertTestPlace(server, { name: 'Quiet temple', type: 'temple' });
    await insertTestPlace(server, { name: 'Busy café', type: 'cafe', activity7d: 4 });
    await insertTestPlace(server, { name: 'Hidden', status: 'hidden' });
    await insertTestPlace(server, { name: 'Outside', lat: 10.79 });

    const { body } = await server.guest.get('/places').query(CENTRAL_BOUNDS).expect(200);

    expect(body.items.map((place) => place.name)).toEqual([
      'Busy café',
      'Quiet temple',
      'Quiet café',
    ]);
  });

  it('returns at most 80 markers', async ({ server }) => {
    await Promise.all(range(81).map(() => insertTestPlace(server)));

    const { body } = await server.guest.get('/places').query(CENTRAL_BOUNDS).expect(200);

    expect(body.items).toHaveLength(80);
  });
});

describe('GET /places/nearest', () => {
  it('returns the nearest visible place', async ({ server }) => {
    await insertTestPlace(server, { name: 'Hidden', status: 'hidden' });
    await insertTestPlace(server, { name: 'Far', ...moveNorth(BEN_THANH, 140) });
    await insertTestPlace(server, { name: 'Near', ...moveNorth(BEN_THANH, 60) });

    const { body } = await server.guest.get('/places/nearest').query(BEN_THANH).expect(200);

    expect(body.place).toMatchObject({ name: 'Near', distanceM: expect.closeTo(60) });
  });

  it('returns null beyond 150 m', async ({ server }) => {
    await insertTestPlace(server, moveNorth(BEN_THANH, 151));

    const { body } = await server.guest.get('/places/nearest').query(BEN_THANH).expect(200);

    expect(body).toEqual({ place: null });
  });
});

describe('GET /places/{id}', () => {
  it('counts the pins, confirmations and memories of the last 7 days', async ({ server }) => {
    const place = await insertTestPlace(server);
    await insertTestMemory(server, place);
    const oldPin = await insertTestPin(server, { placeId: place.id, category: 'food' });
    server.clock.advance(hoursToMilliseconds(7 * 24));
    await server.database
      .insert(confirmations)
      .values({ pinId: oldPin.id, createdAt: server.clock.now() });
    await insertTestPin(server, { placeId: place.id });
    await insertTestMemory(server, place);

    const { body } = await server.guest.get(`/places/${place.id}`).expect(200);

    expect(body.activity7d).toBe(3);
  });

  it('does not count hidden or deleted content', async ({ server }) => {
    const place = await insertTestPlace(server);
    await insertTestPin(server, { placeId: place.id, status: 'deleted' });
    await insertTestPin(server, { placeId: place.id, status: 'hidden' });
    await insertTestMemory(server, place, { status: 'hidden' });

    const { body } = await server.guest.get(`/places/${place.id}`).expect(200);

    expect(body).toMatchObject({ activity7d: 0, memoryCount: 0 });
  });

  it('uses the photo of the latest visible memory that has one', async ({ server }) => {
    const place = await insertTestPlace(server);
    await insertTestMemory(server, place, { photoId: await insertTestPhotoId(server) });
    server.clock.advance(1000);
    const { photoId } = await insertTestMemory(server, place, {
      photoId: await insertTestPhotoId(server),
    });
    server.clock.advance(1000);
    await insertTestMemory(server, place, {
      photoId: await insertTestPhotoId(server),
      status: 'hidden',
    });
    await insertTestMemory(server, place);

    const { body } = await server.guest.get(`/places/${place.id}`).expect(200);

    expect(body.photoUrl).toBe(`https://quanh.test/photos/${photoId}`);
  });

  it.for([
    [57.64911, 10.40744, 'u4pruyd'],
    [-25.382708, -49.265506, '6gkzwgj'],
  ])('gives lat=%d lng=%d the geohash %s', async ([lat, lng, geohash], { server }) => {
    const place = await insertTestPlace(server, { lat, lng });

    const { body } = await server.guest.get(`/places/${place.id}`).expect(200);

    expect(body.geohash).toBe(geohash);
  });

  it('returns 404 to a guest for a hidden place', async ({ server }) => {
    const place = await insertTestPlace(server, { status: 'hidden' });

    const { body } = await server.guest.get(`/places/${place.id}`);

    expect(body).toMatchObject({ status: 404, code: 'not_found' });
  });

  it('shows a hidden place to its creator, marked as hidden', async ({ server }) => {
    const creator = await server.createUser();
    const place = await insertTestPlace(server, { status: 'hidden', creatorId: creator.id });

    const { body } = await creator.api.get(`/places/${place.id}`).expect(200);

    expect(body).toMatchObject({ status: 'hidden', isMine: true });
  });
});

describe('GET /places/{id}/pins', () => {
  it('lists a pin 22 m away in another geohash cell', async ({ server }) => {
    const place = await insertTestPlace(server, { lat: 10.7725, lng: 106.6991 });
    const pin = await insertTestPin(server, { lat: 10.7725, lng: 106.6993 });

    const { body } = await server.guest.get(`/places/${place.id}/pins`).expect(200);

    expect(body.items).toMatchObject([{ id: pin.id }]);
  });

  it('omits a pin beyond 150 m', async ({ server }) => {
    const place = await insertTestPlace(server);
    await insertTestPin(server, moveNorth(place, 151));

    const { body } = await server.guest.get(`/places/${place.id}/pins`).expect(200);

    expect(body.items).toEqual([]);
  });
});
