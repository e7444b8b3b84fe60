import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /**
   * `tab` is a large title; `back` and `close` are a bar with that button; `floating` is a glass
   * back button over a map or a picture that reaches under the status bar; `none` is for a
   * first screen, which has nothing to go back to.
   */
  header?: 'tab' | 'back' | 'close' | 'floating' | 'none';
  trailing?: ReactNode;
  /** Gives a floating header a solid ground and its title, once content scrolls under it. */
  hasBackdrop?: boolean;
}

export function ScreenHeader({
  title,
  header = 'back',
  trailing,
  hasBackdrop,
}: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;

  if (header === 'none') return null;
  if (header === 'tab') {
    return (
      <Row style={[styles.bar, { paddingTop: paddingTop + SPACING.xs }]}>
        <Text role="heading" variant="display" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Row>
    );
  }
  const isFloating = header === 'floating';
  return (
    <Row
      style={[
        styles.bar,
        { paddingTop },
        isFloating && styles.floating,
        hasBackdrop && { backgroundColor: colors.background },
      ]}
    >
      <IconButton
        icon={header === 'close' ? 'close' : 'chevron-left'}
        label={t(header === 'close' ? 'common.close' : 'common.back')}
        variant={isFloating ? 'glass' : 'filled'}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (!isFloating || hasBackdrop) && (
        <Text role="heading" variant="headline" isCentered numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
  trailing: {
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
});
