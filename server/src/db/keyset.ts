import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Cursor } from '../utils/pagination.js';

interface KeysetColumns {
  createdAt: PgColumn;
  id: PgColumn;
}

/** Selects the rows that follow `cursor` in the order of `orderByNewest`. */
export function isAfterCursor(table: KeysetColumns, cursor: Cursor | undefined): SQL | undefined {
  return cursor && sql`(${table.createdAt}, ${table.id}) < (${cursor.createdAt}, ${cursor.id})`;
}

export function orderByNewest(table: KeysetColumns): SQL {
  return sql`${table.createdAt} desc, ${table.id} desc`;
}
