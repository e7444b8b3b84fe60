import { describe, expect } from 'vitest';
import { buildPinRequest, postTestPin } from '../support/pin-factory.js';
import { insertTestPhotoId, insertTestPlace } from '../support/place-factory.js';
import { BEN_THANH, moveNorth, toDevicePosition } from '../support/points.js';
import { it } from '../support/test-server.js';
import { getUserXp, insertCommunity, insertMembership } from './support.js';

describe('POST /pins', () => {
  it('creates a flooding pin that expires in 2 hours', async ({ server }) => {
    const pin = await postTestPin(await server.createUser());

    expect(pin).toMatchObject({
      category: 'flooding',
      status: 'active',
      createdAt: '2027-01-08T10:00:00.000Z',
      expiresAt: '2027-01-08T12:00:00.000Z',
      shareUrl: `https://quanh.test/p/${pin.id}`,
      isMine: true,
    });
  });

  it('awards 10 XP', async ({ server }) => {
    const author = await server.createUser();

    await postTestPin(author);

    expect(await getUserXp(author)).toBe(10);
  });

  it('returns 401 to a guest', async ({ server }) => {
    const response = await server.guest.post('/pins').send(buildPinRequest());

    expect(response.status).toBe(401);
  });

  it.for([
    [1999, 201],
    [2001, 422],
  ])('answers a device %i m away with %i', async ([distanceM, expectedStatus], { server }) => {
    const author = await server.createUser();
    const devicePosition = toDevicePosition(moveNorth(BEN_THANH, distanceM));

    const response = await author.api.post('/pins').send(buildPinRequest({ devicePosition }));

    expect(response.status).toBe(expectedStatus);
  });

  it.for([
    ['a title of 2 characters after trimming', { title: '  ab  ' }, 'validation_failed', 'title'],
    ['a title of 81 characters', { title: 'a'.repeat(81) }, 'validation_failed', 'title'],
    ['a body of 501 characters', { body: 'a'.repeat(501) }, 'validation_failed', 'body'],
    ['a NUL character', { body: 'a\0b' }, 'validation_failed', 'body'],
    [
      'a depth on a food pin',
      { category: 'food', floodDepth: 'seat' },
      'validation_failed',
      'floodDepth',
    ],
    ['a blocked word', { body: 'Chỗ này lừa đảo' }, 'text_not_allowed', 'body'],
    [
      'an event that has ended',
      { category: 'event', eventAt: '2027-01-08T06:00:00Z' },
      'event_time_invalid',
      'eventAt',
    ],
  ])('refuses %s', async ([, fields, expectedCode, expectedField], { server }) => {
    const author = await server.createUser();

    const { body } = await author.api.post('/pins').send(buildPinRequest(fields));

    expect(body).toMatchObject({ code: expectedCode, fields: [expectedField] });
  });

  it('counts the length of a title after NFC normalization', async ({ server }) => {
    const pin = await postTestPin(await server.createUser(), {
      title: 'ợ'.repeat(80).normalize('NFD'),
    });

    expect(pin.title).toHaveLength(80);
  });

  it('starts the lifetime of an event at eventAt', async ({ server }) => {
    const pin = await postTestPin(await server.createUser(), {
      category: 'event',
      eventAt: '2027-01-15T00:30:00+07:00',
    });

    expect(pin).toMatchObject({
      eventAt: '2027-01-14T17:30:00.000Z',
      expiresAt: '2027-01-14T20:30:00.000Z',
    });
  });

  it('records the flood depth with its time', async ({ server }) => {
    const pin = await postTestPin(await server.createUser(), { floodDepth: 'exhaust' });

    expect(pin).toMatchObject({ floodDepth: 'exhaust', floodDepthAt: '2027-01-08T10:00:00.000Z' });
  });

  it('links the nearest place', async ({ server }) => {
    await insertTestPlace(server, moveNorth(BEN_THANH, 140));
    const nearestPlace = await insertTestPlace(server, moveNorth(BEN_THANH, 60));

    const pin = await postTestPin(await server.createUser());

    expect(pin.placeId).toBe(nearestPlace.id);
  });

  it('links no place beyond 150 m', async ({ server }) => {
    await insertTestPlace(server, moveNorth(BEN_THANH, 151));

    const pin = await postTestPin(await server.createUser());

    expect(pin.placeId).toBeNull();
  });

  it('attaches a photo of the author', async ({ server }) => {
    const author = await server.createUser();
    const photoId = await insertTestPhotoId(server, author.id);

    const pin = await postTestPin(author, { photoId });

    expect(pin.photoUrl).toBe(`https://quanh.test/photos/${photoId}`);
  });

  it('refuses a photo of another user', async ({ server }) => {
    const author = await server.createUser();
    const uploader = await server.createUser();
    const photoId = await insertTestPhotoId(server, uploader.id);

    const { body } = await author.api.post('/pins').send(buildPinRequest({ photoId }));

    expect(body.code).toBe('photo_invalid');
  });

  it('tags a community of the author', async ({ server }) => {
    const author = await server.createUser();
    const { id: communityId } = await insertCommunity(server);
    await insertMembership(server, communityId, author);

    const pin = await postTestPin(author, { communityId });

    expect(pin.communityId).toBe(communityId);
  });

  it('refuses a community that the author has not joined', async ({ server }) => {
    const author = await server.createUser();
    const { id: communityId } = await insertCommunity(server);

    const { body } = await author.api.post('/pins').send(buildPinRequest({ communityId }));

    expect(body.code).toBe('membership_required');
  });
});
