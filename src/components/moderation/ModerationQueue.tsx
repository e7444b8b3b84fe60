import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listModerationQueue } from '../../services/api/generated';
import { listModerationQueueQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../common/EmptyState';
import { Card } from '../common/Layout';
import { PagedList } from '../common/PagedList';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { QueueCard } from './QueueCard';

const SKELETON = (
  <Skeleton>
    <Card gap="md">
      <SkeletonBlock height={24} width="45%" />
      <SkeletonBlock height={120} />
      <SkeletonBlock height={14} width="70%" />
      <SkeletonBlock height={58} />
    </Card>
  </Skeleton>
);

export function ModerationQueue({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const list = usePagedQuery({
    queryKey: listModerationQueueQueryKey({ client }),
    async fetchPage(cursor) {
      const { data } = await listModerationQueue({ client, query: { cursor } });
      const items = data.items.map((item) => ({
        ...item,
        id: `${item.targetType}/${item.targetId}`,
      }));
      return { data: { ...data, items } };
    },
  });
  return (
    <PagedList
      list={list}
      layout="cards"
      header={header}
      skeleton={SKELETON}
      renderItem={(item) => <QueueCard key={item.id} item={item} />}
      empty={
        <EmptyState
          icon="shield-check"
          hue="green"
          title={t('moderation.emptyQueueTitle')}
          message={t('moderation.emptyQueueMessage')}
        />
      }
    />
  );
}
