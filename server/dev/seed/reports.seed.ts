import { addDays, subDays, subMinutes } from 'date-fns';
import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import { communities } from '../../src/db/schema/communities.js';
import { moderationActions, reports, type ReportRow } from '../../src/db/schema/moderation.js';
import { comments, pins } from '../../src/db/schema/pins.js';
import { users as usersTable } from '../../src/db/schema/users.js';
import { upsertModerationState } from '../../src/modules/moderation/visibility.repository.js';
import { refreshReportCount } from '../../src/modules/reports/reports.repository.js';
import type { TargetKey } from '../../src/modules/reports/reports.rules.js';
import { isTarget } from '../../src/modules/reports/targets.repository.js';
import { createSeedId } from './seed-id.js';
import { findOrCreateUser, type SeedUsers } from './users.seed.js';

const SPAM_PIN: TargetKey = { targetType: 'pin', targetId: createSeedId('reported:spam-pin') };
const RUMOR_PIN: TargetKey = { targetType: 'pin', targetId: createSeedId('reported:rumor-pin') };
const REMOVED_PIN: TargetKey = {
  targetType: 'pin',
  targetId: createSeedId('reported:removed-pin'),
};
const COMMENT: TargetKey = { targetType: 'comment', targetId: createSeedId('reported:comment') };
const COMMUNITY: TargetKey = {
  targetType: 'community',
  targetId: createSeedId('reported:community'),
};
const FOOD_COMMUNITY: TargetKey = {
  targetType: 'community',
  targetId: createSeedId('community:food'),
};

/** Recreates the content that the sample reports are about, so that the queue is full on each start. */
async function seedReportedContent(
  { database, clock }: Context,
  authorIds: { spammer: string; neighbor: string; suspended: string },
): Promise<void> {
  const now = clock.now();
  const createdAt = subMinutes(now, 200);
  const timing = { createdAt, lastActivityAt: createdAt, expiresAt: addDays(createdAt, 3) };
  await database.delete(pins).where(
    inArray(
      pins.id,
      [SPAM_PIN, RUMOR_PIN, REMOVED_PIN].map((key) => key.targetId),
    ),
  );
  await database.insert(pins).values([
    {
      ...timing,
      id: SPAM_PIN.targetId,
      authorId: authorIds.spammer,
      status: 'hidden',
      category: 'deal',
      lat: 10.7741,
      lng: 106.7032,
      title: 'Vay tiền nhanh, không cần giấy tờ',
      body: 'Giải ngân trong 5 phút. Gửi ảnh căn cước và mã OTP là có tiền ngay.',
    },
    {
      ...timing,
      id: RUMOR_PIN.targetId,
      authorId: authorIds.neighbor,
      category: 'question',
      lat: 10.7668,
      lng: 106.6921,
      title: 'Is the night market closing for good?',
      body: 'Someone told me that every stall must leave by Sunday.',
    },
    {
      ...timing,
      createdAt: subDays(now, 2),
      id: REMOVED_PIN.targetId,
      authorId: authorIds.suspended,
      status: 'hidden',
      category: 'market',
      lat: 10.7702,
      lng: 106.6955,
      title: 'Concert tickets, pay first',
      body: 'Bank transfer only. No meeting in person.',
    },
  ]);
  await database.insert(comments).values({
    id: COMMENT.targetId,
    pinId: RUMOR_PIN.targetId,
    authorId: authorIds.spammer,
    body: 'Ai cần vốn sang sạp thì nhắn mình, lãi thấp, duyệt liền.',
    createdAt: subMinutes(now, 150),
  });
  await database.delete(communities).where(eq(communities.id, COMMUNITY.targetId));
  await database.insert(communities).values({
    id: COMMUNITY.targetId,
    creatorId: authorIds.spammer,
    kind: 'interest',
    name: 'Việc nhẹ lương cao',
    description: 'Làm tại nhà, mỗi ngày hai triệu. Đóng phí giữ chỗ là bắt đầu.',
    createdAt,
  });
  await upsertModerationState(database, SPAM_PIN, {
    isAutoHidden: true,
    restoredContentHash: null,
  });
}

export async function seedReports(
  context: Context,
  { moderator, neighbors }: SeedUsers,
): Promise<void> {
  const { database, clock } = context;
  const now = clock.now();
  const spammer = await findOrCreateUser(context, {
    email: 'loans@quanh.test',
    displayName: 'Vay Nhanh 24h',
  });
  const suspended = await findOrCreateUser(context, {
    email: 'tickets@quanh.test',
    displayName: 'Ticket King',
    suspendedAt: subDays(now, 1),
  });
  const neighbor = await findOrCreateUser(context, {
    email: 'marco@quanh.test',
    displayName: 'Marco',
  });
  await seedReportedContent(context, {
    spammer: spammer.id,
    neighbor: neighbor.id,
    suspended: suspended.id,
  });
  // The queue shows the reporters' account age, so they need accounts of different ages.
  const reporters = neighbors.slice(0, 5);
  for (const [index, { id }] of reporters.entries()) {
    await database
      .update(usersTable)
      .set({ createdAt: subDays(now, 3 + index * index * 25) })
      .where(eq(usersTable.id, id));
  }

  const samples: [TargetKey, ReportRow['reason'][]][] = [
    [SPAM_PIN, ['spam', 'spam', 'unsafe', 'spam', 'false_information']],
    [COMMENT, ['spam', 'spam']],
    [RUMOR_PIN, ['false_information']],
    [COMMUNITY, ['unsafe', 'spam', 'unsafe']],
    [{ targetType: 'user', targetId: spammer.id }, ['spam', 'harassment']],
  ];
  for (const [sampleIndex, [key, reasons]] of samples.entries()) {
    await database.delete(reports).where(isTarget(reports, key));
    await database.insert(reports).values(
      reasons.map((reason, index) => ({
        ...key,
        id: createSeedId(`report:${key.targetId}:${index}`),
        reason,
        reporterId: reporters[index]?.id,
        createdAt: subMinutes(now, 40 + sampleIndex * 20 - index * 5),
      })),
    );
    await refreshReportCount(database, key);
  }

  const moderatorId = moderator.id;
  const history: (typeof moderationActions.$inferInsert)[] = [
    { ...SPAM_PIN, action: 'auto_hide', createdAt: subMinutes(now, 20) },
    {
      targetType: 'user',
      targetId: suspended.id,
      moderatorId,
      action: 'suspend',
      createdAt: subMinutes(now, 1440),
    },
    { ...REMOVED_PIN, moderatorId, action: 'hide', createdAt: subMinutes(now, 1442) },
    { ...FOOD_COMMUNITY, moderatorId, action: 'dismiss', createdAt: subDays(now, 3) },
  ];
  const actions = history.map((action) => ({
    ...action,
    id: createSeedId(`action:${action.action}`),
  }));
  await database.delete(moderationActions).where(
    inArray(
      moderationActions.id,
      actions.map((action) => action.id),
    ),
  );
  await database.insert(moderationActions).values(actions);
}
