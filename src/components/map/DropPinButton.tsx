import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SIZES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useOpenDropPin } from '../../hooks/map/useOpenDropPin';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function DropPinButton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      isScaling
      aria-label={t('map.dropPin')}
      onPress={useOpenDropPin()}
      style={[styles.button, { backgroundColor: colors.accent }]}
    >
      <Icon name="plus" size={32} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.actionButton,
    height: SIZES.actionButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    boxShadow: SHADOWS.raised,
  },
});
