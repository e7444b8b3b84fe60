import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import { ApiError, assertFound } from '../../http/api-error.js';
import { assertOwnReplay, createIdConflictError, type Creation } from '../../utils/idempotency.js';
import { refreshReportCount, resolveReports } from '../reports/reports.repository.js';
import { lockTarget, type Target } from '../reports/targets.repository.js';
import { lockUser } from '../users/users.repository.js';
import { findAction, insertAction, setFeaturedAt, setSuspendedAt } from './actions.repository.js';
import type { ModeratorAction } from './moderation.rules.js';
import type { CreateActionRequest, ModerationItem } from './moderation.schemas.js';
import { getModerationItem } from './queue.service.js';
import { hideTarget, liftAutomaticHide, restoreTarget } from './visibility.service.js';

type ActionHandler = (transaction: Executor, target: Target, now: Date) => Promise<void>;

const ACTION_HANDLERS: Record<ModeratorAction, ActionHandler> = {
  hide: hideTarget,
  restore: restoreTarget,
  dismiss: liftAutomaticHide,
  async suspend(transaction, target, now) {
    if (target.author?.role === 'moderator') {
      throw new ApiError('forbidden', 'A user with role=moderator cannot be suspended');
    }
    await setSuspendedAt(transaction, target.targetId, now);
  },
  unsuspend: (transaction, target) => setSuspendedAt(transaction, target.targetId, null),
  async feature(transaction, target, now) {
    if (!target.isPublic)
      throw new ApiError('world_unavailable', `worldId=${target.targetId} is not published`);
    await setFeaturedAt(transaction, target.targetId, now);
  },
  unfeature: (transaction, target) => setFeaturedAt(transaction, target.targetId, null),
};

const RESOLVING_ACTIONS: ModeratorAction[] = ['hide', 'restore', 'dismiss', 'suspend'];

/** Applies and records the action, and returns the item in its new state. */
export async function createModerationAction(
  context: Context,
  moderatorId: string,
  request: CreateActionRequest,
): Promise<Creation<ModerationItem>> {
  const isReplay = await context.database.transaction(async (transaction) => {
    await lockUser(transaction, moderatorId);
    const storedAction = await findAction(transaction, request.id);
    if (storedAction) {
      assertOwnReplay(storedAction.moderatorId, moderatorId);
      return true;
    }
    const target = await lockTarget(transaction, request);
    assertFound(target, `targetType=${request.targetType} targetId=${request.targetId}`);
    const now = context.clock.now();
    if (!(await insertAction(transaction, { ...request, moderatorId, createdAt: now }))) {
      throw createIdConflictError();
    }
    await ACTION_HANDLERS[request.action](transaction, target, now);
    if (RESOLVING_ACTIONS.includes(request.action)) {
      await resolveReports(transaction, target);
      await refreshReportCount(transaction, target);
    }
    return false;
  });
  return { resource: await getModerationItem(context, request), isReplay };
}
