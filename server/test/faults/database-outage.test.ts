import { range } from 'es-toolkit';
import { beforeAll, expect } from 'vitest';
import { getTilePinIds, STREET_TILE, waitUntil } from '../support/map.js';
import { buildPinRequest, postTestPin } from '../support/pin-factory.js';
import { createFollower } from '../support/social.js';
import { startDatabaseProxy } from './database-proxy.js';
import { buildRelease, connectUser, it, startServerProcess } from './server-process.js';
import {
  countNotificationJobs,
  EXPECTED_TOTALS,
  getTotals,
  listInboxPinIds,
  postPins,
} from './workload.js';

async function startProxiedProcess(server) {
  const proxy = await startDatabaseProxy(server);
  return { proxy, instance: await startServerProcess(server, { DATABASE_URL: proxy.url }) };
}

beforeAll(() => buildRelease());

it('answers 503 with Retry-After while the database is unreachable', async ({ server }) => {
  const { proxy, instance } = await startProxiedProcess(server);
  proxy.startOutage();

  const response = await instance.guest.get('/health');

  expect(response).toMatchObject({ status: 503, headers: { 'retry-after': '2' } });
});

it('stores each pin once when connections are cut under load', async ({ server }) => {
  const { proxy, instance } = await startProxiedProcess(server);

  const statuses = await postPins(
    server,
    () => instance,
    (answerCount) => answerCount % 10 === 0 && proxy.cutConnections(),
  );

  expect(statuses.filter((status) => status >= 400)).toEqual([]);
  expect(await getTotals(server)).toEqual(EXPECTED_TOTALS);
  // The process would not exit cleanly with a leaked connection or a stuck job runner.
  expect(await instance.stop('SIGTERM')).toBe(0);
});

it('answers a retry as a replay when the reply to COMMIT was lost', async ({ server }) => {
  const { proxy, instance } = await startProxiedProcess(server);
  const user = connectUser(instance, await server.createUser());
  const request = buildPinRequest();
  proxy.cutAfterStatement('commit\0', 1);
  await user.api.post('/pins').send(request).expect(503);

  await user.api.post('/pins').send(request).expect(200);

  expect(await getTotals(server)).toEqual({ pinCount: 1, totalXp: 10 });
});

it('recovers after more cuts at BEGIN than the pool has connections', async ({ server }) => {
  const { proxy, instance } = await startProxiedProcess(server);
  const search = () => instance.guest.get('/search?query=market&lat=10&lng=106');
  const trigger = proxy.cutAfterStatement('begin\0', 20);
  await Promise.all(range(20).map(search));

  const response = await search();

  expect(trigger.remainingCount).toBe(0);
  expect(response.status).toBe(200);
});

it('serves no cached tile that misses a write made during the outage', async ({ server }) => {
  const { proxy, instance } = await startProxiedProcess(server);
  await getTilePinIds(instance, STREET_TILE);
  proxy.startOutage();
  const pin = await postTestPin(await server.createUser());

  proxy.endOutage();

  await waitUntil(async () => expect(await getTilePinIds(instance, STREET_TILE)).toEqual([pin.id]));
});

it('runs a job that was enqueued during the outage', async ({ server }) => {
  const { proxy } = await startProxiedProcess(server);
  const follower = await createFollower(server);
  proxy.startOutage();
  const pin = await postTestPin(await server.createUser());

  proxy.endOutage();

  await waitUntil(async () => expect(await listInboxPinIds(follower)).toEqual([pin.id]));
});

it('keeps running jobs after a cut while it completes one', async ({ server }) => {
  const { proxy } = await startProxiedProcess(server);
  const author = await server.createUser();
  // The name under which graphile-worker prepares the statement.
  const trigger = proxy.cutAfterStatement('complete_job', 1);
  await postTestPin(author);
  await waitUntil(() => expect(trigger.remainingCount).toBe(0));

  await postTestPin(author);

  await waitUntil(async () => expect(await countNotificationJobs(server)).toBe(0));
});
