import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';

/** `substring` needs the query as typed; `similar` tolerates typos and another word order. */
export type MatchMode = 'substring' | 'similar';

interface TextMatch {
  where: SQL;
  orderBy: SQL[];
}

// One wrong letter in a word of six letters leaves a similarity of 0.4.
const MIN_WORD_SIMILARITY = '0.4';
// Keeps the quality of a match relevant among results that are all a few steps away.
const DISTANCE_OFFSET_M = 500;

/** Sets the threshold of the `<%` operator until `transaction` ends. */
export async function setSimilarityThreshold(transaction: Executor): Promise<void> {
  await transaction.execute(
    sql`select set_config('pg_trgm.word_similarity_threshold', ${MIN_WORD_SIMILARITY}, true)`,
  );
}

/** `searchText` holds normalized names, separated by ` | `. */
export function buildTextMatch(
  mode: MatchMode,
  query: string,
  searchText: SQLWrapper,
  distanceM: SQL,
): TextMatch {
  const normalizedQuery = sql`normalize_search_text(${query})`;
  if (mode === 'similar') {
    return {
      where: sql`${normalizedQuery} <% ${searchText}`,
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
    where: sql`${searchText} like '%' || ${pattern} || '%'`,
    orderBy: [sql`(${distanceM} + ${DISTANCE_OFFSET_M}) * ${distanceFactor}`],
  };
}
