import { expect } from 'vitest';
import { seedCommunities } from '../../dev/seed/communities.seed.js';
import { seedFollows } from '../../dev/seed/follows.seed.js';
import { seedPins } from '../../dev/seed/pins.seed.js';
import { seedReports } from '../../dev/seed/reports.seed.js';
import { seedUsers } from '../../dev/seed/users.seed.js';
import {
  listModerationHistory,
  listModerationQueue,
} from '../../src/modules/moderation/queue.service.js';
import { listNotifications } from '../../src/modules/notifications/inbox.service.js';
import { it } from '../support/test-server.js';

const FIRST_PAGE = { limit: 30 };

async function seedTwice({ context }) {
  const users = await seedUsers(context);
  const seeds = [seedCommunities, seedPins, seedFollows, seedReports];
  for (const seed of [...seeds, ...seeds]) await seed(context, users);
  return users;
}

it("seeds the commuter's inbox once", async ({ server }) => {
  const { commuter } = await seedTwice(server);
  expect((await listNotifications(server.context, commuter.id, FIRST_PAGE)).unreadCount).toBe(3);
});

it('seeds the moderation queue once', async ({ server }) => {
  await seedTwice(server);
  expect((await listModerationQueue(server.context, FIRST_PAGE)).totalCount).toBe(5);
});

it('seeds the moderation history once', async ({ server }) => {
  await seedTwice(server);
  expect((await listModerationHistory(server.context, FIRST_PAGE)).items).toHaveLength(4);
});
