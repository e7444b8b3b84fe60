import { sql, type SQL } from 'drizzle-orm';
import { doublePrecision, text, timestamp, type PgColumn } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives the round trip through a `Date`. */
export const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const;

/** No default: every time comes from the context's clock. */
export const createdAtColumn = { createdAt: timestamp(TIMESTAMP_OPTIONS).notNull() };

export const pointColumns = { lat: doublePrecision().notNull(), lng: doublePrecision().notNull() };

export const visibilityColumn = {
  status: text({ enum: ['visible', 'hidden'] })
    .notNull()
    .default('visible'),
};

export interface PointColumns {
  lat: PgColumn;
  lng: PgColumn;
}

/** The expression of the GiST indexes. A query must use the same one to be served by them. */
export function toSqlPoint(table: PointColumns): SQL {
  return sql`point(${table.lng}, ${table.lat})`;
}
