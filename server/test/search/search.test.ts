import { hoursToMilliseconds } from 'date-fns';
import { describe, expect } from 'vitest';
import { blocks } from '../../src/db/schema/blocks.js';
import { insertTestPin } from '../support/pin-factory.js';
import { insertTestPlace } from '../support/place-factory.js';
import { BEN_THANH, moveNorth } from '../support/points.js';
import { it } from '../support/test-server.js';

async function searchNames(api, query) {
  const { body } = await api
    .get('/search')
    .query({ query, ...BEN_THANH })
    .expect(200);
  return [...body.places.map((place) => place.name), ...body.pins.map((pin) => pin.title)];
}

describe('GET /search', () => {
  it.for([
    ['cho ben thanh', 'Chợ Bến Thành'],
    ['CHỢ  BẾN'.normalize('NFD'), 'Chợ Bến Thành'],
    ['dinh doc lap', 'Dinh Độc Lập'],
    ['Ðộc', 'Dinh Độc Lập'],
    ['cho ben tahnh', 'Chợ Bến Thành'],
    ['higlands', 'Highlands Coffee'],
  ])('matches "%s" to %s', async ([query, name], { server }) => {
    await insertTestPlace(server, { name });
    await insertTestPlace(server, { name: 'Opera House' });

    expect(await searchNames(server.guest, query)).toEqual([name]);
  });

  it('matches the Vietnamese name of a place', async ({ server }) => {
    await insertTestPlace(server, { name: 'Opera House', nameVi: 'Nhà hát Thành phố' });

    expect(await searchNames(server.guest, 'nha hat')).toEqual(['Opera House']);
  });

  it('omits similar pins when a place matches as typed', async ({ server }) => {
    await insertTestPlace(server, { name: 'Chợ Bến Thành' });
    await insertTestPin(server, { title: 'Ngập ở Bình Thạnh' });

    expect(await searchNames(server.guest, 'ben thanh')).toEqual(['Chợ Bến Thành']);
  });

  it('ranks equal matches by distance', async ({ server }) => {
    await insertTestPlace(server, { name: 'Highlands A', ...moveNorth(BEN_THANH, 900) });
    await insertTestPlace(server, { name: 'Highlands B', ...moveNorth(BEN_THANH, 200) });

    expect(await searchNames(server.guest, 'highlands')).toEqual(['Highlands B', 'Highlands A']);
  });

  it('ranks a whole name above a nearer partial match', async ({ server }) => {
    await insertTestPlace(server, { name: 'Quán gần Chợ Cũ' });
    await insertTestPlace(server, { name: 'Chợ Cũ', ...moveNorth(BEN_THANH, 500) });

    expect(await searchNames(server.guest, 'cho cu')).toEqual(['Chợ Cũ', 'Quán gần Chợ Cũ']);
  });

  it.for(['%', '％', '_', '\\'])('treats %s as text', async (character, { server }) => {
    await insertTestPin(server, { title: `Giảm 50${character}` });
    await insertTestPin(server, { title: 'Giảm 500 nghìn' });

    expect(await searchNames(server.guest, character)).toEqual([`Giảm 50${character}`]);
  });

  it('ranks pins by distance instead of age', async ({ server }) => {
    await insertTestPin(server, { title: 'Ngập gần' });
    server.clock.advance(1000);
    await insertTestPin(server, { title: 'Ngập xa', ...moveNorth(BEN_THANH, 800) });

    expect(await searchNames(server.guest, 'ngap')).toEqual(['Ngập gần', 'Ngập xa']);
  });

  it('omits expired pins', async ({ server }) => {
    await insertTestPin(server, { title: 'Ngập sâu' });
    server.clock.advance(hoursToMilliseconds(2));

    expect(await searchNames(server.guest, 'ngap')).toEqual([]);
  });

  it('omits hidden places and pins', async ({ server }) => {
    await insertTestPlace(server, { name: 'Bến Thành', status: 'hidden' });
    await insertTestPin(server, { title: 'Bến Thành', status: 'hidden' });

    expect(await searchNames(server.guest, 'ben thanh')).toEqual([]);
  });

  it('omits the pins of a blocked author', async ({ server }) => {
    const [viewer, author] = await Promise.all([server.createUser(), server.createUser()]);
    await server.database
      .insert(blocks)
      .values({ userId: viewer.id, blockedUserId: author.id, createdAt: server.clock.now() });
    await insertTestPin(server, { title: 'Ngập sâu', authorId: author.id });

    expect(await searchNames(viewer.api, 'ngap')).toEqual([]);
  });

  it.for([' ', 'a\0b'])('returns 400 for query=%j', async (query, { server }) => {
    const { body } = await server.guest.get('/search').query({ query, ...BEN_THANH });

    expect(body).toMatchObject({ status: 400, fields: ['query'] });
  });
});
