import { and, count, desc, eq, inArray, min, not, notExists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/database.js';
import { isAfterCursor, orderByNewest } from '../../db/keyset.js';
import { moderationStates, reports, type ReportRow } from '../../db/schema/moderation.js';
import { users } from '../../db/schema/users.js';
import type { PageRequest } from '../../utils/pagination.js';
import type { TargetType } from '../reports/reports.rules.js';
import { isTarget, isTargetPresent } from '../reports/targets.repository.js';
import type { ReasonSummary } from './moderation.schemas.js';

export interface ReasonRow extends ReasonSummary {
  targetId: string;
  firstReportedAt: Date | null;
}

const MAX_ACCOUNT_AGE_COUNT = 20;

const earlierReports = alias(reports, 'earlier_reports');

/** A target's first open report stands for it in the queue, which gives it a stable cursor. */
function isQueueEntry(executor: Executor): SQL | undefined {
  const earlierOpenReports = executor
    .select({ id: earlierReports.id })
    .from(earlierReports)
    .where(
      and(
        isTarget(earlierReports, reports),
        eq(earlierReports.state, 'open'),
        sql`(${earlierReports.createdAt}, ${earlierReports.id}) < (${reports.createdAt}, ${reports.id})`,
      ),
    );
  return and(eq(reports.state, 'open'), notExists(earlierOpenReports), isTargetPresent(reports));
}

export function selectQueueEntries(
  executor: Executor,
  { cursor, limit }: PageRequest,
): Promise<ReportRow[]> {
  return executor
    .select()
    .from(reports)
    .where(and(isQueueEntry(executor), isAfterCursor(reports, cursor)))
    .orderBy(orderByNewest(reports))
    .limit(limit + 1);
}

export function countQueueEntries(executor: Executor): Promise<number> {
  return executor.$count(reports, isQueueEntry(executor));
}

/** Summarizes the open reports by target and reason, most frequent first. */
export function selectReasonRows(
  executor: Executor,
  targetType: TargetType,
  targetIds: string[],
  now: Date,
): Promise<ReasonRow[]> {
  const accountAgeDays = sql`extract(day from ${now}::timestamptz - ${users.createdAt})::int`;
  const accountAgesDays = sql`array_remove(array_agg(${accountAgeDays} order by ${users.createdAt} desc), null)`;
  return executor
    .select({
      targetId: reports.targetId,
      reason: reports.reason,
      reportCount: count(),
      firstReportedAt: min(reports.createdAt),
      reporterAccountAgesDays: sql<number[]>`(${accountAgesDays})[1:${MAX_ACCOUNT_AGE_COUNT}]`,
    })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.reporterId))
    .where(
      and(
        eq(reports.state, 'open'),
        eq(reports.targetType, targetType),
        inArray(reports.targetId, targetIds),
      ),
    )
    .groupBy(reports.targetId, reports.reason)
    .orderBy(desc(count()), reports.reason);
}

export async function selectAutoHiddenIds(
  executor: Executor,
  targetType: TargetType,
  targetIds: string[],
): Promise<string[]> {
  const rows = await executor
    .select({ targetId: moderationStates.targetId })
    .from(moderationStates)
    .where(
      and(
        eq(moderationStates.targetType, targetType),
        inArray(moderationStates.targetId, targetIds),
        eq(moderationStates.isAutoHidden, true),
      ),
    );
  return rows.map((row) => row.targetId);
}

/** Deletes the reports and states of deleted targets. The history of actions stays. */
export async function deleteOrphanedRows(executor: Executor): Promise<void> {
  await executor.delete(reports).where(not(isTargetPresent(reports)));
  await executor.delete(moderationStates).where(not(isTargetPresent(moderationStates)));
}
