import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { appleIdentities } from '../../db/schema/auth.js';
import { blocks } from '../../db/schema/blocks.js';
import { communities, memberships } from '../../db/schema/communities.js';
import { diagnostics } from '../../db/schema/diagnostics.js';
import { achievements, exploredCells, presences, xpEvents } from '../../db/schema/exploration.js';
import { follows } from '../../db/schema/follows.js';
import { moderationActions, reports } from '../../db/schema/moderation.js';
import { notifications, notificationSettings, pushTokens } from '../../db/schema/notifications.js';
import { comments, confirmations, goneVotes, pins } from '../../db/schema/pins.js';
import { memories, places } from '../../db/schema/places.js';
import { photos, sessions, users } from '../../db/schema/users.js';
import { unlocks, walletItems } from '../../db/schema/wallet.js';
import { checkpoints, progress, rewards, worlds } from '../../db/schema/worlds.js';

export interface ExportSection {
  key: string;
  /** The section holds the rows in which this column is the user's id. */
  column: PgColumn;
  /** For a column that refers to a parent row instead: selects the ids of the user's parents. */
  selectParentIds?: (userId: string) => SQL;
  /** Credentials, which must not end up in a file that the user may share. */
  secretColumns?: PgColumn[];
}

/** Everything that is stored about a user, in display order. */
export const EXPORT_SECTIONS = [
  { key: 'profile', column: users.id },
  { key: 'sessions', column: sessions.userId, secretColumns: [sessions.tokenHash] },
  {
    key: 'appleIdentities',
    column: appleIdentities.userId,
    secretColumns: [appleIdentities.refreshToken],
  },
  { key: 'presence', column: presences.userId },
  { key: 'exploredCells', column: exploredCells.userId },
  { key: 'follows', column: follows.userId },
  { key: 'pins', column: pins.authorId },
  { key: 'confirmations', column: confirmations.userId },
  { key: 'goneVotes', column: goneVotes.userId },
  { key: 'comments', column: comments.authorId },
  { key: 'memories', column: memories.authorId },
  { key: 'photos', column: photos.uploaderId },
  { key: 'places', column: places.creatorId },
  { key: 'communities', column: communities.creatorId },
  { key: 'memberships', column: memberships.userId },
  { key: 'worlds', column: worlds.creatorId },
  {
    key: 'checkpoints',
    column: checkpoints.worldId,
    selectParentIds: (userId) =>
      sql`select ${worlds.id} from ${worlds} where ${worlds.creatorId} = ${userId}`,
  },
  { key: 'rewards', column: rewards.creatorId, secretColumns: [rewards.shopTokenHash] },
  { key: 'progress', column: progress.userId },
  { key: 'unlocks', column: unlocks.userId },
  { key: 'walletItems', column: walletItems.userId },
  { key: 'achievements', column: achievements.userId },
  { key: 'xpEvents', column: xpEvents.userId },
  { key: 'notifications', column: notifications.userId },
  { key: 'notificationSettings', column: notificationSettings.userId },
  { key: 'pushTokens', column: pushTokens.userId, secretColumns: [pushTokens.token] },
  { key: 'blocks', column: blocks.userId },
  { key: 'reports', column: reports.reporterId },
  { key: 'moderationActions', column: moderationActions.moderatorId },
  { key: 'diagnostics', column: diagnostics.userId },
] as const satisfies ExportSection[];
