import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { FLOOD_COLORS, WATERLINES } from '../../constants/floodArtwork';
import { useTheme } from '../../contexts/ThemeContext';
import type { FloodDepth } from '../../services/api/generated';

interface FloodDepthPictureProps {
  depth: FloodDepth;
  size: number;
}

/** A motorbike standing in water of the given depth. */
export function FloodDepthPicture({ depth, size }: FloodDepthPictureProps): ReactElement {
  const { sky, water, body, frame } = FLOOD_COLORS[useTheme().scheme];
  const surface = `M0 ${WATERLINES[depth]}q4-3 8 0t8 0 8 0 8 0 8 0 8 0 8 0 8 0`;
  return (
    <View
      aria-hidden
      style={{ width: size, borderRadius: size / 4, overflow: 'hidden', backgroundColor: sky }}
    >
      <Svg viewBox="0 0 64 64" width={size} height={size}>
        <G fill="none" stroke={frame} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={17} cy={47} r={6.5} />
          <Circle cx={49} cy={47} r={6.5} />
          <Path d="M49 47 42 20h-6" />
          <Path d="M39 19l-2-6" strokeWidth={1.5} />
        </G>
        <Path
          d="M8 39c0-5 4-8 9-8h13l-1 9h7l4-6-1-9h6l3 11c4 0 7 1 9 4-8-2-13 0-15 6H25c-2-5-7-7-17-7Z"
          fill={body}
        />
        <Path d="M13 29h16" stroke={frame} strokeWidth={4.5} strokeLinecap="round" />
        <Path d="m7 42 15 3" stroke={frame} strokeWidth={3.5} strokeLinecap="round" />
        <Circle cx={44.5} cy={21} r={2.8} fill={body} />
        <Circle cx={36.5} cy={12} r={2} fill={frame} />
        <Path d={`${surface}V64H0Z`} fill={water} opacity={0.55} />
        <Path d={surface} fill="none" stroke={water} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}
