import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listModerationHistory } from '../../services/api/generated';
import { listModerationHistoryQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { HistoryRow } from './HistoryRow';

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
