import { range } from 'es-toolkit';
import { beforeAll, expect } from 'vitest';
import { countStatuses } from '../support/account-helpers.js';
import { openEventStream, waitUntil } from '../support/map.js';
import { buildPinRequest, postTestPin, sendComment } from '../support/pin-factory.js';
import { buildRelease, connectUser, it, startServerProcess } from './server-process.js';
import { countNotificationJobs } from './workload.js';

/** Sends `count` simultaneous requests of `user`, alternating between two new processes. */
async function sendToTwoInstances(server, user, count, sendRequest) {
  const instances = await Promise.all([startServerProcess(server), startServerProcess(server)]);
  return Promise.all(
    range(count).map((index) => sendRequest(connectUser(instances[index % 2], user))),
  );
}

beforeAll(() => buildRelease());

it('accepts 10 of 24 pins across two instances', async ({ server }) => {
  const responses = await sendToTwoInstances(server, await server.createUser(), 24, (user) =>
    user.api.post('/pins').send(buildPinRequest()),
  );

  expect(countStatuses(responses)).toEqual({ 201: 10, 429: 14 });
});

it('notifies once of each of the 20 comments that two instances accept', async ({ server }) => {
  const author = await server.createUser();
  const pin = await postTestPin(author);
  const stream = await openEventStream(server, { token: author.token });

  const responses = await sendToTwoInstances(server, await server.createUser(), 24, (user) =>
    sendComment(user, pin),
  );

  expect(countStatuses(responses)).toEqual({ 201: 20, 429: 4 });
  await waitUntil(async () => expect(await countNotificationJobs(server)).toBe(0));
  await waitUntil(() =>
    expect(stream.events.filter(({ type }) => type === 'notification')).toHaveLength(20),
  );
});
