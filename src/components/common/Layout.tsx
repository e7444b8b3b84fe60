import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: LayoutProps): ReactElement {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, isFlexible && styles.flexible, style]} />;
}

export function Row({
  align = 'center',
  gap = 'sm',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      align={align}
      gap={gap}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

/** A rounded surface. `isFlush` drops the padding, for rows, maps and pictures. */
export function Card({
  isFlush,
  style,
  ...props
}: LayoutProps & { isFlush?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      {...props}
      style={[styles.card, !isFlush && styles.padded, { backgroundColor: colors.surface }, style]}
    />
  );
}

export function Separator({ inset = 0 }: { inset?: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: inset, backgroundColor: colors.separator }} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  card: { borderRadius: RADII.card, borderCurve: 'continuous', overflow: 'hidden' },
  padded: { padding: SPACING.lg },
});
