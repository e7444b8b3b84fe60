import { hoursToMilliseconds, subHours } from 'date-fns';
import { expect } from 'vitest';
import { confirmations } from '../../src/db/schema/pins.js';
import { DISTRICT_BOUNDS, hideAndPublishPin, insertTestPins, waitUntil } from '../support/map.js';
import { insertTestPin } from '../support/pin-factory.js';
import { BEN_THANH, moveNorth } from '../support/points.js';
import { it, START_TIME } from '../support/test-server.js';

async function getHeatmap(server) {
  return (await server.guest.get('/heatmap').query(DISTRICT_BOUNDS).expect(200)).body;
}

async function getWeights(server) {
  return (await getHeatmap(server)).cells.map((cell) => cell.weight);
}

async function insertConfirmedPin(server, { confirmedAt, ...fields }) {
  const pin = await insertTestPin(server, {
    category: 'food',
    lastActivityAt: confirmedAt,
    confirmCount: 1,
    ...fields,
  });
  await server.database
    .insert(confirmations)
    .values({ pinId: pin.id, createdAt: confirmedAt, ...moveNorth(pin, 400) });
}

it('returns no cells for an empty area', async ({ server }) => {
  expect(await getHeatmap(server)).toEqual({ cells: [], maxWeight: 0 });
});

it.for([
  { ageHours: 0, expectedWeights: [1] },
  { ageHours: 3, expectedWeights: [0.707] },
  { ageHours: 6, expectedWeights: [0.5] },
  { ageHours: 18, expectedWeights: [0.125] },
  { ageHours: 24, expectedWeights: [] },
])(
  'weighs a pin that is $ageHours hours old as $expectedWeights',
  async ({ ageHours, expectedWeights }, { server }) => {
    await insertTestPin(server, { createdAt: subHours(START_TIME, ageHours) });

    expect(await getWeights(server)).toEqual(expectedWeights);
  },
);

it("adds 0.5 for a confirmation, at the pin's point", async ({ server }) => {
  await insertConfirmedPin(server, { confirmedAt: START_TIME });

  expect((await getHeatmap(server)).cells).toEqual([
    { lat: 10.77257, lng: 106.69801, weight: 1.5 },
  ]);
});

it('decays a confirmation by its own age', async ({ server }) => {
  await insertConfirmedPin(server, {
    createdAt: subHours(START_TIME, 48),
    confirmedAt: subHours(START_TIME, 6),
  });

  expect(await getWeights(server)).toEqual([0.25]);
});

it('sums the pins of each cell', async ({ server }) => {
  await insertTestPins(server, 3);
  await insertTestPin(server, moveNorth(BEN_THANH, 1000));

  expect(await getHeatmap(server)).toMatchObject({
    cells: [{ weight: 1 }, { weight: 3 }],
    maxWeight: 3,
  });
});

it('omits a pin outside the box', async ({ server }) => {
  await insertTestPin(server, { lat: 10.795 });

  expect(await getWeights(server)).toEqual([]);
});

it.for(['hidden', 'deleted'])(
  'adds nothing for a confirmed pin with status=%s',
  async (status, { server }) => {
    await insertConfirmedPin(server, { status, confirmedAt: START_TIME });

    expect(await getWeights(server)).toEqual([]);
  },
);

it('removes a hidden pin from a cached heatmap', async ({ server }) => {
  const pin = await insertTestPin(server);
  await getHeatmap(server);

  await hideAndPublishPin(server, pin);

  await waitUntil(async () => expect(await getWeights(server)).toEqual([]));
});

it('decays a cached heatmap when the clock advances', async ({ server }) => {
  await insertTestPin(server);
  await getHeatmap(server);

  server.clock.advance(hoursToMilliseconds(12));

  expect(await getWeights(server)).toEqual([0.25]);
});

it.for([
  { problem: 'an inverted box', bounds: { ...DISTRICT_BOUNDS, east: 106 } },
  { problem: 'an empty coordinate', bounds: { ...DISTRICT_BOUNDS, west: '' } },
  { problem: 'a box wider than 5 degrees', bounds: { ...DISTRICT_BOUNDS, east: 112 } },
  { problem: 'a box of more than 36 tiles', bounds: { west: 0, south: 80, east: 5, north: 85 } },
])('returns 400 for $problem', async ({ bounds }, { server }) => {
  const response = await server.guest.get('/heatmap').query(bounds);

  expect(response.body).toMatchObject({ status: 400, code: 'validation_failed' });
});
