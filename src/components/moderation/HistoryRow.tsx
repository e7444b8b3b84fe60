import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TARGET_STYLES } from '../../constants/reports';
import { SPACING } from '../../constants/theme';
import { useModerationAction } from '../../hooks/moderation/useModerationAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { ModerationHistoryEntry } from '../../services/api/generated';
import { findReversal } from '../../services/moderation/moderationActions';
import { joinDetails } from '../../utils/text';
import { Button } from '../common/Button';
import { IconDisc } from '../common/IconDisc';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

export function HistoryRow({ entry }: { entry: ModerationHistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const { applyAction, isPending } = useModerationAction();
  const now = useNow();
  const { item, targetType, action, moderatorName, createdAt } = entry;
  const reversal = findReversal(entry);
  return (
    <Row align="flex-start" gap="md" style={styles.row}>
      <IconDisc {...TARGET_STYLES[targetType]} />
      <Column isFlexible gap="sm">
        <Column accessible>
          <Text variant="rowTitle" numberOfLines={2}>
            {item?.title || item?.text || t(`moderation.targets.${targetType}`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              t(`moderation.outcomes.${action}`),
              moderatorName,
              formatAge(createdAt, now),
            )}
          </Text>
        </Column>
        {reversal && (
          <Button
            label={t(`moderation.actions.${reversal.action}`)}
            icon="undo"
            variant="secondary"
            isCompact
            isLoading={isPending}
            onPress={() => applyAction(reversal)}
            style={styles.reversal}
          />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  reversal: { alignSelf: 'flex-start' },
});
