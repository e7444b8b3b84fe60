import { sql, type SQL } from 'drizzle-orm';
import { toSqlPoint } from '../../db/columns.js';
import type { Executor } from '../../db/database.js';
import type { pins } from '../../db/schema/pins.js';
import type { places } from '../../db/schema/places.js';
import { selectDistanceM } from '../../db/spatial.js';
import type { SearchQuery } from './search.schemas.js';

/** `substring` needs the query as typed; `similar` tolerates typos and another word order. */
export type MatchMode = 'substring' | 'similar';

interface SearchSource {
  /** Its `searchText` holds normalized names, separated by ` | `. */
  table: typeof places | typeof pins;
  isListed: SQL | undefined;
}

interface TextMatch {
  where: SQL;
  orderBy: SQL[];
}

// One wrong letter in a word of six letters leaves a similarity of 0.4.
const MIN_WORD_SIMILARITY = '0.4';
// Keeps the quality of a match relevant among results that are all a few steps away.
const DISTANCE_OFFSET_M = 500;
// A common word matches thousands of rows, so only the nearest ones are ranked.
const MAX_CANDIDATE_COUNT = 200;

/**
 * Sets the threshold of the `<%` operator until `transaction` ends. PostgreSQL prices that
 * operator like `=` and would apply it to every live pin, so only bitmap scans are left to it.
 */
export async function configureSimilarMatching(transaction: Executor): Promise<void> {
  await transaction.execute(
    sql`select set_config('pg_trgm.word_similarity_threshold', ${MIN_WORD_SIMILARITY}, true),
      set_config('enable_indexscan', 'off', true)`,
  );
}

export function buildTextMatch(
  mode: MatchMode,
  search: SearchQuery,
  { table, isListed }: SearchSource,
): TextMatch {
  const { searchText } = table;
  const distanceM = selectDistanceM(table, search);
  const normalizedQuery = sql`normalize_search_text(${search.query})`;
  if (mode === 'similar') {
    return {
      where: sql`${isListed} and ${normalizedQuery} <% ${searchText}`,
      orderBy: [
        sql`round(word_similarity(${normalizedQuery}, ${searchText}) * 10) desc`,
        distanceM,
      ],
    };
  }
  // Escaping follows normalization, which turns full-width characters into LIKE wildcards.
  const pattern = sql`regexp_replace(${normalizedQuery}, ${String.raw`[%_\\]`}, ${String.raw`\\\&`}, 'g')`;
  const names = sql`('| ' || ${searchText} || ' |')`;
  // A whole name ranks first, then the start of a name, the start of a word, and any part.
  const distanceFactor = sql`case
    when ${names} like '%| ' || ${pattern} || ' |%' then 1
    when ${names} like '%| ' || ${pattern} || '%' then 2
    when ${names} like '% ' || ${pattern} || '%' then 3
    else 20 end`;
  return {
    where: sql`${table.id} in (
      select ${table.id} from ${table}
      where ${isListed} and ${searchText} like '%' || ${pattern} || '%'
      order by ${toSqlPoint(table)} <-> point(${search.lng}, ${search.lat})
      limit ${MAX_CANDIDATE_COUNT})`,
    orderBy: [sql`(${distanceM} + ${DISTANCE_OFFSET_M}) * ${distanceFactor}`],
  };
}
