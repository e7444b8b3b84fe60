import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { COLORS, HUES } from '../../constants/theme';

const DURATION_MS = 2400;
const PIECE_COUNT = 44;
const PIECE_COLORS = [
  COLORS.light.warning,
  HUES.pink.solid,
  HUES.blue.solid,
  HUES.green.solid,
  HUES.orange.solid,
];
/** Successive multiples of the golden angle spread evenly around a circle. */
const GOLDEN_ANGLE = 2.39996;

function Piece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const reach = width * 0.62 * Math.sqrt((index + 1) / PIECE_COUNT);
  const angle = index * GOLDEN_ANGLE;
  const motion = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = reach * (1 - (1 - time) ** 5);
    return {
      opacity: Math.min(1, (1 - time) * 4),
      transform: [
        { translateX: Math.cos(angle) * spread },
        { translateY: Math.sin(angle) * spread + time ** 2 * height * 0.45 },
        { rotate: `${angle + time * (6 + (index % 7))}rad` },
      ],
    };
  });
  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  return (
    <Animated.View
      style={[styles.piece, index % 3 === 0 && styles.dot, { backgroundColor }, motion]}
    />
  );
}

/** One burst over its parent, on mount. It takes no touches, and reduced motion turns it off. */
export function Confetti(): ReactElement | null {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear })),
    [progress],
  );
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={styles.frame}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', left: '50%', top: '28%', width: 8, height: 14, borderRadius: 2 },
  dot: { height: 8, borderRadius: 4 },
});
