import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { buildPlaceRequest, insertTestPlace } from '../support/place-factory.js';
import { BEN_THANH, moveNorth, toDevicePosition } from '../support/points.js';
import { it } from '../support/test-server.js';

describe('POST /places', () => {
  it('adds a place with source=user', async ({ server }) => {
    const user = await server.createUser();

    const { body } = await user.api
      .post('/places')
      .send(buildPlaceRequest({ name: 'Cà phê Hẻm', type: 'cafe' }))
      .expect(201);

    expect(body).toMatchObject({ name: 'Cà phê Hẻm', type: 'cafe', source: 'user', isMine: true });
  });

  it('returns the first result for a replay', async ({ server }) => {
    const user = await server.createUser();
    const request = buildPlaceRequest();
    await user.api.post('/places').send(request).expect(201);

    const { body } = await user.api
      .post('/places')
      .send({ ...request, name: 'Renamed' })
      .expect(200);

    expect(body.name).toBe('Ben Thanh Market');
  });

  it('returns 409 to one of two users who send the same id at once', async ({ server }) => {
    const users = await Promise.all([server.createUser(), server.createUser()]);
    const request = buildPlaceRequest();

    const responses = await Promise.all(
      users.map((user) => user.api.post('/places').send(request)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('refuses a place more than 2 km from the device', async ({ server }) => {
    const user = await server.createUser();
    const devicePosition = toDevicePosition(moveNorth(BEN_THANH, 2001));

    const { body } = await user.api.post('/places').send(buildPlaceRequest({ devicePosition }));

    expect(body).toMatchObject({ status: 422, code: 'distance_exceeded' });
  });

  it('refuses the name of a place within 50 m, ignoring case and diacritics', async ({
    server,
  }) => {
    const user = await server.createUser();
    await insertTestPlace(server, { nameVi: 'Chợ Bến Thành', ...moveNorth(BEN_THANH, 40) });

    const { body } = await user.api
      .post('/places')
      .send(buildPlaceRequest({ name: 'cho ben thanh' }));

    expect(body).toMatchObject({ status: 409, code: 'place_duplicate' });
  });

  it('refuses a blocked word', async ({ server }) => {
    const user = await server.createUser();

    const { body } = await user.api
      .post('/places')
      .send(buildPlaceRequest({ name: 'Quán lừa đảo' }));

    expect(body).toMatchObject({ code: 'text_not_allowed', fields: ['name'] });
  });

  it('refuses the 21st place of a day', async ({ server }) => {
    const user = await server.createUser();
    for (const index of range(20)) {
      await user.api
        .post('/places')
        .send(buildPlaceRequest({ name: `Stall ${index}` }))
        .expect(201);
    }

    const { body } = await user.api.post('/places').send(buildPlaceRequest());

    expect(body).toMatchObject({ status: 429, code: 'rate_limited' });
  });
});

describe('GET /places/duplicates', () => {
  it('lists places at the same point and nearby places of a similar name', async ({ server }) => {
    await insertTestPlace(server, { name: 'Same point' });
    await insertTestPlace(server, { name: 'Cộng Cà Phê', ...moveNorth(BEN_THANH, 120) });
    await insertTestPlace(server, { name: 'Okkio', ...moveNorth(BEN_THANH, 60) });

    const { body } = await server.guest
      .get('/places/duplicates')
      .query({ name: 'cong caphe', ...BEN_THANH })
      .expect(200);

    expect(body.items.map((place) => place.name)).toEqual(['Same point', 'Cộng Cà Phê']);
  });
});
