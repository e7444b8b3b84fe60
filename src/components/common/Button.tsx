import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SIZES, SPACING, type ColorName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'accentFill', ink: 'accent' },
  neutral: { fill: 'fill', ink: 'text' },
  destructive: { fill: 'dangerFill', ink: 'danger' },
  plain: { fill: null, ink: 'accent' },
} satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

const DISABLED_VARIANT = { fill: 'fill', ink: 'textSecondary' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  /** The label, or a line beside the button, must say why. */
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  const hasFill = fill !== null && variant !== 'plain';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        hasFill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={isCompact ? 18 : 22} />
      )}
      <Text variant={isCompact ? 'control' : 'headline'} color={ink} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
  compact: {
    minHeight: SIZES.touchTarget,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.round,
  },
});
