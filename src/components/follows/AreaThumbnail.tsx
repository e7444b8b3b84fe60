import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { CATEGORY_STYLES } from '../../constants/categories';
import { MAP_COLORS } from '../../constants/mapColors';
import { useTheme } from '../../contexts/ThemeContext';
import type { Pin } from '../../services/api/generated';
import { calculateAreaOffset, type Area } from '../../services/follows/areaGeometry';

const SIZE = 76;
const CENTER = SIZE / 2;
const RADIUS = 31;
const GRID = 'M19 0V76M38 0V76M57 0V76M0 19H76M0 38H76M0 57H76';

/** The area's circle with each pin at its true position, north up, for cards without a live map. */
export function AreaThumbnail({ area, pins }: { area: Area; pins: Pin[] }): ReactElement {
  const { scheme, colors, getHue } = useTheme();
  const { ink, tint } = getHue('blue');
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Rect width={SIZE} height={SIZE} rx={14} fill={MAP_COLORS[scheme].land} />
        <Path d={GRID} stroke={MAP_COLORS[scheme].street} strokeWidth={2} />
        <Circle cx={CENTER} cy={CENTER} r={RADIUS} fill={tint} stroke={ink} strokeWidth={1.5} />
        <Circle cx={CENTER} cy={CENTER} r={2} fill={ink} />
        {pins.map((pin) => {
          const { x, y } = calculateAreaOffset(area, pin);
          return (
            <Circle
              key={pin.id}
              cx={CENTER + x * RADIUS}
              cy={CENTER + y * RADIUS}
              r={4.2}
              fill={getHue(CATEGORY_STYLES[pin.category].hue).solid}
              stroke={colors.onColor}
              strokeWidth={1.2}
            />
          );
        })}
      </Svg>
    </View>
  );
}
