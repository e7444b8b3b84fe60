import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TARGET_STYLES } from '../../constants/reports';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useModerationAction } from '../../hooks/moderation/useModerationAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listModerationHistory, type ModerationHistoryEntry } from '../../services/api/generated';
import { listModerationHistoryQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { findReversal } from '../../services/moderation/moderationActions';
import { joinDetails } from '../../utils/text';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { PagedList } from '../common/PagedList';

function HistoryRow({ entry }: { entry: ModerationHistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatShortAge } = useFormatter();
  const { applyAction, isPending } = useModerationAction();
  const now = useNow();
  const reversal = findReversal(entry);
  return (
    <ListRow
      leading={<IconDisc {...TARGET_STYLES[entry.targetType]} />}
      title={entry.item?.title || entry.item?.text || t(`moderation.targets.${entry.targetType}`)}
      subtitle={joinDetails(
        t(`moderation.outcomes.${entry.action}`),
        entry.moderatorName,
        formatShortAge(entry.createdAt, now),
      )}
      trailing={
        reversal && (
          <Button
            label={t(`moderation.actions.${reversal.action}`)}
            variant="secondary"
            isCompact
            isLoading={isPending}
            onPress={() => applyAction(reversal)}
          />
        )
      }
    />
  );
}

export function ModerationHistory({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const list = usePagedQuery({
    queryKey: listModerationHistoryQueryKey({ client }),
    fetchPage: (cursor) => listModerationHistory({ client, query: { cursor } }),
  });
  return (
    <PagedList
      list={list}
      header={header}
      renderItem={(entry) => <HistoryRow key={entry.id} entry={entry} />}
      empty={
        <EmptyState
          icon="history"
          hue="purple"
          title={t('moderation.emptyHistoryTitle')}
          message={t('moderation.emptyHistoryMessage')}
        />
      }
    />
  );
}
