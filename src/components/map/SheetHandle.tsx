import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Touchable } from '../common/Touchable';

export const SHEET_HANDLE_HEIGHT = 18;

/** The grabber of a sheet. A tap does what a drag does, for those who cannot drag. */
export function SheetHandle(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { animatedIndex, expand, collapse } = useBottomSheet();
  return (
    <Touchable
      aria-label={t('map.resizeSheet')}
      hitSlop={SPACING.md}
      onPress={() => (animatedIndex.get() < 0.5 ? expand() : collapse())}
      style={styles.target}
    >
      <View style={[styles.grabber, { backgroundColor: colors.separator }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    height: SHEET_HANDLE_HEIGHT,
    justifyContent: 'center',
  },
  grabber: { width: 36, height: 5, borderRadius: RADII.round },
});
