import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES, CATEGORY_STYLES } from '../../constants/categories';
import { useConfig } from '../../hooks/useConfig';
import type { PinCategory } from '../../services/api/generated';
import { hasSameCategories } from '../../services/follows/areaFields';
import { Chip } from '../common/Chip';
import { Column, Row } from '../common/Layout';
import { SectionTitle } from '../common/ListGroup';

interface CategoryFilterFieldProps {
  /** Empty means all. */
  categories: PinCategory[];
  onChange: (categories: PinCategory[]) => void;
}

export function CategoryFilterField({
  categories,
  onChange,
}: CategoryFilterFieldProps): ReactElement {
  const { t } = useTranslation();
  const { hazardCategories } = useConfig();
  const toggleCategory = (category: PinCategory): void =>
    onChange(
      categories.includes(category)
        ? categories.filter((other) => other !== category)
        : [...categories, category],
    );
  return (
    <Column gap="xs">
      <SectionTitle>{t('follows.editor.categories')}</SectionTitle>
      <Row isWrapping style={{ rowGap: 0 }}>
        <Chip
          label={t('follows.everything')}
          isSelected={categories.length === 0}
          onPress={() => onChange([])}
        />
        <Chip
          label={t('follows.hazardsOnly')}
          isSelected={hasSameCategories(categories, hazardCategories)}
          onPress={() => onChange(hazardCategories)}
        />
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            {...CATEGORY_STYLES[category]}
            label={t(`categories.${category}`)}
            isSelected={categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </Row>
    </Column>
  );
}
