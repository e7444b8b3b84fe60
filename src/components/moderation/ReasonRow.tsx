import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REASON_STYLES } from '../../constants/reports';
import type { ModerationItem } from '../../services/api/generated';
import { IconDisc } from '../common/IconDisc';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

export function ReasonRow({
  summary,
}: {
  summary: ModerationItem['reasons'][number];
}): ReactElement {
  const { t } = useTranslation();
  const { reason, reportCount, reporterAccountAgesDays: agesDays } = summary;
  // Deleted accounts have no age, so `agesDays` can be empty.
  const otherAges = agesDays.slice(0, -1).join(', ');
  const lastAge = t('units.days', { count: agesDays.at(-1) ?? 0 });
  const ages = agesDays.length > 1 ? t('moderation.ageList', { otherAges, lastAge }) : lastAge;
  const areAllNew = agesDays.every((ageDays) => ageDays === 0);
  return (
    <Row accessible gap="md">
      <IconDisc {...REASON_STYLES[reason]} size={32} isSquare />
      <Column isFlexible>
        <Text variant="control">{t(`reports.reasons.${reason}.title`)}</Text>
        {agesDays.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {t(areAllNew ? 'moderation.newReporters' : 'moderation.reporterAges', {
              count: agesDays.length,
              ages,
            })}
          </Text>
        )}
      </Column>
      <Text variant="headline">{reportCount}</Text>
    </Row>
  );
}
