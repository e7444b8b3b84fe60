import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';
import { describe, expect } from 'vitest';
import {
  insertTestPin,
  postTestPin,
  sendConfirmation,
  sendGoneVote,
} from '../support/pin-factory.js';
import { it, START_TIME } from '../support/test-server.js';
import { createUsers, getSortedStatuses, getUserXp } from './support.js';

describe('POST /pins/{id}/confirmations', () => {
  it('counts a confirmation from 300 m and extends a flood by 1 hour', async ({ server }) => {
    const pin = await insertTestPin(server);

    const { body } = await sendConfirmation(await server.createUser(), pin, {
      distanceM: 300,
    }).expect(201);

    expect(body).toMatchObject({
      confirmCount: 1,
      expiresAt: '2027-01-08T13:00:00.000Z',
      hasConfirmed: true,
    });
  });

  it('awards 2 XP', async ({ server }) => {
    const user = await server.createUser();

    await sendConfirmation(user, await insertTestPin(server)).expect(201);

    expect(await getUserXp(user)).toBe(2);
  });

  it('returns 409 to a repeat, also from out of range', async ({ server }) => {
    const user = await server.createUser();
    const pin = await insertTestPin(server);
    await sendConfirmation(user, pin).expect(201);

    const { body } = await sendConfirmation(user, pin, { distanceM: 800 });

    expect(body).toMatchObject({ status: 409, code: 'already_confirmed' });
  });

  it('accepts a user who comes closer after a refusal', async ({ server }) => {
    const user = await server.createUser();
    const pin = await insertTestPin(server);
    await sendConfirmation(user, pin, { distanceM: 501 }).expect(422);

    const response = await sendConfirmation(user, pin, { distanceM: 499 });

    expect(response.status).toBe(201);
  });

  it('refuses the author', async ({ server }) => {
    const author = await server.createUser();

    const { body } = await sendConfirmation(author, await postTestPin(author));

    expect(body.code).toBe('self_confirmation');
  });

  it('refuses a pin at its expiry, before the job has run', async ({ server }) => {
    const pin = await insertTestPin(server);
    server.clock.advance(hoursToMilliseconds(2));

    const { body } = await sendConfirmation(await server.createUser(), pin);

    expect(body.code).toBe('pin_expired');
  });

  it.for([
    ['a device 800 m away', {}, { distanceM: 800 }, 'distance_exceeded'],
    [
      'an event that has not started',
      { category: 'event', eventAt: new Date('2027-01-08T10:01:00Z') },
      {},
      'pin_scheduled',
    ],
    ['a hidden pin', { status: 'hidden' }, {}, 'not_found'],
    ['a deleted pin', { status: 'deleted' }, {}, 'not_found'],
    [
      'a depth on a traffic pin',
      { category: 'traffic' },
      { floodDepth: 'seat' },
      'validation_failed',
    ],
  ])('refuses %s', async ([, pinFields, options, expectedCode], { server }) => {
    const pin = await insertTestPin(server, pinFields);

    const { body } = await sendConfirmation(await server.createUser(), pin, options);

    expect(body.code).toBe(expectedCode);
  });

  it.for([
    [
      'replaces the depth',
      'seat',
      { floodDepth: 'seat', floodDepthAt: '2027-01-08T10:20:00.000Z' },
    ],
    [
      'keeps the depth when none is sent',
      undefined,
      { floodDepth: 'ankle', floodDepthAt: '2027-01-08T10:00:00.000Z' },
    ],
  ])('%s', async ([, floodDepth, expectedFields], { server }) => {
    const pin = await insertTestPin(server, { floodDepth: 'ankle', floodDepthAt: START_TIME });
    server.clock.advance(minutesToMilliseconds(20));

    const { body } = await sendConfirmation(await server.createUser(), pin, { floodDepth });

    expect(body).toMatchObject(expectedFields);
  });

  it('accepts one of the concurrent confirmations of one user', async ({ server }) => {
    const user = await server.createUser();
    const pin = await insertTestPin(server);

    const responses = await Promise.all([1, 2, 3].map(() => sendConfirmation(user, pin)));

    expect(getSortedStatuses(responses)).toEqual([201, 409, 409]);
  });

  it('counts 20 concurrent users and caps the lifetime at 6 hours', async ({ server }) => {
    const users = await createUsers(server, 20);
    const pin = await insertTestPin(server);

    await Promise.all(users.map((user) => sendConfirmation(user, pin).expect(201)));

    const { body } = await server.guest.get(`/pins/${pin.id}`);
    expect(body).toMatchObject({ confirmCount: 20, expiresAt: '2027-01-08T16:00:00.000Z' });
  });
});

describe('POST /pins/{id}/gone-votes', () => {
  it('leaves the pin current after one vote', async ({ server }) => {
    const { body } = await sendGoneVote(
      await server.createUser(),
      await insertTestPin(server),
    ).expect(201);

    expect(body).toMatchObject({ isProbablyCleared: false, hasVotedGone: true });
  });

  it('marks the pin probably cleared after two concurrent votes', async ({ server }) => {
    const users = await createUsers(server, 2);
    const pin = await insertTestPin(server);

    await Promise.all(users.map((user) => sendGoneVote(user, pin).expect(201)));

    expect((await server.guest.get(`/pins/${pin.id}`)).body.isProbablyCleared).toBe(true);
  });

  it('counts only the votes since the last confirmation', async ({ server }) => {
    const pin = await insertTestPin(server, { goneVoteCount: 2 });
    await sendConfirmation(await server.createUser(), pin).expect(201);

    const { body } = await sendGoneVote(await server.createUser(), pin).expect(201);

    expect(body.isProbablyCleared).toBe(false);
  });

  it('refuses a second vote, also after a confirmation', async ({ server }) => {
    const voter = await server.createUser();
    const pin = await insertTestPin(server);
    await sendGoneVote(voter, pin).expect(201);
    await sendConfirmation(await server.createUser(), pin).expect(201);

    const { body } = await sendGoneVote(voter, pin);

    expect(body.code).toBe('already_voted');
  });

  it('refuses a device beyond 500 m', async ({ server }) => {
    const { body } = await sendGoneVote(await server.createUser(), await insertTestPin(server), {
      distanceM: 501,
    });

    expect(body.code).toBe('distance_exceeded');
  });

  it('refuses the author', async ({ server }) => {
    const author = await server.createUser();

    const { body } = await sendGoneVote(author, await postTestPin(author));

    expect(body.code).toBe('self_target');
  });
});
