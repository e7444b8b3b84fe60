import { groupBy, minBy, sumBy, uniq } from 'es-toolkit';
import type { Context } from '../../context.js';
import { assertFound } from '../../http/api-error.js';
import { buildPage, type Page, type PageRequest } from '../../utils/pagination.js';
import { buildPhotoUrls } from '../photos/photos.mappers.js';
import type { TargetKey, TargetType } from '../reports/reports.rules.js';
import { selectTargets } from '../reports/targets.repository.js';
import { toAuthor } from '../users/users.mappers.js';
import { selectActions } from './actions.repository.js';
import type { HistoryEntry, ModerationItem, ModerationQueue } from './moderation.schemas.js';
import {
  countQueueEntries,
  deleteOrphanedRows,
  selectAutoHiddenIds,
  selectQueueEntries,
  selectReasonRows,
} from './queue.repository.js';

async function loadItemsOfType(
  { database, settings, clock }: Context,
  targetType: TargetType,
  targetIds: string[],
): Promise<ModerationItem[]> {
  const targets = await selectTargets(database, targetType, targetIds);
  const autoHiddenIds = await selectAutoHiddenIds(database, targetType, targetIds);
  const reasonRows = await selectReasonRows(database, targetType, targetIds, clock.now());
  const reasonsByTargetId = groupBy(reasonRows, (row) => row.targetId);
  return targets.map((target) => {
    const reasons = reasonsByTargetId[target.targetId] ?? [];
    return {
      ...target,
      ...buildPhotoUrls(settings, target.photoId),
      author: toAuthor(settings, target.author),
      isAuthorSuspended: Boolean(target.author?.suspendedAt),
      isAutoHidden: autoHiddenIds.includes(target.targetId),
      reportCount: sumBy(reasons, (row) => row.reportCount),
      firstReportedAt:
        minBy(reasons, (row) => Number(row.firstReportedAt))?.firstReportedAt ?? null,
      reasons,
    };
  });
}

/** Returns the item of each key at the key's index, or null where the target was deleted. */
async function loadItems(context: Context, keys: TargetKey[]): Promise<(ModerationItem | null)[]> {
  const items: ModerationItem[] = [];
  for (const targetType of uniq(keys.map((key) => key.targetType))) {
    const targetIds = keys
      .filter((key) => key.targetType === targetType)
      .map((key) => key.targetId);
    items.push(...(await loadItemsOfType(context, targetType, targetIds)));
  }
  return keys.map(
    (key) =>
      items.find((item) => item.targetType === key.targetType && item.targetId === key.targetId) ??
      null,
  );
}

export async function getModerationItem(
  context: Context,
  { targetType, targetId }: TargetKey,
): Promise<ModerationItem> {
  const [item] = await loadItemsOfType(context, targetType, [targetId]);
  assertFound(item, `targetType=${targetType} targetId=${targetId}`);
  return item;
}

export async function listModerationQueue(
  context: Context,
  request: PageRequest,
): Promise<ModerationQueue> {
  const page = buildPage(await selectQueueEntries(context.database, request), request.limit);
  const items = await loadItems(context, page.items);
  return {
    ...page,
    items: items.filter((item) => item !== null),
    totalCount: await countQueueEntries(context.database),
  };
}

export async function listModerationHistory(
  context: Context,
  request: PageRequest,
): Promise<Page<HistoryEntry>> {
  const page = buildPage(await selectActions(context.database, request), request.limit);
  const items = await loadItems(context, page.items);
  return {
    ...page,
    items: page.items.map((action, index) => ({ ...action, item: items[index] ?? null })),
  };
}

export function purgeOrphanedReports({ database }: Context): Promise<void> {
  return deleteOrphanedRows(database);
}
