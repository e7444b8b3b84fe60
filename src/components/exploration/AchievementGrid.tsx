import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ACHIEVEMENT_STYLES } from '../../constants/exploration';
import { SPACING } from '../../constants/theme';
import { useDialog } from '../../hooks/useDialog';
import { useFormatter } from '../../hooks/useFormatter';
import type { Achievement } from '../../services/api/generated';
import { Card, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { AchievementBadge } from './AchievementBadge';

const DIALOG_BADGE_SIZE = 96;

function AchievementTile({ achievement }: { achievement: Achievement }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { chooseOption } = useDialog();
  const { key, progress, target, unlockedAt } = achievement;
  const title = t(`exploration.achievements.${key}.title`);
  const status = unlockedAt
    ? t('exploration.earnedOn', { date: formatDate(unlockedAt) })
    : t('exploration.progress', { progress: formatNumber(progress), target: formatNumber(target) });

  function showDescription(): void {
    void chooseOption({
      picture: <AchievementBadge achievement={achievement} size={DIALOG_BADGE_SIZE} />,
      title,
      message: `${t(`exploration.achievements.${key}.description`)}\n${status}`,
      options: [],
      cancelLabel: t('common.close'),
    });
  }

  return (
    <Touchable aria-label={`${title}, ${status}`} onPress={showDescription} style={styles.tile}>
      <AchievementBadge achievement={achievement} />
      <Text variant="label" color={unlockedAt ? 'text' : 'textSecondary'} isCentered>
        {title}
      </Text>
      {!unlockedAt && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar
            label={status}
            progress={progress / target}
            hue={ACHIEVEMENT_STYLES[key].hue}
          />
        </View>
      )}
    </Touchable>
  );
}

function countRemaining({ target, progress }: Achievement): number {
  return target - progress;
}

/** Earned achievements come first, then those with the lowest remaining count. */
export function AchievementGrid({ achievements }: { achievements: Achievement[] }): ReactElement {
  const { t } = useTranslation();
  const earned = achievements.filter(({ unlockedAt }) => unlockedAt !== null);
  const locked = achievements
    .filter(({ unlockedAt }) => unlockedAt === null)
    .sort((a, b) => countRemaining(a) - countRemaining(b));
  return (
    <Card gap="md">
      <Row justify="space-between">
        <Text role="heading" variant="headline">
          {t('exploration.achievementsTitle')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('exploration.progress', { progress: earned.length, target: achievements.length })}
        </Text>
      </Row>
      <View style={styles.grid}>
        {[...earned, ...locked].map((achievement) => (
          <AchievementTile key={achievement.key} achievement={achievement} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.lg,
    marginHorizontal: -SPACING.sm,
  },
  tile: { width: '25%', alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  progress: { width: 44 },
});
