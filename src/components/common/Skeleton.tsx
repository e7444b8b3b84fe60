import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Card, Column, Row } from './Layout';

const PULSE_DURATION_MS = 800;

/** The pulsing container of `SkeletonBlock`s that mirror a loading layout. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: SPACING.md }, pulse]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({
  height,
  width = '100%',
  radius = RADII.card,
}: SkeletonBlockProps): ReactElement {
  return (
    <View
      style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.fill }}
    />
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <Card gap="xl">
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md">
            <SkeletonBlock width={40} height={40} radius={RADII.round} />
            <Column isFlexible gap="sm">
              <SkeletonBlock width={index % 2 === 0 ? '80%' : '60%'} height={14} />
              <SkeletonBlock width="40%" height={10} />
            </Column>
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}
