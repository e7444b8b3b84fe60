import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EdgeFade } from '../components/common/EdgeFade';
import { Glass } from '../components/common/Glass';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { RADII, SIZES, SPACING } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { useAppStore } from '../hooks/useAppStore';
import { useBottomMargin } from '../hooks/useBottomInset';
import type { IconName } from '../models/icon';
import { mapStore } from '../stores/mapStore';
import type { TabRoutes } from './routes';

const TABS: { name: keyof TabRoutes; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'Map', icon: 'map-outline', selectedIcon: 'map' },
  { name: 'Worlds', icon: 'flag-variant-outline', selectedIcon: 'flag-variant' },
  { name: 'Wallet', icon: 'wallet-outline', selectedIcon: 'wallet' },
  { name: 'Following', icon: 'bookmark-multiple-outline', selectedIcon: 'bookmark-multiple' },
  { name: 'Me', icon: 'account-circle-outline', selectedIcon: 'account-circle' },
];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottom = useBottomMargin();
  const hasSheet = useAppStore(mapStore, ({ sheets }) => sheets.length > 0);
  const selectedName = state.routeNames[state.index];
  if (selectedName === 'Map' && hasSheet) return null;

  return (
    <>
      {selectedName !== 'Map' && <EdgeFade height={bottom + SPACING.md} />}
      <Glass role="tablist" radius={RADII.round} style={[styles.capsule, { bottom }]}>
        {TABS.map(({ name, icon, selectedIcon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && { backgroundColor: colors.accentFill }]}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
              <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Glass>
    </>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    height: SIZES.tabBar,
    flexDirection: 'row',
    padding: SPACING.xs,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
