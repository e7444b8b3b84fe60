import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { SIZES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** False for a scale whose start is not its zero. */
  hasFill?: boolean;
  onChange: (value: number) => void;
}

export function Slider({
  label,
  value,
  min,
  max,
  step,
  hasFill = true,
  onChange,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSlider
      // Unlike View, a native control does not translate `aria-label`.
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      minimumTrackTintColor={hasFill ? colors.accent : colors.separator}
      maximumTrackTintColor={colors.separator}
      thumbTintColor={colors.accent}
      style={{ height: SIZES.touchTarget }}
    />
  );
}
