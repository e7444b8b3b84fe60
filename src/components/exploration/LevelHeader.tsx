import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { User } from '../../services/api/generated';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { LevelRing } from './LevelRing';

export function LevelHeader({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { xp, level, levelStartXp, nextLevelXp } = user;
  const progress = (xp - levelStartXp) / (nextLevelXp - levelStartXp);
  const summary = t('exploration.xpSummary', {
    xp: formatNumber(xp),
    remainingXp: formatNumber(nextLevelXp - xp),
    nextLevel: level + 1,
  });
  return (
    <Row gap="md">
      <LevelRing level={level} progress={progress} />
      <Column isFlexible gap="sm">
        <Column>
          <Text role="heading" variant="title">
            {t('exploration.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        </Column>
        <ProgressBar label={summary} progress={progress} />
      </Column>
    </Row>
  );
}
