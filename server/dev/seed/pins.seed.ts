import { and, eq, inArray, lte } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import type { Executor } from '../../src/db/database.js';
import { communities, memberships } from '../../src/db/schema/communities.js';
import { comments, confirmations, pins } from '../../src/db/schema/pins.js';
import { findNearestPlace } from '../../src/modules/places/places.repository.js';
import { buildLivePins, type CommunityMember } from './pins/live-pins.js';
import { buildPastPins } from './pins/past-pins.js';
import { LOCATIONS } from './pins/sample-data.js';
import { buildSeedPin, type PinFields, type SeedPin } from './pins/seed-pin.js';
import type { SeedUsers } from './users.seed.js';

function selectCommunityMembers(executor: Executor): Promise<CommunityMember[]> {
  return executor
    .select({
      communityId: communities.id,
      communityName: communities.name,
      userId: memberships.userId,
    })
    .from(memberships)
    .innerJoin(communities, eq(communities.id, memberships.communityId));
}

async function omitStoredPins(executor: Executor, candidates: PinFields[]): Promise<PinFields[]> {
  const rows = await executor
    .select({ id: pins.id })
    .from(pins)
    .where(
      inArray(
        pins.id,
        candidates.map((pin) => pin.id),
      ),
    );
  const storedIds = new Set(rows.map((row) => row.id));
  return candidates.filter((pin) => !storedIds.has(pin.id));
}

async function linkPlaces(executor: Executor, unlinkedPins: PinFields[]): Promise<PinFields[]> {
  const links = await Promise.all(
    LOCATIONS.map(async (location) => ({
      ...location,
      place: await findNearestPlace(executor, location),
    })),
  );
  return unlinkedPins.map((pin) => ({
    ...pin,
    placeId: links.find(({ lat, lng }) => lat === pin.lat && lng === pin.lng)?.place?.id,
  }));
}

async function insertSeedPins(transaction: Executor, seedPins: SeedPin[]): Promise<void> {
  const confirmationRows = seedPins.flatMap((seedPin) => seedPin.confirmations);
  const commentRows = seedPins.flatMap((seedPin) => seedPin.comments);
  // Drizzle refuses an insert without rows.
  if (seedPins.length > 0) await transaction.insert(pins).values(seedPins.map(({ pin }) => pin));
  if (confirmationRows.length > 0) await transaction.insert(confirmations).values(confirmationRows);
  if (commentRows.length > 0) await transaction.insert(comments).values(commentRows);
}

/**
 * Posts again the live samples that have expired, and adds the missing days of history.
 * A sample that is still live keeps what a developer has done to it.
 */
export async function seedPins({ database, clock }: Context, users: SeedUsers): Promise<void> {
  const now = clock.now();
  const livePins = buildLivePins(users, await selectCommunityMembers(database), now);
  const livePinIds = livePins.map((pin) => pin.id);
  await database.delete(pins).where(and(inArray(pins.id, livePinIds), lte(pins.expiresAt, now)));

  const missingPins = await omitStoredPins(database, [...livePins, ...buildPastPins(users, now)]);
  const linkedPins = await linkPlaces(database, missingPins);
  const rows = linkedPins.map((pin) => buildSeedPin(pin, users.neighbors, now));
  await database.transaction((transaction) => insertSeedPins(transaction, rows));
}
