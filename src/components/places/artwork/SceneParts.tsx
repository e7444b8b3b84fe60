import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import type { ArtworkColors } from '../../../constants/placeArtwork';

/** A scene is drawn in a 390 by 240 box and stands on y=214. */
export interface SceneProps {
  colors: ArtworkColors;
}

interface PartProps extends SceneProps {
  x: number;
  y: number;
  scale?: number;
}

/** `x` and `y` are the foot of the trunk. */
export function Tree({ colors, x, y, scale = 1 }: PartProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle cx={-17} cy={-48} r={19} fill={colors.leafShade} />
      <Circle cx={18} cy={-50} r={20} fill={colors.leafShade} />
      <Path
        d="M0 0V-46M0-22l-12-16M0-28l12-14"
        stroke={colors.wood}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cx={0} cy={-67} r={23} fill={colors.leaf} />
      <Circle cx={-20} cy={-57} r={13} fill={colors.leaf} />
    </G>
  );
}

/** `x` and `y` are the top of the cord. */
export function Lantern({ colors, x, y, scale = 1 }: PartProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle cy={11} r={12} fill={colors.gold} opacity={0.2} />
      <Path d="M0 0v23M-3 5h6M-3 17h6" stroke={colors.gold} strokeWidth={1.6} />
      <Ellipse cy={11} rx={6.5} ry={5.6} fill={colors.lantern} />
    </G>
  );
}

interface ArchProps {
  centerX: number;
  bottom: number;
  width: number;
  height: number;
  fill: string;
}

export function Arch({ centerX, bottom, width, height, fill }: ArchProps): ReactElement {
  const radius = width / 2;
  const outline = `M${centerX - radius} ${bottom}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0V${bottom}Z`;
  return <Path d={outline} fill={fill} />;
}

/** `x` and `y` are the centre of the top edge. It is 56 wide at a `scale` of 1. */
export function Awning({
  colors,
  x,
  y,
  scale = 1,
  fill,
}: PartProps & { fill: string }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      {[-28, -20, -12, -4, 4, 12, 20].map((left, index) => (
        <Path
          key={left}
          d={`M${left * 0.86} 0h6.9L${left + 8} 10a4 3 0 0 1-8 0Z`}
          fill={index % 2 === 0 ? fill : colors.trim}
        />
      ))}
    </G>
  );
}

export function Pavement({ colors }: SceneProps): ReactElement {
  return (
    <>
      <Rect y={214} width={390} height={26} fill={colors.ground} />
      <Rect y={232} width={390} height={8} fill={colors.kerb} />
    </>
  );
}
