import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, type ColorName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icon';
import { Glass } from './Glass';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `glass` floats over a map or a picture. */
  variant?: 'filled' | 'glass' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color = 'text',
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const glyph = <Icon name={icon} color={isDisabled ? 'separator' : color} />;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      isScaling={variant === 'glass'}
    >
      {variant === 'glass' ? (
        <Glass radius={RADII.round} style={[styles.disc, styles.glass]}>
          {glyph}
        </Glass>
      ) : (
        <View style={[styles.disc, variant === 'filled' && { backgroundColor: colors.fill }]}>
          {glyph}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glass: { width: SIZES.roundControl, height: SIZES.roundControl },
});
