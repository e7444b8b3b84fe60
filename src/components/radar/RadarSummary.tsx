import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import type { Radar } from '../../services/api/generated';
import { findNearestMood } from '../../services/radar/moodScore';
import { Icon } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Card, Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

const MOOD_ICON_SIZE = 30;

function MoodTile({ moodScore }: Pick<Radar, 'moodScore'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (moodScore === null) {
    return (
      <Card accessible style={styles.tile}>
        <Row style={styles.figure}>
          <Icon name="emoticon-neutral-outline" size={MOOD_ICON_SIZE} color="textSecondary" />
          <Text variant="headline">{t('radar.noMood')}</Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('radar.noMoodHint')}
        </Text>
      </Card>
    );
  }
  const { icon, hue, name } = findNearestMood(moodScore);
  return (
    <Card accessible style={styles.tile}>
      <Row style={styles.figure}>
        <Icon name={icon} hue={hue} size={MOOD_ICON_SIZE} />
        <Text variant="title">{t(`radar.moods.${name}`)}</Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('radar.moodScore', {
          score: `${moodScore > 0 ? '+' : ''}${formatNumber(moodScore, 1)}`,
        })}
      </Text>
    </Card>
  );
}

export function RadarSummary({ radar }: { radar: Radar }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (radar.userCount === 0) {
    return (
      <Card accessible style={styles.tile}>
        <Row gap="md">
          <IconDisc icon="radar" hue="green" size={48} />
          <Column isFlexible>
            <Text variant="headline">{t('radar.quietTitle')}</Text>
            <Text variant="caption" color="textSecondary">
              {t('radar.quietMessage')}
            </Text>
          </Column>
        </Row>
      </Card>
    );
  }
  return (
    <Row align="stretch">
      <Card accessible style={styles.tile}>
        <Text variant="display">{formatNumber(radar.userCount)}</Text>
        <Text variant="caption" color="textSecondary">
          {t('radar.peopleAround')}
        </Text>
      </Card>
      <MoodTile moodScore={radar.moodScore} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Sized by content, so that a long mood name takes width from the count.
  tile: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
  figure: { flexGrow: 1, minHeight: TYPOGRAPHY.display.lineHeight },
});
