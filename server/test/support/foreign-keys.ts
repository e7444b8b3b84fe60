import { getTableName } from 'drizzle-orm';
import { snakeCase } from 'es-toolkit';

/** Maps each `table.column` that refers to `tableName` to its `ON DELETE` action. */
export async function selectReferences(server, tableName) {
  const { rows } = await server.database.$client.query(
    `select conrelid::regclass || '.' || attname as name,
            case confdeltype when 'c' then 'cascade' when 'n' then 'set null' else 'restrict' end as action
     from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any (conkey)
     where confrelid = $1::regclass order by 1`,
    [tableName],
  );
  return Object.fromEntries(rows.map(({ name, action }) => [name, action]));
}

export function formatColumnName(column) {
  return `${getTableName(column.table)}.${snakeCase(column.name)}`;
}
