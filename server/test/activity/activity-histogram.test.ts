import { hoursToMilliseconds } from 'date-fns';
import { describe, expect } from 'vitest';
import { refreshDailyPinCounts } from '../../src/modules/activity/activity.service.js';
import { DISTRICT_BOUNDS, hideAndPublishPin, insertTestPins, waitUntil } from '../support/map.js';
import { insertTestPin } from '../support/pin-factory.js';
import { it } from '../support/test-server.js';

async function getBuckets(server) {
  return (await server.guest.get('/activity-histogram').query(DISTRICT_BOUNDS).expect(200)).body
    .buckets;
}

/** The non-zero counts by `dayOffset`. */
async function getPinCounts(server) {
  const buckets = (await getBuckets(server)).filter((bucket) => bucket.pinCount > 0);
  return Object.fromEntries(buckets.map((bucket) => [bucket.dayOffset, bucket.pinCount]));
}

it('returns 61 days that start at midnight in Saigon', async ({ server }) => {
  const buckets = await getBuckets(server);

  expect([buckets.length, buckets[0], buckets[60]]).toEqual([
    61,
    { dayOffset: -30, startsAt: '2026-12-08T17:00:00.000Z', pinCount: 0 },
    { dayOffset: 30, startsAt: '2027-02-06T17:00:00.000Z', pinCount: 0 },
  ]);
});

it('counts past pins on the day of their creation', async ({ server }) => {
  await insertTestPin(server, { createdAt: new Date('2027-01-07T23:59:59+07:00') });
  await insertTestPins(server, 2, { createdAt: new Date('2027-01-08T00:00:00+07:00') });

  expect(await getPinCounts(server)).toEqual({ '-1': 1, '0': 2 });
});

it('counts an upcoming event on its day as well', async ({ server }) => {
  await insertTestPin(server, {
    category: 'event',
    eventAt: new Date('2027-01-15T00:30:00+07:00'),
  });

  expect(await getPinCounts(server)).toEqual({ '0': 1, '7': 1 });
});

it.for([
  { reason: 'is hidden', fields: { status: 'hidden' } },
  { reason: 'is deleted', fields: { status: 'deleted' } },
  { reason: 'is in another district', fields: { lat: 10.9 } },
  { reason: 'is 31 days old', fields: { createdAt: new Date('2026-12-08T10:00:00Z') } },
])('omits a pin that $reason', async ({ fields }, { server }) => {
  await insertTestPin(server, fields);

  expect(await getPinCounts(server)).toEqual({});
});

it('removes a hidden pin from a cached histogram', async ({ server }) => {
  const pin = await insertTestPin(server);
  await getBuckets(server);

  await hideAndPublishPin(server, pin);

  await waitUntil(async () => expect(await getPinCounts(server)).toEqual({}));
});

it('shifts a cached histogram at midnight', async ({ server }) => {
  await insertTestPin(server);
  server.clock.advance(hoursToMilliseconds(7) - 1);
  await getBuckets(server);

  server.clock.advance(1);

  expect(await getPinCounts(server)).toEqual({ '-1': 1 });
});

describe('after the daily counts are stored', () => {
  const YESTERDAY = { createdAt: new Date('2027-01-07T23:59:59+07:00') };

  it('counts each pin once', async ({ server }) => {
    await insertTestPins(server, 2, YESTERDAY);
    await insertTestPin(server, { createdAt: new Date('2027-01-08T00:00:00+07:00') });

    await refreshDailyPinCounts(server.context);

    expect(await getPinCounts(server)).toEqual({ '-1': 2, '0': 1 });
  });

  it('omits a pin of another district', async ({ server }) => {
    await insertTestPin(server, { ...YESTERDAY, lat: 10.9 });

    await refreshDailyPinCounts(server.context);

    expect(await getPinCounts(server)).toEqual({});
  });

  it('omits a pin that is hidden afterwards', async ({ server }) => {
    const [pin] = await insertTestPins(server, 3, YESTERDAY);
    await refreshDailyPinCounts(server.context);

    await hideAndPublishPin(server, pin);

    expect(await getPinCounts(server)).toEqual({ '-1': 2 });
  });

  it('counts a day that ended afterwards', async ({ server }) => {
    await insertTestPin(server, YESTERDAY);
    await insertTestPin(server);
    await refreshDailyPinCounts(server.context);

    server.clock.advance(hoursToMilliseconds(24));

    expect(await getPinCounts(server)).toEqual({ '-2': 1, '-1': 1 });
  });
});
