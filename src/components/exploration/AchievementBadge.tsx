import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { ACHIEVEMENT_STYLES, LOCKED_BADGE_COLORS } from '../../constants/exploration';
import { useTheme } from '../../contexts/ThemeContext';
import type { Achievement } from '../../services/api/generated';
import { Icon } from '../common/Icon';

const VIEW_BOX_SIZE = 60;
const ICON_RATIO = 0.44;
const HEXAGON =
  'M27 1.2a6 6 0 0 1 6 0l20.4 11.8a6 6 0 0 1 3 5.2v23.6a6 6 0 0 1-3 5.2L33 58.8a6 6 0 0 1-6 0L6.6 47a6 6 0 0 1-3-5.2V18.2a6 6 0 0 1 3-5.2Z';
const INNER_HEXAGON = 'M30 5.5 51.2 17.75v24.5L30 54.5 8.8 42.25v-24.5Z';

export function AchievementBadge({
  achievement,
  size = VIEW_BOX_SIZE,
}: {
  achievement: Achievement;
  size?: number;
}): ReactElement {
  const { colors, scheme, getHue } = useTheme();
  const gradientId = useId();
  const { icon, hue } = ACHIEVEMENT_STYLES[achievement.key];
  const isUnlocked = achievement.unlockedAt !== null;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={colors.onColor} stopOpacity={isUnlocked ? 0.42 : 0.12} />
            <Stop offset={0.8} stopColor={colors.onColor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={HEXAGON} fill={isUnlocked ? getHue(hue).solid : LOCKED_BADGE_COLORS[scheme]} />
        <Path d={HEXAGON} fill={`url(#${gradientId})`} />
        {isUnlocked && (
          <Path
            d={INNER_HEXAGON}
            fill="none"
            stroke={colors.onColor}
            strokeOpacity={0.35}
            strokeLinejoin="round"
          />
        )}
      </Svg>
      <Icon
        name={icon}
        size={Math.round(size * ICON_RATIO)}
        color={isUnlocked || scheme === 'light' ? 'onColor' : 'textSecondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
