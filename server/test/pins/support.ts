import { blocks } from '../../src/db/schema/blocks.js';
import { enqueueJob } from '../../src/jobs/job.js';

export async function getUserXp(user) {
  const { body } = await user.api.get('/me').expect(200);
  return body.xp;
}

export function createUsers(server, userCount) {
  return Promise.all(Array.from({ length: userCount }, () => server.createUser()));
}

export async function insertBlock(server, user, blockedUser) {
  await server.database
    .insert(blocks)
    .values({ userId: user.id, blockedUserId: blockedUser.id, createdAt: server.clock.now() });
}

export async function runJob(server, jobName) {
  await enqueueJob(server.database, jobName, {});
  await server.runQueuedJobs();
}

export function getSortedStatuses(responses) {
  return responses.map((response) => response.status).sort();
}

export function getTitles(response) {
  return response.body.items.map((pin) => pin.title);
}
