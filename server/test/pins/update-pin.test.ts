import { hoursToMilliseconds } from 'date-fns';
import { describe, expect } from 'vitest';
import { insertTestPin } from '../support/pin-factory.js';
import { insertTestPhotoId } from '../support/place-factory.js';
import { BEN_THANH, moveNorth, toDevicePosition } from '../support/points.js';
import { it, START_TIME } from '../support/test-server.js';
import { insertCommunity } from './support.js';

/** Inserts a pin with `pinFields`, then sends `changes` as its author. */
async function patchOwnPin(server, pinFields, changes) {
  const author = await server.createUser();
  const pin = await insertTestPin(server, { authorId: author.id, ...pinFields });
  const { body } = await author.api.patch(`/pins/${pin.id}`).send(changes);
  return body;
}

describe('PATCH /pins/{id}', () => {
  it('changes the text of a confirmed pin and marks it edited', async ({ server }) => {
    const pin = await patchOwnPin(
      server,
      { confirmCount: 1, body: 'Right lane' },
      { title: 'Deeper now' },
    );

    expect(pin).toMatchObject({
      title: 'Deeper now',
      body: 'Right lane',
      editedAt: '2027-01-08T10:00:00.000Z',
    });
  });

  it('does not mark a pin edited when no value differs', async ({ server }) => {
    const pin = await patchOwnPin(
      server,
      { confirmCount: 1 },
      { category: 'flooding', eventAt: null, ...BEN_THANH },
    );

    expect(pin.editedAt).toBeNull();
  });

  it('changes floodDepth and sets floodDepthAt', async ({ server }) => {
    const pin = await patchOwnPin(server, { floodDepth: 'ankle' }, { floodDepth: 'seat' });

    expect(pin).toMatchObject({ floodDepth: 'seat', floodDepthAt: '2027-01-08T10:00:00.000Z' });
  });

  it('refuses floodDepth for another category', async ({ server }) => {
    const problem = await patchOwnPin(server, { category: 'food' }, { floodDepth: 'seat' });

    expect(problem).toMatchObject({ code: 'validation_failed', fields: ['floodDepth'] });
  });

  it('refuses a community that the author has not joined', async ({ server }) => {
    const { id: communityId } = await insertCommunity(server);

    const problem = await patchOwnPin(server, {}, { communityId });

    expect(problem.code).toBe('membership_required');
  });

  it('removes the photo for photoId=null', async ({ server }) => {
    const photoId = await insertTestPhotoId(server);

    const pin = await patchOwnPin(server, { photoId }, { photoId: null });

    expect(pin.photoUrl).toBeNull();
  });

  it('recalculates the expiry for a new category', async ({ server }) => {
    const pin = await patchOwnPin(server, {}, { category: 'alert' });

    expect(pin.expiresAt).toBe('2027-01-08T16:00:00.000Z');
  });

  it('clears the depth when the category is no longer flooding', async ({ server }) => {
    const pin = await patchOwnPin(
      server,
      { floodDepth: 'seat', floodDepthAt: START_TIME },
      { category: 'traffic' },
    );

    expect(pin).toMatchObject({ floodDepth: null, floodDepthAt: null });
  });

  it('moves the pin within 2 km of the device', async ({ server }) => {
    const pin = await patchOwnPin(
      server,
      {},
      { lat: 10.78, devicePosition: toDevicePosition(BEN_THANH) },
    );

    expect(pin).toMatchObject({ lat: 10.78, lng: 106.69801 });
  });

  it.for([
    ['a category after a confirmation', { confirmCount: 1 }, { category: 'alert' }, 'pin_locked'],
    ['a point after a confirmation', { confirmCount: 1 }, { lat: 10.773 }, 'pin_locked'],
    [
      'a time after a confirmation',
      { confirmCount: 1 },
      { eventAt: '2027-01-08T11:00:00Z' },
      'pin_locked',
    ],
    ['a point without devicePosition', {}, { lat: 10.773 }, 'validation_failed'],
    [
      'a point beyond 2 km',
      {},
      { ...moveNorth(BEN_THANH, 2001), devicePosition: toDevicePosition(BEN_THANH) },
      'distance_exceeded',
    ],
    ['a time after the expiry', {}, { eventAt: '2027-01-08T13:00:00Z' }, 'event_time_invalid'],
    ['a blocked word', {}, { title: 'A scam here' }, 'text_not_allowed'],
    ['an unknown photo', {}, { photoId: '00000000-0000-4000-8000-000000000000' }, 'photo_invalid'],
    ['a deleted pin', { status: 'deleted' }, { title: 'Deeper now' }, 'not_found'],
  ])('refuses %s', async ([, pinFields, changes, expectedCode], { server }) => {
    const problem = await patchOwnPin(server, pinFields, changes);

    expect(problem.code).toBe(expectedCode);
  });

  it('refuses an expired pin', async ({ server }) => {
    server.clock.advance(hoursToMilliseconds(2));

    const problem = await patchOwnPin(server, { createdAt: START_TIME }, { category: 'food' });

    expect(problem.code).toBe('pin_expired');
  });

  it('returns 403 to another user', async ({ server }) => {
    const author = await server.createUser();

    const problem = await patchOwnPin(server, { authorId: author.id }, { title: 'Deeper now' });

    expect(problem.status).toBe(403);
  });
});
