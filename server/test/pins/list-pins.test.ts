import { subHours, subMinutes } from 'date-fns';
import { describe, expect } from 'vitest';
import { insertTestPin } from '../support/pin-factory.js';
import { BEN_THANH, moveNorth } from '../support/points.js';
import { it, START_TIME } from '../support/test-server.js';
import { getTitles, insertBlock } from './support.js';

const SAIGON_BOX = { southWestGeohash: 'w3gv5', northEastGeohash: 'w3gvs' };

describe('GET /pins', () => {
  it('lists only the live pins of the box', async ({ server }) => {
    await insertTestPin(server, { title: 'Live' });
    await insertTestPin(server, { lat: 21.0285, lng: 105.8522 });
    await insertTestPin(server, { createdAt: subHours(START_TIME, 2) });
    await insertTestPin(server, { status: 'hidden' });
    await insertTestPin(server, { status: 'deleted' });

    const response = await server.guest.get('/pins').query(SAIGON_BOX);

    expect(getTitles(response)).toEqual(['Live']);
  });

  it('continues with older pins after the cursor', async ({ server }) => {
    await insertTestPin(server, { title: 'Older', createdAt: subMinutes(START_TIME, 1) });
    await insertTestPin(server, { title: 'Newer' });
    const { body } = await server.guest.get('/pins').query({ ...SAIGON_BOX, limit: 1 });

    const response = await server.guest
      .get('/pins')
      .query({ ...SAIGON_BOX, cursor: body.nextCursor });

    expect(getTitles(response)).toEqual(['Older']);
  });

  it.for(['categories=food,deal', 'categories=food&categories=deal'])(
    'filters by %s',
    async (filter, { server }) => {
      await insertTestPin(server, { title: 'Bánh mì', category: 'food' });
      await insertTestPin(server, { category: 'traffic' });

      const response = await server.guest.get('/pins').query(SAIGON_BOX).query(filter);

      expect(getTitles(response)).toEqual(['Bánh mì']);
    },
  );

  it('omits the pins of a blocked author', async ({ server }) => {
    const [viewer, author] = [await server.createUser(), await server.createUser()];
    await insertTestPin(server, { authorId: author.id });
    await insertBlock(server, viewer, author);

    const response = await viewer.api.get('/pins').query(SAIGON_BOX);

    expect(getTitles(response)).toEqual([]);
  });

  it('returns 100 pins by id in one page', async ({ server }) => {
    const [, ...requestedPins] = await Promise.all(
      Array.from({ length: 101 }, () => insertTestPin(server)),
    );

    const { body } = await server.guest
      .get('/pins')
      .query({ ids: requestedPins.map((pin) => pin.id) });

    expect(body).toMatchObject({ items: { length: 100 }, nextCursor: null });
  });

  it.for([
    ['no box', {}],
    ['one corner', { southWestGeohash: 'w3gv5' }],
    ['swapped corners', { southWestGeohash: 'w3gvs', northEastGeohash: 'w3gv5' }],
    ['a character outside the geohash alphabet', { ...SAIGON_BOX, southWestGeohash: 'w3gva' }],
    ['101 ids', { ids: Array(101).fill('00000000-0000-4000-8000-000000000000') }],
  ])('returns 400 for %s', async ([, query], { server }) => {
    const response = await server.guest.get('/pins').query(query);

    expect(response.status).toBe(400);
  });
});

describe('GET /pins/duplicates', () => {
  it('lists the live pins of the category within 100 m', async ({ server }) => {
    await insertTestPin(server, { title: 'Duplicate', ...moveNorth(BEN_THANH, 99) });
    await insertTestPin(server, moveNorth(BEN_THANH, 101));
    await insertTestPin(server, { category: 'traffic' });
    await insertTestPin(server, { createdAt: subHours(START_TIME, 2) });

    const response = await server.guest
      .get('/pins/duplicates')
      .query({ ...BEN_THANH, category: 'flooding' });

    expect(getTitles(response)).toEqual(['Duplicate']);
  });
});

describe('GET /me/pins', () => {
  it('lists the own pins of every status but deleted', async ({ server }) => {
    const author = await server.createUser();
    for (const status of ['active', 'expired', 'hidden', 'deleted']) {
      await insertTestPin(server, { authorId: author.id, title: status, status });
    }
    await insertTestPin(server, { title: 'By another user' });

    const response = await author.api.get('/me/pins');

    expect(getTitles(response).sort()).toEqual(['active', 'expired', 'hidden']);
  });
});

describe('GET /pins with a timestamp', () => {
  const EXPIRED_PIN = { title: 'Expired', createdAt: subHours(START_TIME, 2.5) };
  const PAST_QUERY = { ...SAIGON_BOX, timestamp: subHours(START_TIME, 1).toISOString() };

  it('lists the pins that were live then', async ({ server }) => {
    await insertTestPin(server, EXPIRED_PIN);
    await insertTestPin(server, { ...EXPIRED_PIN, status: 'hidden' });
    await insertTestPin(server, { title: 'Live' });

    expect(getTitles(await server.guest.get('/pins').query(PAST_QUERY))).toEqual(['Expired']);
  });

  it("leaves out a blocked user's pin that is still live", async ({ server }) => {
    const viewer = await server.createUser();
    const author = await server.createUser();
    await insertTestPin(server, { createdAt: subHours(START_TIME, 1.5), authorId: author.id });
    await viewer.api.put(`/blocks/${author.id}`).expect(204);

    expect(getTitles(await viewer.api.get('/pins').query(PAST_QUERY))).toEqual([]);
  });

  it('refuses a timestamp beyond 30 days', async ({ server }) => {
    const query = { ...SAIGON_BOX, timestamp: subHours(START_TIME, 31 * 24).toISOString() };

    const response = await server.guest.get('/pins').query(query);

    expect(response.body).toMatchObject({ status: 400, fields: ['timestamp'] });
  });

  it('does not reveal the author of an expired pin through a block', async ({ server }) => {
    const viewer = await server.createUser();
    const author = await server.createUser();
    await insertTestPin(server, { ...EXPIRED_PIN, authorId: author.id });
    await viewer.api.put(`/blocks/${author.id}`).expect(204);

    const response = await viewer.api.get('/pins').query(PAST_QUERY);

    expect(response.body.items).toMatchObject([{ title: 'Expired', authorId: null }]);
  });
});
