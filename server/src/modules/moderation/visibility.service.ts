import type { Executor } from '../../db/database.js';
import { publishPinChanges } from '../events/events.repository.js';
import { setTargetHidden, type Target } from '../reports/targets.repository.js';
import { insertAction } from './actions.repository.js';
import { hashContent } from './moderation.rules.js';
import {
  findModerationState,
  getPinPoint,
  upsertModerationState,
} from './visibility.repository.js';

// Every function here needs the lock of `lockTarget`.

async function changeVisibility(
  transaction: Executor,
  target: Target,
  isHidden: boolean,
): Promise<void> {
  if (target.isHidden === isHidden) return;
  await setTargetHidden(transaction, target, isHidden);
  if (target.targetType === 'pin') {
    const point = await getPinPoint(transaction, target.targetId);
    await publishPinChanges(transaction, [{ ...point, isRemoval: isHidden }]);
  }
}

export async function hideTarget(transaction: Executor, target: Target): Promise<void> {
  await changeVisibility(transaction, target, true);
  await upsertModerationState(transaction, target, {
    isAutoHidden: false,
    restoredContentHash: null,
  });
}

export async function restoreTarget(transaction: Executor, target: Target): Promise<void> {
  await changeVisibility(transaction, target, false);
  await upsertModerationState(transaction, target, {
    isAutoHidden: false,
    restoredContentHash: hashContent(target),
  });
}

/** Hides the target pending review, unless a moderator has restored this same content. */
export async function hideAutomatically(
  transaction: Executor,
  target: Target,
  now: Date,
): Promise<void> {
  const state = await findModerationState(transaction, target);
  if (state?.restoredContentHash === hashContent(target)) return;
  await changeVisibility(transaction, target, true);
  await upsertModerationState(transaction, target, {
    isAutoHidden: true,
    restoredContentHash: null,
  });
  const { targetType, targetId } = target;
  await insertAction(transaction, { action: 'auto_hide', targetType, targetId, createdAt: now });
}

/** Restores a target that reports hid. A moderator's own hide stays. */
export async function liftAutomaticHide(transaction: Executor, target: Target): Promise<void> {
  const state = await findModerationState(transaction, target);
  if (state?.isAutoHidden) await restoreTarget(transaction, target);
}
