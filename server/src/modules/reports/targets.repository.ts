import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/database.js';
import { users } from '../../db/schema/users.js';
import type { PinCategory } from '../pins/pins.rules.js';
import type { AuthorRow } from '../users/users.repository.js';
import { TARGET_TYPES, type TargetKey, type TargetType } from './reports.rules.js';
import { TARGET_DEFINITIONS } from './target-definitions.js';

/** Any reportable row in one shape. The author of a user target is that user. */
export interface Target extends TargetKey {
  author: (AuthorRow & { suspendedAt: Date | null; role: string }) | null;
  title: string | null;
  text: string | null;
  photoId: string | null;
  parentId: string | null;
  pinCategory: PinCategory | null;
  isPublic: boolean;
  isHidden: boolean;
  isFeatured: boolean;
  createdAt: Date;
  editedAt: Date | null;
}

const authors = alias(users, 'authors');

function selectOrNull<Value>(column: PgColumn | undefined): SQL<Value | null> {
  return column
    ? sql`${column}`.mapWith((value) => column.mapFromDriverValue(value) as Value)
    : sql`null`;
}

export async function selectTargets(
  executor: Executor,
  targetType: TargetType,
  targetIds: string[],
): Promise<Target[]> {
  const definition = TARGET_DEFINITIONS[targetType];
  const { table } = definition;
  const rows = await executor
    .select({
      targetId: sql<string>`${table.id}`,
      author: {
        id: authors.id,
        displayName: authors.displayName,
        avatarPhotoId: authors.avatarPhotoId,
        xp: authors.xp,
        suspendedAt: authors.suspendedAt,
        role: authors.role,
      },
      title: selectOrNull<string>(definition.title),
      text: selectOrNull<string>(definition.text),
      photoId: selectOrNull<string>(definition.photoId),
      parentId: selectOrNull<string>(definition.parentId),
      pinCategory: selectOrNull<PinCategory>(definition.pinCategory),
      isPublic: sql<boolean>`${definition.isPublic}`,
      isHidden: sql<boolean>`${selectOrNull(definition.visibility?.status)} is not distinct from 'hidden'`,
      isFeatured: sql<boolean>`${selectOrNull(definition.featuredAt)} is not null`,
      createdAt: sql`${table.createdAt}`.mapWith(users.createdAt),
      editedAt: selectOrNull<Date>(definition.editedAt),
    })
    .from(table)
    .leftJoin(authors, eq(authors.id, definition.authorId))
    .where(and(inArray(table.id, targetIds), definition.isPresent));
  return rows.map((row) => ({ ...row, targetType }));
}

export async function findTarget(
  executor: Executor,
  { targetType, targetId }: TargetKey,
): Promise<Target | undefined> {
  const [target] = await selectTargets(executor, targetType, [targetId]);
  return target;
}

/**
 * Serializes the reports and decisions on hideable content until the transaction ends. A user
 * target is not locked: two users who report each other would deadlock with `lockUser`.
 */
export async function lockTarget(
  transaction: Executor,
  key: TargetKey,
): Promise<Target | undefined> {
  const { table, visibility } = TARGET_DEFINITIONS[key.targetType];
  if (visibility) {
    await transaction
      .select({ id: table.id })
      .from(table)
      .where(eq(table.id, key.targetId))
      .for('no key update');
  }
  return findTarget(transaction, key);
}

export async function setTargetHidden(
  executor: Executor,
  { targetType, targetId }: TargetKey,
  isHidden: boolean,
): Promise<void> {
  const { table, visibility } = TARGET_DEFINITIONS[targetType];
  if (!visibility) throw new Error(`targetType=${targetType} cannot be hidden`);
  await executor
    .update(table)
    .set({ status: isHidden ? 'hidden' : visibility.restoredStatus })
    .where(eq(table.id, targetId));
}

type TargetColumns = Record<keyof TargetKey, PgColumn>;

export function isTarget(columns: TargetColumns, key: TargetKey | TargetColumns): SQL {
  return sql`(${columns.targetType} = ${key.targetType} and ${columns.targetId} = ${key.targetId})`;
}

/** The target that `columns` refers to has not been deleted. */
export function isTargetPresent(columns: TargetColumns): SQL {
  const conditions = TARGET_TYPES.map((targetType) => {
    const { table, isPresent } = TARGET_DEFINITIONS[targetType];
    return and(
      eq(columns.targetType, targetType),
      sql`exists (select from ${table} where ${and(eq(table.id, columns.targetId), isPresent)})`,
    );
  });
  return sql`${or(...conditions)}`;
}
