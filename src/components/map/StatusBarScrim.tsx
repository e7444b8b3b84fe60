import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { MAP_COLORS } from '../../constants/mapColors';
import { useTheme } from '../../contexts/ThemeContext';

/** Fades the map under the status bar, so that the clock stays legible over markers. */
export function StatusBarScrim(): ReactElement {
  const { land } = MAP_COLORS[useTheme().scheme];
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height={useSafeAreaInsets().top * 1.4} style={styles.scrim}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.3} stopColor={land} stopOpacity={0.9} />
          <Stop offset={1} stopColor={land} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
