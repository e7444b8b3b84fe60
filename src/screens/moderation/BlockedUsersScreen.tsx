import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { EmptyState, GuestState } from '../../components/common/EmptyState';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useBlockChange } from '../../hooks/moderation/useBlockChange';
import { useBlocks } from '../../hooks/moderation/useBlockedUserIds';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { useFormatter } from '../../hooks/useFormatter';
import type { Block } from '../../services/api/generated';

function BlockRow({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const unblock = useBlockChange('unblock');
  return (
    <ListRow
      leading={<Avatar person={block} size={40} />}
      title={block.displayName}
      subtitle={t('reports.blocked.since', { date: formatDate(block.createdAt) })}
      trailing={
        <Button
          label={t('reports.unblock.action')}
          variant="secondary"
          isCompact
          isLoading={unblock.isPending}
          onPress={() => unblock.mutate(block.userId)}
        />
      }
    />
  );
}

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlocks();
  const isSignedIn = useIsSignedIn();
  const emptyState = {
    icon: 'account-heart',
    hue: 'green',
    title: t('reports.blocked.emptyTitle'),
    message: t('reports.blocked.emptyMessage'),
  } as const;

  return (
    <Screen title={t('reports.blocked.title')} onRefresh={isSignedIn ? query.refetch : undefined}>
      {isSignedIn ? (
        <QueryView query={query}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState {...emptyState} />
            ) : (
              <ListGroup footer={t('reports.blocked.footer')}>
                {items.map((block) => (
                  <BlockRow key={block.userId} block={block} />
                ))}
              </ListGroup>
            )
          }
        </QueryView>
      ) : (
        <GuestState {...emptyState} />
      )}
    </Screen>
  );
}
