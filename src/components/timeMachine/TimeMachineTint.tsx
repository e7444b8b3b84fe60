import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FUTURE_HUE, PAST_HUE } from '../../constants/timeMachine';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppStore } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { mapStore } from '../../stores/mapStore';

/** Tints the edges of the map, so that nobody takes a past flood for a live one. */
export function TimeMachineTint(): ReactElement | null {
  const { getHue } = useTheme();
  const now = useNow();
  const timestamp = useAppStore(mapStore, (state) => state.timestamp);
  if (timestamp === null) return null;
  const { solid } = getHue(timestamp <= now ? PAST_HUE : FUTURE_HUE);
  return <View style={[styles.tint, { boxShadow: `inset 0 0 36px 2px ${solid}80` }]} />;
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
