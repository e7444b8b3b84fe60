import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { ColorName, HueName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icon';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Replaces `color` with the hue's ink. */
  hue?: HueName;
}

/** Decorative: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'text', hue }: IconProps): ReactElement {
  const { colors, getHue } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={hue ? getHue(hue).ink : colors[color]}
    />
  );
}
