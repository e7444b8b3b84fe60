import { addHours, subHours } from 'date-fns';
import { describe, expect } from 'vitest';
import { insertTestPin } from '../support/pin-factory.js';
import { BEN_THANH, moveNorth } from '../support/points.js';
import { it, START_TIME } from '../support/test-server.js';
import { getTitles } from './support.js';

const EVENING_TIMES = [
  '2027-01-02T17:10+07:00',
  '2027-01-04T18:50+07:00',
  '2027-01-06T17:30+07:00',
];

function insertFloods(server, times, fields = {}) {
  return Promise.all(
    times.map((time) =>
      insertTestPin(server, { createdAt: new Date(time), status: 'expired', ...fields }),
    ),
  );
}

async function getFloodHistory(server, query = {}) {
  const { body } = await server.guest
    .get('/flood-history')
    .query({ ...BEN_THANH, ...query })
    .expect(200);
  return body.history;
}

describe('GET /pins/hazards', () => {
  it.for(['traffic', 'flooding', 'alert'])(
    'lists category=%s within 200 m',
    async (category, { server }) => {
      await insertTestPin(server, { title: 'Hazard', category, ...moveNorth(BEN_THANH, 199) });

      expect(getTitles(await server.guest.get('/pins/hazards').query(BEN_THANH))).toEqual([
        'Hazard',
      ]);
    },
  );

  it.for([
    ['beyond 200 m', moveNorth(BEN_THANH, 201)],
    ['of another category', { category: 'food' }],
    ['that is probably cleared', { goneVoteCount: 2 }],
    ['that has expired', { createdAt: subHours(START_TIME, 2) }],
    ['that is scheduled', { category: 'alert', eventAt: addHours(START_TIME, 1) }],
  ])('omits a pin %s', async ([, fields], { server }) => {
    await insertTestPin(server, fields);

    expect(getTitles(await server.guest.get('/pins/hazards').query(BEN_THANH))).toEqual([]);
  });
});

describe('GET /flood-history', () => {
  it("reports three days with their window in the city's time zone", async ({ server }) => {
    await insertFloods(server, EVENING_TIMES);

    expect(await getFloodHistory(server)).toEqual({
      periodDays: 30,
      floodedDayCount: 3,
      peakWindow: { startHour: 17, endHour: 19 },
    });
  });

  it('counts one local day once when it spans two UTC days', async ({ server }) => {
    await insertFloods(server, [...EVENING_TIMES, '2027-01-06T05:00+07:00']);

    expect((await getFloodHistory(server)).floodedDayCount).toBe(3);
  });

  it.for([
    ['2026-12-10T00:00+07:00', 4],
    ['2026-12-09T23:59+07:00', 3],
  ])(
    'starts the period at local midnight: %s gives %i days',
    async ([time, expectedCount], { server }) => {
      await insertFloods(server, [...EVENING_TIMES, time]);

      expect((await getFloodHistory(server)).floodedDayCount).toBe(expectedCount);
    },
  );

  it.for([
    ['hidden pins', { status: 'hidden' }],
    ['deleted pins', { status: 'deleted' }],
    ['other categories', { category: 'traffic' }],
    ['pins beyond 150 m', moveNorth(BEN_THANH, 151)],
  ])('ignores %s', async ([, fields], { server }) => {
    await insertFloods(server, EVENING_TIMES, fields);

    expect(await getFloodHistory(server)).toBeNull();
  });

  it('covers a followed area with radiusM', async ({ server }) => {
    await insertFloods(server, EVENING_TIMES, moveNorth(BEN_THANH, 4900));

    expect((await getFloodHistory(server, { radiusM: 5000 })).floodedDayCount).toBe(3);
  });

  it('returns 400 for radiusM above 5,000', async ({ server }) => {
    const response = await server.guest
      .get('/flood-history')
      .query({ ...BEN_THANH, radiusM: 5001 });

    expect(response.status).toBe(400);
  });
});
