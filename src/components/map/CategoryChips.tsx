import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CATEGORIES, CATEGORY_STYLES } from '../../constants/categories';
import { SPACING } from '../../constants/theme';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import { mapStore } from '../../stores/mapStore';
import { Chip } from '../common/Chip';

export function CategoryChips(): ReactElement {
  const { t } = useTranslation();
  const store = useStoreApi(mapStore);
  const categories = useAppStore(mapStore, (state) => state.categories);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        isFloating
        label={t('map.allCategories')}
        isSelected={categories.length === 0}
        onPress={() => store.getState().clearCategories()}
      />
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          isFloating
          {...CATEGORY_STYLES[category]}
          label={t(`categories.${category}`)}
          isSelected={categories.includes(category)}
          onPress={() => store.getState().toggleCategory(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
