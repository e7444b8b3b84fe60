import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SHADOWS, SIZES, type HueName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  hue?: HueName;
  /** Set for a filter or a choice; leave out for an action. */
  isSelected?: boolean;
  /** Floats over the map. */
  isFloating?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  hue,
  isSelected,
  isFloating,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isAction = isSelected === undefined;
  const restingFill = isFloating ? colors.glassOpaque : isAction ? colors.accentFill : colors.fill;
  const ink = isSelected ? 'onAccent' : isAction ? 'accent' : 'text';
  return (
    <Touchable
      role={isAction ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          icon && styles.withIcon,
          isFloating && styles.floating,
          { backgroundColor: isSelected ? colors.accent : restingFill },
        ]}
      >
        {icon && <Icon name={icon} size={18} color={ink} hue={isSelected ? undefined : hue} />}
        <Text variant="control" color={ink} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 14,
    borderRadius: RADII.round,
  },
  withIcon: { paddingLeft: 10, paddingRight: 12 },
  floating: { boxShadow: SHADOWS.floating },
});
