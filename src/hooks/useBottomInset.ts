import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../constants/theme';

/** The iOS inset has spare room above the home bar. Android's navigation buttons fill theirs. */
const INSET_ADJUSTMENT = Platform.OS === 'android' ? SPACING.xs : -SPACING.sm;

/** The gap between the bottom of the window and a floating bar or a footer. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom + INSET_ADJUSTMENT, SPACING.md);
}

/** The height that the home bar, and on a tab the tab capsule, take from the bottom of a screen. */
export function useBottomInset(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return useBottomMargin() + (isInTab ? SIZES.tabBar : 0) + SPACING.sm;
}
