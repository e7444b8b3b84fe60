import { beforeAll, expect } from 'vitest';
import { lockAreaDelivery } from '../../src/modules/notifications/area-delivery.repository.js';
import { waitUntil } from '../support/map.js';
import { postTestPin } from '../support/pin-factory.js';
import { createFollower } from '../support/social.js';
import { buildRelease, it, startServerProcess } from './server-process.js';
import {
  countNotificationJobs,
  EXPECTED_TOTALS,
  getTotals,
  listInboxPinIds,
  postPins,
} from './workload.js';

/** Posts a pin, and runs `action` while a lock keeps the pin's notification job running. */
function runDuringJob(server, action) {
  return server.database.transaction(async (transaction) => {
    await lockAreaDelivery(transaction);
    const pin = await postTestPin(await server.createUser());
    await waitUntil(async () => {
      const { rowCount } = await server.database.execute(`select from graphile_worker.jobs
        where task_identifier = 'send_pin_notifications' and locked_at is not null`);
      expect(rowCount).toBe(1);
    });
    return { pin, ...(await action()) };
  });
}

beforeAll(() => buildRelease());

it('stores each pin once when the process is killed during writes', async ({ server }) => {
  let instance = await startServerProcess(server);

  const statuses = await postPins(
    server,
    () => instance,
    async (answerCount) => {
      if (answerCount !== 30) return;
      await instance.stop('SIGKILL');
      instance = await startServerProcess(server);
    },
  );

  expect(statuses.filter((status) => status >= 400)).toEqual([]);
  expect(await getTotals(server)).toEqual(EXPECTED_TOTALS);
});

it('runs a job of a killed process once its lock is a minute old', async ({ server }) => {
  const follower = await createFollower(server);
  const instance = await startServerProcess(server);
  const { pin } = await runDuringJob(server, () => instance.stop('SIGKILL'));
  await server.database.execute(
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'",
  );

  await startServerProcess(server);

  await waitUntil(async () => expect(await listInboxPinIds(follower)).toEqual([pin.id]));
});

it('completes a running job before it exits on SIGTERM', async ({ server }) => {
  const follower = await createFollower(server);
  const instance = await startServerProcess(server);

  const { pin, exitCode } = await runDuringJob(server, async () => {
    const exitCode = instance.stop('SIGTERM');
    await waitUntil(() => expect(fetch(instance.url)).rejects.toThrow());
    return { exitCode };
  });

  expect(await exitCode).toBe(0);
  expect(await listInboxPinIds(follower)).toEqual([pin.id]);
  expect(await countNotificationJobs(server)).toBe(0);
});
