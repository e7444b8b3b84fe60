import { subHours, subMinutes } from 'date-fns';
import { describe, expect } from 'vitest';
import { insertTestPin, sendConfirmation } from '../support/pin-factory.js';
import { BEN_THANH, moveNorth } from '../support/points.js';
import { it, START_TIME } from '../support/test-server.js';
import { createUsers, insertBlock } from './support.js';

async function listPulseSummaries(api, point = BEN_THANH) {
  const { body } = await api.get('/pulse').query(point).expect(200);
  return body.items.map((item) => `${item.kind}: ${item.pin.title}`);
}

describe('GET /pulse', () => {
  it('merges pins and confirmations, newest first', async ({ server }) => {
    const pin = await insertTestPin(server, {
      title: 'Older',
      createdAt: subMinutes(START_TIME, 2),
    });
    await insertTestPin(server, { title: 'Newer', createdAt: subMinutes(START_TIME, 1) });
    await sendConfirmation(await server.createUser(), pin).expect(201);

    expect(await listPulseSummaries(server.guest)).toEqual([
      'confirmation: Older',
      'pin: Newer',
      'pin: Older',
    ]);
  });

  it('lists only live pins within 3 km', async ({ server }) => {
    await insertTestPin(server, { title: 'Inside', ...moveNorth(BEN_THANH, 2999) });
    await insertTestPin(server, moveNorth(BEN_THANH, 3001));
    await insertTestPin(server, { status: 'hidden' });
    await insertTestPin(server, { createdAt: subHours(START_TIME, 2) });

    expect(await listPulseSummaries(server.guest)).toEqual(['pin: Inside']);
  });

  it('lists a pin 22 m away in another geohash cell', async ({ server }) => {
    await insertTestPin(server, { title: 'Adjacent', lat: 10.7725, lng: 106.6991 });

    expect(await listPulseSummaries(server.guest, { lat: 10.7725, lng: 106.6993 })).toEqual([
      'pin: Adjacent',
    ]);
  });

  it('keeps a new confirmation of a pin that is older than 50 others', async ({ server }) => {
    const pin = await insertTestPin(server, {
      title: 'Oldest',
      createdAt: subHours(START_TIME, 1),
    });
    const newerFields = { title: 'Newer', createdAt: subMinutes(START_TIME, 1) };
    await Promise.all(Array.from({ length: 55 }, () => insertTestPin(server, newerFields)));
    await sendConfirmation(await server.createUser(), pin).expect(201);

    expect(await listPulseSummaries(server.guest)).toEqual([
      'confirmation: Oldest',
      ...Array(49).fill('pin: Newer'),
    ]);
  });

  it('does not identify the confirming user', async ({ server }) => {
    const user = await server.createUser({ displayName: 'Ngọc Trâm' });
    await sendConfirmation(user, await insertTestPin(server)).expect(201);

    const { text } = await server.guest.get('/pulse').query(BEN_THANH).expect(200);

    expect(text).not.toMatch(new RegExp(`${user.id}|Ngọc Trâm`));
  });

  it('gives each entry its own id', async ({ server }) => {
    const pin = await insertTestPin(server);
    await Promise.all((await createUsers(server, 2)).map((user) => sendConfirmation(user, pin)));

    const { body } = await server.guest.get('/pulse').query(BEN_THANH);

    expect(new Set(body.items.map((item) => item.id)).size).toBe(3);
  });

  it('omits the pins of a blocked author with their confirmations', async ({ server }) => {
    const [viewer, author, confirmingUser] = await createUsers(server, 3);
    await sendConfirmation(
      confirmingUser,
      await insertTestPin(server, { authorId: author.id }),
    ).expect(201);
    await insertBlock(server, viewer, author);

    expect(await listPulseSummaries(viewer.api)).toEqual([]);
  });
});
