import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Row } from '../common/Layout';

/** One segment for each checkpoint: unlocked, next or locked. */
export function ProgressSegments({
  unlockedCount,
  total,
}: {
  unlockedCount: number;
  total: number;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('worlds.unlockedCount', { unlockedCount, total })}
      gap="xs"
    >
      {Array.from({ length: total }, (_, index) => {
        const pendingColor = index === unlockedCount ? colors.accent : colors.separator;
        return (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < unlockedCount ? colors.success : pendingColor },
            ]}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 5, borderRadius: RADII.round } });
