import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES, CATEGORY_STYLES } from '../../constants/categories';
import type { PinCategory } from '../../services/api/generated';
import { IconRadioGrid } from '../common/IconRadioGrid';
import { Card } from '../common/Layout';

interface CategoryGridProps {
  value: PinCategory | null;
  onChange: (category: PinCategory) => void;
}

export function CategoryGrid({ value, onChange }: CategoryGridProps): ReactElement {
  const { t } = useTranslation();
  const options = CATEGORIES.map((category) => ({
    ...CATEGORY_STYLES[category],
    value: category,
    label: t(`categories.${category}`),
  }));
  return (
    <Card isFlush>
      <IconRadioGrid
        label={t('posting.category')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
