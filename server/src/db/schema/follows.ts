import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { PIN_CATEGORIES } from '../../modules/pins/pins.rules.js';
import { createdAtColumn, pointColumns, TIMESTAMP_OPTIONS, type PointColumns } from '../columns.js';
import { places } from './places.js';
import { users } from './users.js';

/**
 * A box that contains the followed circle, and the expression of its GiST index.
 * A degree is 111,195 m; the smaller divisor leaves a margin for the curvature.
 */
export function toSqlFollowBox(table: PointColumns & { radiusM: PgColumn }): SQL {
  const latDelta = sql`${table.radiusM} / 110000::float8`;
  const lngDelta = sql`${latDelta} / cos(radians(${table.lat}))`;
  return sql`box(point(${table.lng} - ${lngDelta}, ${table.lat} - ${latDelta}), point(${table.lng} + ${lngDelta}, ${table.lat} + ${latDelta}))`;
}

export const follows = pgTable(
  'follows',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    label: text().notNull(),
    ...pointColumns,
    radiusM: integer().notNull(),
    /** Empty means all. */
    categories: text({ enum: PIN_CATEGORIES }).array().notNull(),
    notify: boolean().notNull().default(true),
    placeId: uuid().references(() => places.id, { onDelete: 'set null' }),
    lastNotifiedAt: timestamp(TIMESTAMP_OPTIONS),
    /** The creation time of the oldest hazard pin that the notification limit held back. */
    heldSince: timestamp(TIMESTAMP_OPTIONS),
    ...createdAtColumn,
  },
  (table) => [
    // A central pin lies in thousands of areas. The ranges skip those that it cannot change.
    index('follows_delivery_index').using(
      'gist',
      toSqlFollowBox(table),
      sql`tstzrange(${table.lastNotifiedAt}, null)`,
      sql`tstzrange(null, ${table.heldSince})`,
    ),
    index().on(table.userId),
    index()
      .on(table.placeId)
      .where(sql`${table.placeId} is not null`),
    index()
      .on(table.heldSince)
      .where(sql`${table.heldSince} is not null`),
  ],
);

export type FollowRow = typeof follows.$inferSelect;
