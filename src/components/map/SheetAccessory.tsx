import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

/** Above this share of the window's height, the accessory would collide with the status bar. */
const MIN_TOP_RATIO = 0.22;

interface SheetAccessoryProps {
  /** The distance from the top of the screen to the top of the sheet. */
  sheetTop: SharedValue<number>;
  /** The sheet's top at and below which the accessory stays. Higher, it slides behind the sheet. */
  restingTop?: number;
  children: ReactNode;
}

/** Keeps controls on the top edge of a sheet while the sheet moves. */
export function SheetAccessory({
  sheetTop,
  restingTop,
  children,
}: SheetAccessoryProps): ReactElement {
  const { height } = useWindowDimensions();
  const minTop = restingTop ?? height * MIN_TOP_RATIO;
  const position = useAnimatedStyle(() => {
    // Once covered it moves off the screen, or it would show through and beside a glass panel.
    const isCovered = sheetTop.get() < minTop / 2;
    return { transform: [{ translateY: isCovered ? 0 : Math.max(sheetTop.get(), minTop) }] };
  });
  return (
    <Animated.View pointerEvents="box-none" style={[styles.accessory, position]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  accessory: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: '-100%',
    height: '100%',
    justifyContent: 'flex-end',
  },
});
