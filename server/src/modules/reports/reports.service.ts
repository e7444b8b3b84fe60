import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { ReportRow } from '../../db/schema/moderation.js';
import { ApiError, assertFound } from '../../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js';
import { assertOwnReplay, createIdConflictError, type Creation } from '../../utils/idempotency.js';
import { hideAutomatically } from '../moderation/visibility.service.js';
import { lockUser } from '../users/users.repository.js';
import {
  countOpenReporters,
  findReport,
  hasOpenReport,
  insertReport,
  refreshReportCount,
} from './reports.repository.js';
import { AUTO_HIDE_REPORTER_COUNT, type TargetKey } from './reports.rules.js';
import type { CreateReportRequest } from './reports.schemas.js';
import { lockTarget, type Target } from './targets.repository.js';

const REPORT_RATE_LIMIT: RateLimit = { name: 'reports', maxCount: 30, windowSeconds: 3600 };

async function lockReportableTarget(
  transaction: Executor,
  key: TargetKey,
  reporterId: string,
): Promise<Target> {
  const description = `targetType=${key.targetType} targetId=${key.targetId}`;
  const storedTarget = await lockTarget(transaction, key);
  if (await hasOpenReport(transaction, key, reporterId)) {
    throw new ApiError('already_reported', `The user has an open report on ${description}`);
  }
  const target = storedTarget?.isPublic ? storedTarget : undefined;
  assertFound(target, description);
  if (target.author?.id === reporterId)
    throw new ApiError('self_target', `${description} belongs to the reporter`);
  return target;
}

export async function createReport(
  context: Context,
  reporterId: string,
  request: CreateReportRequest,
): Promise<Creation<ReportRow>> {
  // A replay is not a new report, so the limit neither counts nor refuses it.
  if (!(await findReport(context.database, request.id))) {
    await consumeRateLimit(context, REPORT_RATE_LIMIT, reporterId);
  }
  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, reporterId);
    const storedReport = await findReport(transaction, request.id);
    if (storedReport) {
      assertOwnReplay(storedReport.reporterId, reporterId);
      return { resource: storedReport, isReplay: true };
    }
    const target = await lockReportableTarget(transaction, request, reporterId);
    const now = context.clock.now();
    const report = await insertReport(transaction, { ...request, reporterId, createdAt: now });
    if (!report) throw createIdConflictError();
    await refreshReportCount(transaction, target);
    if (
      target.targetType !== 'user' &&
      (await countOpenReporters(transaction, target)) >= AUTO_HIDE_REPORTER_COUNT
    ) {
      await hideAutomatically(transaction, target, now);
    }
    return { resource: report, isReplay: false };
  });
}
