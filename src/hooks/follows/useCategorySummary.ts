import { useTranslation } from 'react-i18next';
import type { PinCategory } from '../../services/api/generated';
import { hasSameCategories } from '../../services/follows/areaFields';
import { useConfig } from '../useConfig';

const MAX_NAMED_COUNT = 2;

/** A short name for what an area follows: "Everything", "Food, Deal", "5 categories". */
export function useCategorySummary(categories: PinCategory[]): string {
  const { t } = useTranslation();
  const { hazardCategories } = useConfig();
  if (categories.length === 0) return t('follows.everything');
  if (hasSameCategories(categories, hazardCategories)) return t('follows.hazardsOnly');
  if (categories.length > MAX_NAMED_COUNT)
    return t('follows.categoryCount', { count: categories.length });
  return categories.map((category) => t(`categories.${category}`)).join(', ');
}
