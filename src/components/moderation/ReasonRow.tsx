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
  // Only the last age carries the unit, as in "3, 28, 228 days". Deleted accounts have no age.
  const ages = agesDays.map((days, index) =>
    index === agesDays.length - 1 ? t('units.days', { count: days }) : days,
  );
  return (
    <Row accessible gap="md">
      <IconDisc {...REASON_STYLES[reason]} size={32} isSquare />
      <Column isFlexible>
        <Text variant="control">{t(`reports.reasons.${reason}.title`)}</Text>
        {ages.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('moderation.reporterAges', { count: ages.length, ages: ages.join(', ') })}
          </Text>
        )}
      </Column>
      <Text variant="headline">{reportCount}</Text>
    </Row>
  );
}
