import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type HueName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  hue?: HueName;
}

export function ProgressBar({ label, progress, hue }: ProgressBarProps): ReactElement {
  const { colors, getHue } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: hue ? getHue(hue).solid : colors.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.round } });
