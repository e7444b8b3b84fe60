export interface Cursor {
  createdAt: Date;
  id: string;
}

export interface PageRequest {
  cursor?: Cursor;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const CURSOR_SEPARATOR = '_';

/** Builds a page from a query that asked for `limit + 1` rows; the extra row signals a next page. */
export function buildPage<Item extends Cursor>(rows: Item[], limit: number): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = lastItem
    ? [lastItem.createdAt.toISOString(), lastItem.id].join(CURSOR_SEPARATOR)
    : null;
  return { items, nextCursor };
}

/** For a list whose rule bounds its length, such as the 50 entries of Pulse. */
export function buildSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
