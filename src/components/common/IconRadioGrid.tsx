import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONTS, RADII, SPACING, type HueName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DISC_SIZE = 46;

interface IconRadioGridProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; icon: IconName; hue: HueName }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A radio group of labelled icons, five to a row, for a flush `Card`. */
export function IconRadioGrid<Value extends string>({
  label,
  options,
  value,
  onChange,
}: IconRadioGridProps<Value>): ReactElement {
  const { colors, getHue } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const borderColor = isSelected ? getHue(option.hue).solid : colors.surface;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.cell}
          >
            <View style={[styles.ring, { borderColor }]}>
              <IconDisc icon={option.icon} hue={option.hue} size={DISC_SIZE} isSolid={isSelected} />
            </View>
            <Text
              variant="label"
              isCentered
              maxFontSizeMultiplier={1.3}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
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
