import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { blocks } from '../../db/schema/blocks.js';

/** Excludes the rows whose author the viewer has blocked. A guest has blocked nobody. */
export function isAuthorNotBlocked(
  authorId: PgColumn,
  viewerId: string | undefined,
): SQL | undefined {
  if (!viewerId) return undefined;
  return sql`not exists (select from ${blocks} where ${blocks.userId} = ${viewerId} and ${blocks.blockedUserId} = ${authorId})`;
}
