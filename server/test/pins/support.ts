import { randomUUID } from 'node:crypto';
import { blocks } from '../../src/db/schema/blocks.js';
import { communities, memberships } from '../../src/db/schema/communities.js';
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

export async function insertCommunity(server, fields = {}) {
  const community = {
    id: randomUUID(),
    name: 'Riders',
    kind: 'interest',
    description: '',
    createdAt: server.clock.now(),
    ...fields,
  };
  await server.database.insert(communities).values(community);
  return community;
}

export async function insertMembership(server, communityId, user) {
  await server.database
    .insert(memberships)
    .values({ communityId, userId: user.id, joinedAt: server.clock.now() });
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
