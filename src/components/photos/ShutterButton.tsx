import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Touchable } from '../common/Touchable';

interface ShutterButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('photos.shutter')}
      disabled={isDisabled}
      isScaling
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.onColor }]}
    >
      <View style={[styles.disc, { backgroundColor: isDisabled ? colors.fill : colors.onColor }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { width: 76, height: 76, padding: SPACING.xs, borderWidth: 4, borderRadius: RADII.round },
  disc: { flex: 1, borderRadius: RADII.round },
});
