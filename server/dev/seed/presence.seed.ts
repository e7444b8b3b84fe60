import { sql } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import { presences } from '../../src/db/schema/exploration.js';
import { users } from '../../src/db/schema/users.js';
import { getGridCell } from '../../src/modules/radar/radar.rules.js';
import { createSeedId } from './seed-id.js';

const GROUPS = [
  { lat: 10.7745, lng: 106.7, userCount: 11 },
  { lat: 10.7745, lng: 106.7018, userCount: 7 },
  { lat: 10.7763, lng: 106.7018, userCount: 9 },
  { lat: 10.7763, lng: 106.6982, userCount: 4 },
  { lat: 10.7781, lng: 106.7, userCount: 3 },
  { lat: 10.7727, lng: 106.6963, userCount: 7 },
  { lat: 10.7727, lng: 106.7037, userCount: 4 },
];

const MOODS = [1, 2, null, 1, 0, 2, 1, null, -1, 1];

/** Radar counts Presence for 15 minutes, so repeat this at a shorter interval. */
export async function seedPresence({ database, clock }: Context): Promise<void> {
  const now = clock.now();
  const rows = GROUPS.flatMap((group) =>
    Array<string>(group.userCount).fill(getGridCell(group).id),
  ).map((cell, index) => ({
    userId: createSeedId(`pedestrian:${index}`),
    cell,
    mood: MOODS[index % MOODS.length],
    updatedAt: now,
  }));
  const pedestrians = rows.map(({ userId }, index) => ({
    id: userId,
    email: `pedestrian${index}@quanh.test`,
    displayName: `Người đi bộ ${index + 1}`,
    locale: 'vi' as const,
    visibilityChosenAt: now,
    createdAt: now,
  }));
  await database.insert(users).values(pedestrians).onConflictDoNothing();
  await database
    .insert(presences)
    .values(rows)
    .onConflictDoUpdate({ target: presences.userId, set: { updatedAt: sql`excluded.updated_at` } });
}
