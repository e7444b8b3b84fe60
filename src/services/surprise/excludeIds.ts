import type { Suggestion } from '../api/generated';

/** The `excludeIds` of the request that follows `suggestion`, oldest first. */
export function buildNextExcludeIds(
  excludeIds: string[],
  suggestion: Suggestion,
  maxCount: number,
): string[] {
  const previousIds = suggestion.isRepeat ? [] : excludeIds;
  return [...previousIds, suggestion.place.id].slice(-maxCount);
}
