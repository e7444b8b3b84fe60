import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LEVEL_UP_DURATION_MS } from '../../constants/exploration';
import { RADII, SHADOWS, SPACING, SPRING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useLevelUp } from '../../hooks/exploration/useLevelUp';
import { Confetti } from '../common/Confetti';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { LevelRing } from './LevelRing';

/** Leaves room above for the toast of the action that earned the level. */
const TOP_OFFSET = 72;

function LevelCard({ level }: { level: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const marginTop = useSafeAreaInsets().top + TOP_OFFSET;
  const scale = useSharedValue(0.6);
  const entrance = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const title = t('exploration.levelUp.title', { level });

  useEffect(() => {
    scale.set(withSpring(1, SPRING));
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(title);
  }, [scale, title]);

  return (
    <Animated.View
      style={[
        styles.card,
        { marginTop, backgroundColor: colors.surface, borderColor: colors.glassBorder },
        entrance,
      ]}
    >
      <LevelRing level={level} progress={1} isCompact />
      <Column style={styles.texts}>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {t('exploration.levelUp.message')}
        </Text>
      </Column>
    </Animated.View>
  );
}

/** Appears over any screen for a moment when the user's level rises. Taps pass through it. */
export function LevelUpCelebration(): ReactElement | null {
  const level = useLevelUp(LEVEL_UP_DURATION_MS);
  if (level === null) return null;
  return (
    <View key={level} style={styles.overlay}>
      <Confetti />
      <LevelCard level={level} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none' },
  card: {
    maxWidth: '88%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.xl,
    borderRadius: RADII.round,
    borderWidth: 1,
    boxShadow: SHADOWS.raised,
  },
  texts: { flexShrink: 1 },
});
