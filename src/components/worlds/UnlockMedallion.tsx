import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { IconDisc } from '../common/IconDisc';

const BOUNCE = { damping: 9, stiffness: 150, mass: 1 };
const RAYS = 'M80 4v10M80 146v10M4 80h10M146 80h10M26 26l7 7M127 127l7 7M26 134l7-7M127 33l7-7';

/** An open lock that springs in. Reanimated skips the spring under reduced motion. */
export function UnlockMedallion({ size }: { size: number }): ReactElement {
  const { colors, getHue } = useTheme();
  const scale = useSharedValue(0.4);
  useEffect(() => scale.set(withSpring(1, BOUNCE)), [scale]);
  const entrance = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View aria-hidden style={entrance}>
      <Svg viewBox="0 0 160 160" width={size} height={size}>
        <Path d={RAYS} stroke={colors.warning} strokeWidth={5} strokeLinecap="round" />
        <Circle cx={80} cy={80} r={57} fill={getHue('green').tint} />
      </Svg>
      <View style={styles.center}>
        <IconDisc icon="lock-open-variant" hue="green" size={size * 0.55} isSolid />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
