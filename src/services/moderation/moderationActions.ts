import type {
  CreateModerationActionData,
  ModerationHistoryEntry,
  ModerationItem,
} from '../api/generated';

export type ModerationRequest = Omit<CreateModerationActionData['body'], 'id'>;

/** What a moderator can do about a reported item. Suspension targets the item's author. */
export function listQueueActions(item: ModerationItem): ModerationRequest[] {
  const target = { targetType: item.targetType, targetId: item.targetId };
  const requests: ModerationRequest[] = [];
  if (item.targetType !== 'user') requests.push({ ...target, action: 'hide' });
  if (item.isHidden) requests.push({ ...target, action: 'restore' });
  requests.push({ ...target, action: 'dismiss' });
  if (item.author?.id && !item.isAuthorSuspended)
    requests.push({ targetType: 'user', targetId: item.author.id, action: 'suspend' });
  return requests;
}

/** The action that undoes `entry`, or null when its effect no longer holds. */
export function findReversal(entry: ModerationHistoryEntry): ModerationRequest | null {
  const { action, item, targetType, targetId } = entry;
  if ((action === 'hide' || action === 'auto_hide') && item?.isHidden)
    return { targetType, targetId, action: 'restore' };
  if (action === 'suspend' && item?.isAuthorSuspended)
    return { targetType, targetId, action: 'unsuspend' };
  if (action === 'feature' && item?.isFeatured)
    return { targetType, targetId, action: 'unfeature' };
  return null;
}
