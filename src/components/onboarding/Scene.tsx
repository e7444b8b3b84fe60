import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../../constants/theme';

const ITEM_DELAY_MS = 140;
const MIN_HEIGHT = 170;
/** Far above the factor of the screen's content, so that the picture takes the free height. */
const GROW_FACTOR = 1000;
/** Taller than any item. */
const ITEM_BOX_HEIGHT = 400;

interface SceneProps {
  background: ReactNode;
  children?: ReactNode;
}

/** A screen's opening picture. It reaches under the status bar; its items stay below it. */
export function Scene({ background, children }: SceneProps): ReactElement {
  const marginTop = useSafeAreaInsets().top;
  return (
    <View aria-hidden style={styles.scene}>
      {background}
      <View style={[styles.items, { marginTop }]}>{children}</View>
    </View>
  );
}

interface SceneItemProps {
  left: DimensionValue;
  top: DimensionValue;
  /** Items appear in this order. */
  order?: number;
  children: ReactNode;
}

/** Centres `children` on a point of the enclosing `Scene`. */
export function SceneItem({ left, top, order = 0, children }: SceneItemProps): ReactElement {
  return (
    <View style={[styles.item, { left, top }]}>
      <Animated.View entering={ZoomIn.springify().delay(order * ITEM_DELAY_MS)}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexGrow: GROW_FACTOR,
    minHeight: MIN_HEIGHT,
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  items: { flex: 1 },
  item: {
    position: 'absolute',
    width: '100%',
    height: ITEM_BOX_HEIGHT,
    marginLeft: '-50%',
    marginTop: -ITEM_BOX_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
