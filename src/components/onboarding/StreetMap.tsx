import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { MAP_COLORS } from '../../constants/mapColors';
import { useTheme } from '../../contexts/ThemeContext';

const BLOCK_SIZE = 78;
const GRID_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6].map((index) => index * BLOCK_SIZE - 30);
const STREETS = GRID_OFFSETS.map((offset) => `M${offset} -150V570M-150 ${offset}H540`).join('');
const BUILDINGS = GRID_OFFSETS.flatMap((x, column) =>
  GRID_OFFSETS.map((y, row) =>
    (column + row) % 2 === 0
      ? `M${x + 11} ${y + 11}h32v24h-32Zm37 0h19v56h-19Zm-37 29h32v27h-32Z`
      : `M${x + 11} ${y + 11}h56v20h-56Zm0 25h22v31h-22Zm27 0h29v31h-29Z`,
  ),
).join('');

/** Fills its parent with a few blocks of city, in the colours of the real map. */
export function StreetMap(): ReactElement {
  const map = MAP_COLORS[useTheme().scheme];
  return (
    <Svg
      aria-hidden
      viewBox="0 0 390 420"
      preserveAspectRatio="xMidYMid slice"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={390} height={420} fill={map.land} />
      <G transform="rotate(-28 195 210)">
        <Path d={BUILDINGS} fill={map.building} />
        <Path d="M-30 126h156v78H-30ZM282 126h78v78h-78Z" fill={map.park} />
        <Path d={STREETS} stroke={map.casing} strokeWidth={10} />
        <Path d={STREETS} stroke={map.street} strokeWidth={8} />
        <Path d="M-150 204H540" stroke={map.casing} strokeWidth={18} />
        <Path d="M-150 204H540" stroke={map.mainRoad} strokeWidth={15} />
      </G>
      <Path d="M150 470c40-130 210-70 270-260" stroke={map.water} strokeWidth={54} fill="none" />
    </Svg>
  );
}
