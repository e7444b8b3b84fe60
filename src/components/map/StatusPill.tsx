import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SHADOWS, SPACING, type HueName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Glass } from '../common/Glass';

/** The capsule at the top of the map. With a `hue` it is solid, for a mode that is not live. */
export function StatusPill({
  hue,
  children,
}: {
  hue?: HueName;
  children: ReactNode;
}): ReactElement {
  const { getHue } = useTheme();
  if (hue) {
    return (
      <View accessible style={[styles.pill, styles.solid, { backgroundColor: getHue(hue).solid }]}>
        {children}
      </View>
    );
  }
  return (
    <Glass accessible radius={RADII.round} style={styles.pill}>
      {children}
    </Glass>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    pointerEvents: 'none',
  },
  solid: { borderRadius: RADII.round, boxShadow: SHADOWS.floating },
});
