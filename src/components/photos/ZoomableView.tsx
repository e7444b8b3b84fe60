import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { SPRING } from '../../constants/theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills the window. A pinch or a double tap zooms its content, and a drag moves it. */
export function ZoomableView({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const moveWithinBounds = (changeX: number, changeY: number): void => {
    'worklet';
    const overflow = Math.max(0, scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -width * overflow, width * overflow));
    offsetY.set(clamp(offsetY.get() + changeY, -height * overflow, height * overflow));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const growth = nextScale / scale.get() - 1;
    scale.set(nextScale);
    // The point between the fingers stays where it is.
    moveWithinBounds(
      (offsetX.get() + width / 2 - focalX) * growth,
      (offsetY.get() + height / 2 - focalY) * growth,
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveWithinBounds(changeX, changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withSpring(nextScale, SPRING));
      offsetX.set(withSpring((width / 2 - x) * (nextScale - 1), SPRING));
      offsetY.set(withSpring((height / 2 - y) * (nextScale - 1), SPRING));
    });

  const zoom = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, zoom]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
