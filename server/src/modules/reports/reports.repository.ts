import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { reports, type ReportRow } from '../../db/schema/moderation.js';
import { pins } from '../../db/schema/pins.js';
import type { TargetKey } from './reports.rules.js';
import { isTarget } from './targets.repository.js';

function isOpenReportOf(key: TargetKey): SQL | undefined {
  return and(isTarget(reports, key), eq(reports.state, 'open'));
}

export async function findReport(
  executor: Executor,
  reportId: string,
): Promise<ReportRow | undefined> {
  const [report] = await executor.select().from(reports).where(eq(reports.id, reportId));
  return report;
}

export async function hasOpenReport(
  executor: Executor,
  key: TargetKey,
  reporterId: string,
): Promise<boolean> {
  const isOwnOpenReport = and(isOpenReportOf(key), eq(reports.reporterId, reporterId));
  return (await executor.$count(reports, isOwnOpenReport)) > 0;
}

/** Leaves out deleted accounts, so that one person cannot add reports by signing up again. */
export function countOpenReporters(executor: Executor, key: TargetKey): Promise<number> {
  return executor.$count(reports, and(isOpenReportOf(key), isNotNull(reports.reporterId)));
}

/** Returns undefined when the id is taken. */
export async function insertReport(
  executor: Executor,
  report: typeof reports.$inferInsert,
): Promise<ReportRow | undefined> {
  const [row] = await executor.insert(reports).values(report).onConflictDoNothing().returning();
  return row;
}

export async function resolveReports(executor: Executor, key: TargetKey): Promise<void> {
  await executor.update(reports).set({ state: 'resolved' }).where(isOpenReportOf(key));
}

/** Copies the number of open reports to a pin's `reportCount`. Other targets keep no count. */
export async function refreshReportCount(executor: Executor, key: TargetKey): Promise<void> {
  if (key.targetType !== 'pin') return;
  await executor
    .update(pins)
    .set({ reportCount: executor.$count(reports, isOpenReportOf(key)) })
    .where(eq(pins.id, key.targetId));
}
