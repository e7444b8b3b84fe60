import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { RADII, SHADOWS, SIZES, SPACING, type ColorName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icon';
import type { ToastType } from '../../utils/toast';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_ICONS: Record<ToastType, { name: IconName; color: ColorName }> = {
  success: { name: 'check-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
  info: { name: 'information', color: 'accent' },
};

function ToastCard({ type, message }: { type: ToastType; message?: string }): ReactElement | null {
  const { colors } = useTheme();
  if (!message) return null;
  return (
    <View
      style={[styles.toast, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    >
      <Icon {...TOAST_ICONS[type]} />
      <Text variant="control">{message}</Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard type="success" message={text1} />,
  error: ({ text1 }) => <ToastCard type="error" message={text1} />,
  info: ({ text1 }) => <ToastCard type="info" message={text1} />,
};

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={useSafeAreaInsets().top + SPACING.sm}
      visibilityTime={3500}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    minHeight: SIZES.roundControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.panel,
    boxShadow: SHADOWS.raised,
  },
});
