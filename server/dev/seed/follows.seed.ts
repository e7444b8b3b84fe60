import { subDays } from 'date-fns';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Context } from '../../src/context.js';
import { orderByNewest } from '../../src/db/keyset.js';
import { follows, type FollowRow } from '../../src/db/schema/follows.js';
import { notifications } from '../../src/db/schema/notifications.js';
import { comments, pins } from '../../src/db/schema/pins.js';
import { selectUserFollows } from '../../src/modules/follows/follows.repository.js';
import { selectLivePinViews } from '../../src/modules/pins/pin-views.repository.js';
import { HAZARD_CATEGORIES } from '../../src/modules/pins/pins.rules.js';
import { createSeedId } from './seed-id.js';
import type { SeedUsers } from './users.seed.js';

type InboxEntry = Omit<typeof notifications.$inferInsert, 'userId'>;

const SAMPLES: Pick<FollowRow, 'label' | 'lat' | 'lng' | 'radiusM' | 'categories'>[] = [
  { label: 'Home', lat: 10.7875, lng: 106.6965, radiusM: 1000, categories: [] },
  {
    label: 'Ride to work',
    lat: 10.7755,
    lng: 106.7005,
    radiusM: 2000,
    categories: HAZARD_CATEGORIES,
  },
  {
    label: 'Chợ Bến Thành',
    lat: 10.77257,
    lng: 106.69801,
    radiusM: 400,
    categories: ['food', 'deal'],
  },
];

const ENTRIES_PER_SOURCE = 3;
const UNREAD_COUNT = 3;
const MAX_INBOX_LENGTH = (SAMPLES.length + 1) * ENTRIES_PER_SOURCE;

async function selectAreaEntries(
  { database, clock }: Context,
  follow: FollowRow,
): Promise<InboxEntry[]> {
  const circle = { center: follow, radiusM: follow.radiusM };
  const areaPins = await selectLivePinViews(database, {
    circle,
    categories: follow.categories,
    viewerId: follow.userId,
    now: clock.now(),
    limit: MAX_INBOX_LENGTH,
  });
  return areaPins
    .filter((pin) => pin.authorId !== follow.userId)
    .slice(0, ENTRIES_PER_SOURCE)
    .map((pin) => ({ kind: 'area', pinId: pin.id, followId: follow.id, createdAt: pin.createdAt }));
}

async function selectCommentEntries({ database }: Context, userId: string): Promise<InboxEntry[]> {
  const rows = await database
    .select({ pinId: comments.pinId, commentId: comments.id, createdAt: comments.createdAt })
    .from(comments)
    .innerJoin(pins, eq(pins.id, comments.pinId))
    .where(and(eq(pins.authorId, userId), ne(comments.authorId, userId)))
    .orderBy(orderByNewest(comments))
    .limit(ENTRIES_PER_SOURCE);
  return rows.map((row) => ({ ...row, kind: 'comment' }));
}

/** Gives the commuter followed areas, and an inbox of the pins and comments that exist. */
export async function seedFollows(context: Context, { commuter }: SeedUsers): Promise<void> {
  const { database, clock } = context;
  const userId = commuter.id;
  await database
    .insert(follows)
    .values(
      SAMPLES.map((sample, index) => ({
        ...sample,
        id: createSeedId(`follow:${sample.label}`),
        userId,
        createdAt: subDays(clock.now(), 40 + index),
      })),
    )
    .onConflictDoNothing();

  const userFollows = await selectUserFollows(database, userId);
  const entries = await Promise.all([
    selectCommentEntries(context, userId),
    ...userFollows.map((follow) => selectAreaEntries(context, follow)),
  ]);
  const ids = Array.from({ length: MAX_INBOX_LENGTH }, (_, index) =>
    createSeedId(`notification:${index}`),
  );
  const rows = uniqBy(entries.flat(), (entry) => entry.commentId ?? entry.pinId)
    .sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime())
    .slice(0, MAX_INBOX_LENGTH)
    .map((entry, index) => ({
      ...entry,
      id: ids[index],
      userId,
      readAt: index < UNREAD_COUNT ? null : entry.createdAt,
    }));
  await database.delete(notifications).where(inArray(notifications.id, ids));
  if (rows.length > 0) await database.insert(notifications).values(rows).onConflictDoNothing();
}
