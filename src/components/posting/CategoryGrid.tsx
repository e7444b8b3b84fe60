import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES, CATEGORY_STYLES } from '../../constants/categories';
import { FONTS, RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { PinCategory } from '../../services/api/generated';
import { IconDisc } from '../common/IconDisc';
import { Card } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const DISC_SIZE = 46;

interface CategoryGridProps {
  value: PinCategory | null;
  onChange: (category: PinCategory) => void;
}

export function CategoryGrid({ value, onChange }: CategoryGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors, getHue } = useTheme();
  return (
    <Card isFlush role="radiogroup" aria-label={t('posting.category')} style={styles.grid}>
      {CATEGORIES.map((category) => {
        const { icon, hue } = CATEGORY_STYLES[category];
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            style={styles.cell}
          >
            <View
              style={[
                styles.ring,
                { borderColor: isSelected ? getHue(hue).solid : colors.surface },
              ]}
            >
              <IconDisc icon={icon} hue={hue} size={DISC_SIZE} isSolid={isSelected} />
            </View>
            <Text
              variant="label"
              isCentered
              maxFontSizeMultiplier={1.3}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {t(`categories.${category}`)}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  cell: { width: '20%', alignItems: 'center', gap: 1 },
  label: { fontFamily: FONTS.medium, letterSpacing: -0.3 },
  selectedLabel: { fontFamily: FONTS.bold },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.round },
});
