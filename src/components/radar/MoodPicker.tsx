import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MOODS } from '../../constants/moods';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useMyMood } from '../../hooks/radar/useMyMood';
import { Icon } from '../common/Icon';
import { Card, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Pressing the chosen mood again clears it. */
export function MoodPicker({ storedMood }: { storedMood: number | null }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mood, setMood } = useMyMood(storedMood);
  return (
    <Card isFlush>
      <Row role="radiogroup" aria-label={t('radar.yourMood')} style={styles.row}>
        <Text variant="control" style={styles.label}>
          {t('radar.yourMood')}
        </Text>
        <Row style={styles.options}>
          {MOODS.map(({ value, name, icon }) => {
            const isSelected = value === mood;
            return (
              <Touchable
                key={value}
                role="radio"
                aria-checked={isSelected}
                aria-label={t(`radar.moods.${name}`)}
                onPress={() => setMood(isSelected ? null : value)}
                style={[styles.option, isSelected && { backgroundColor: colors.accent }]}
              >
                <Icon
                  name={`${icon}-outline`}
                  size={28}
                  color={isSelected ? 'onAccent' : 'textSecondary'}
                />
              </Touchable>
            );
          })}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingVertical: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  label: { flex: 1 },
  options: { gap: 0 },
  option: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
