import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';

/** Covers its parent, or only the bottom `height` of it, and fades the content that scrolls toward it. */
export function EdgeFade({ height }: { height?: number }): ReactElement {
  const { background } = useTheme().colors;
  const fill = { backgroundColor: background, boxShadow: `0 0 10px 8px ${background}` };
  return <View style={[styles.edge, fill, height === undefined ? { top: 0 } : { height }]} />;
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
