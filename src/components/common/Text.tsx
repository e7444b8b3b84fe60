import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPOGRAPHY, type ColorName, type HueName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

/** Larger system text sizes are honoured up to this factor. */
export const MAX_FONT_SCALE = 1.6;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  /** Replaces `color` with the hue's ink. */
  hue?: HueName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  hue,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, getHue } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: hue ? getHue(hue).ink : colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
