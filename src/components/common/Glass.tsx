import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { SHADOWS } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

const BLUR_INTENSITY = 60;

function Material({ radius }: { radius: number }): ReactElement {
  const { scheme, colors } = useTheme();
  const shape = [styles.material, { borderRadius: radius }];
  if (isLiquidGlassAvailable())
    return <GlassView colorScheme={scheme} tintColor={colors.glass} style={shape} />;
  const border = { borderWidth: 1, borderColor: colors.glassBorder };
  // Android cannot blur a map, so its fill is nearly opaque.
  if (Platform.OS === 'android')
    return <View style={[shape, border, { backgroundColor: colors.glassOpaque }]} />;
  return (
    <BlurView intensity={BLUR_INTENSITY} tint={scheme} style={shape}>
      <View style={[shape, border, { backgroundColor: colors.glass }]} />
    </BlurView>
  );
}

/** A translucent surface that floats over the map. */
export function Glass({
  radius,
  style,
  children,
  ...props
}: ViewProps & { radius: number }): ReactElement {
  return (
    <View {...props} style={[styles.frame, { borderRadius: radius }, style]}>
      <Material radius={radius} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Without a stacking context, a phone flattens the frame and draws the material behind the map.
  frame: { isolation: 'isolate', boxShadow: SHADOWS.floating },
  material: {
    position: 'absolute',
    inset: 0,
    zIndex: -1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
