import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, scheme } = useTheme();
  const selectedFill = scheme === 'dark' ? colors.separator : colors.surface;
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.fill }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: selectedFill }]}>
              <Text variant={isSelected ? 'captionStrong' : 'caption'} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.small + 3 },
  target: { flex: 1, minHeight: SIZES.touchTarget, padding: 3 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.small,
  },
});
