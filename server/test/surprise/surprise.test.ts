import { hoursToMilliseconds } from 'date-fns';
import geohash from 'ngeohash';
import { describe, expect } from 'vitest';
import { refreshPlaceActivity } from '../../src/modules/places/places.service.js';
import { insertTestMemory, insertTestPlace } from '../support/place-factory.js';
import { BEN_THANH, moveNorth } from '../support/points.js';
import { it } from '../support/test-server.js';

async function insertActivePlace(server, name, distanceM, memoryCount) {
  const place = await insertTestPlace(server, { name, ...moveNorth(BEN_THANH, distanceM) });
  for (let index = 0; index < memoryCount; index++) await insertTestMemory(server, place);
  await refreshPlaceActivity(server.context);
  return place;
}

async function createExplorerOf(server, place) {
  const user = await server.createUser();
  const cells = [{ cellId: geohash.encode(place.lat, place.lng, 7), day: '2027-01-08' }];
  await user.api.post('/me/explored-cells').send({ cells }).expect(200);
  return user;
}

async function getSuggestion(api, excludeIds = []) {
  const { body } = await api
    .get('/surprise')
    .query({ ...BEN_THANH, excludeIds })
    .expect(200);
  return body.suggestion;
}

describe('GET /surprise', () => {
  it('suggests the most active place within 3 km', async ({ server }) => {
    await insertActivePlace(server, 'Quiet', 200, 1);
    await insertActivePlace(server, 'Busy', 1000, 2);
    await insertActivePlace(server, 'Too far', 3001, 3);

    expect(await getSuggestion(server.guest)).toMatchObject({
      place: { name: 'Busy' },
      reason: { code: 'active', activity7d: 2 },
    });
  });

  it('ignores activity older than 7 days', async ({ server }) => {
    await insertActivePlace(server, 'Busy last week', 200, 3);
    server.clock.advance(hoursToMilliseconds(7 * 24));
    await insertActivePlace(server, 'Busy now', 1000, 1);

    expect(await getSuggestion(server.guest)).toMatchObject({ place: { name: 'Busy now' } });
  });

  it('estimates the walk from the straight line', async ({ server }) => {
    await insertActivePlace(server, 'Park', 1000, 0);

    expect(await getSuggestion(server.guest)).toMatchObject({
      walkingDistanceM: 1300,
      walkingMinutes: 16,
    });
  });

  it('prefers an unexplored place to a busier explored one', async ({ server }) => {
    const user = await createExplorerOf(server, await insertActivePlace(server, 'Busy', 200, 2));
    await insertActivePlace(server, 'Quiet', 1000, 0);

    expect(await getSuggestion(user.api)).toMatchObject({
      place: { name: 'Quiet' },
      reason: { code: 'unexplored' },
    });
  });

  it('falls back to a random place when all are explored', async ({ server }) => {
    const user = await createExplorerOf(server, await insertActivePlace(server, 'Busy', 200, 2));

    expect(await getSuggestion(user.api)).toMatchObject({
      place: { name: 'Busy' },
      reason: { code: 'random' },
    });
  });

  it('returns null when no visible place is nearby', async ({ server }) => {
    await insertTestPlace(server, { status: 'hidden' });

    expect(await getSuggestion(server.guest)).toBeNull();
  });

  it('skips the places of excludeIds', async ({ server }) => {
    const busyPlace = await insertActivePlace(server, 'Busy', 200, 2);
    await insertActivePlace(server, 'Quiet', 1000, 0);

    expect(await getSuggestion(server.guest, [busyPlace.id])).toMatchObject({
      place: { name: 'Quiet' },
      isRepeat: false,
    });
  });

  it('repeats the earliest suggestion when the candidates run out', async ({ server }) => {
    const busyPlace = await insertActivePlace(server, 'Busy', 200, 2);
    const quietPlace = await insertActivePlace(server, 'Quiet', 1000, 0);

    expect(await getSuggestion(server.guest, [quietPlace.id, busyPlace.id])).toMatchObject({
      place: { name: 'Quiet' },
      isRepeat: true,
    });
  });
});
