import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from '../common/Text';

interface LevelRingProps {
  level: number;
  /** Towards the next level, from 0 to 1. */
  progress: number;
  isCompact?: boolean;
}

export function LevelRing({ level, progress, isCompact }: LevelRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('common.level', { level })}>
      <CircularProgress
        size={isCompact ? 52 : 72}
        width={isCompact ? 4 : 6}
        rotation={0}
        lineCap="round"
        fill={progress * 100}
        tintColor={colors.accent}
        backgroundColor={colors.fill}
      >
        {() => (
          <Text variant={isCompact ? 'title' : 'display'} allowFontScaling={false}>
            {level}
          </Text>
        )}
      </CircularProgress>
    </View>
  );
}
