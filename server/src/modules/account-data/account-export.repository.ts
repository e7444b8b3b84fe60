import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import type { ExportSection } from './export-sections.js';

const MAX_ITEMS_PER_SECTION = 100_000;

export async function selectSectionItems(
  executor: Executor,
  { column, selectParentIds, secretColumns = [] }: ExportSection,
  userId: string,
): Promise<{ itemCount: number; items: Record<string, unknown>[] }> {
  const where = selectParentIds
    ? sql`${column} in (${selectParentIds(userId)})`
    : eq(column, userId);
  const columns = Object.entries(getTableColumns(column.table)).filter(
    ([, tableColumn]) => !secretColumns.includes(tableColumn),
  );
  const items = await executor
    .select(Object.fromEntries(columns))
    .from(column.table)
    .where(where)
    .limit(MAX_ITEMS_PER_SECTION);
  const isComplete = items.length < MAX_ITEMS_PER_SECTION;
  return {
    itemCount: isComplete ? items.length : await executor.$count(column.table, where),
    items,
  };
}
