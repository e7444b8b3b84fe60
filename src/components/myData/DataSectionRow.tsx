import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import type { AccountDataSection } from '../../services/api/generated';
import {
  buildSectionPreview,
  DATA_GROUPS,
  DATA_SECTION_STYLES,
} from '../../services/myData/dataSections';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

function SectionDetails({ section }: { section: AccountDataSection }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { entries, latestDate } = useMemo(() => buildSectionPreview(section), [section]);
  const remainingCount = section.itemCount - entries.length;
  return (
    <Column gap="sm" style={styles.details}>
      <Text variant="caption" color="textSecondary">
        {t(`myData.sections.${section.key}.detail`)}
      </Text>
      {entries.map(({ text, date }, index) => (
        <Column key={index}>
          <Text variant="control" numberOfLines={2}>
            {text}
          </Text>
          {date !== undefined && (
            <Text variant="caption" color="textSecondary">
              {formatDate(date)}
            </Text>
          )}
        </Column>
      ))}
      {entries.length === 0 && latestDate !== undefined && (
        <Text variant="control">{t('myData.latest', { date: formatDate(latestDate) })}</Text>
      )}
      {entries.length > 0 && remainingCount > 0 && (
        <Text variant="captionStrong">{t('myData.remaining', { count: remainingCount })}</Text>
      )}
    </Column>
  );
}

/** One kind of stored data with its count. A tap shows what it holds. */
export function DataSectionRow({ section }: { section: AccountDataSection }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { icon, group } = DATA_SECTION_STYLES[section.key];
  return (
    <>
      <ListRow
        icon={icon}
        hue={DATA_GROUPS[group]}
        title={t(`myData.sections.${section.key}.title`)}
        value={section.itemCount > 0 ? formatNumber(section.itemCount) : t('myData.none')}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <SectionDetails section={section} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligned with the row's title, past its icon.
  details: { paddingLeft: 58, paddingRight: SPACING.lg, paddingBottom: SPACING.md },
});
