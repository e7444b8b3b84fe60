import type { TFunction } from 'i18next';
import type { PinCategory } from '../api/generated';

const SUGGESTION_KEYS = ['first', 'second', 'third'] as const;

/** The most general title comes first. */
export function listSuggestedTitles(category: PinCategory | null, t: TFunction): string[] {
  if (category !== 'traffic' && category !== 'flooding' && category !== 'alert') return [];
  return SUGGESTION_KEYS.map((key) => t(`posting.suggestions.${category}.${key}`));
}
