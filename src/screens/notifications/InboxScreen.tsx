import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, GuestState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Column } from '../../components/common/Layout';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { InboxRow } from '../../components/notifications/InboxRow';
import { InboxSummary } from '../../components/notifications/InboxSummary';
import { PushPermissionNotice } from '../../components/notifications/PushPermissionNotice';
import { useOpenNewArea } from '../../hooks/follows/useOpenNewArea';
import { useInbox, useMarkRead } from '../../hooks/notifications/useInbox';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { useInvalidate } from '../../hooks/useInvalidate';
import type { ScreenProps } from '../../navigation/routes';
import type { InboxNotification } from '../../services/api/generated';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const inbox = useInbox();
  const isSignedIn = useIsSignedIn();
  const { markOneRead } = useMarkRead();
  const openNewArea = useOpenNewArea();
  const invalidate = useInvalidate();
  // The bell's count and the list are separate queries, and must agree on opening.
  useEffect(() => invalidate('listNotifications'), [invalidate]);

  function openNotification({ id, pinId, readAt }: InboxNotification): void {
    if (readAt === null) markOneRead(id);
    navigation.push('Pin', { pinId });
  }

  return (
    <Screen
      title={t('notifications.inbox.title')}
      hasOwnScroll
      trailing={
        <IconButton
          icon="cog"
          label={t('notifications.settings.open')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      {isSignedIn ? (
        <PagedList
          list={inbox}
          header={
            inbox.items.length > 0 ? (
              <Column gap="sm">
                <OfflineNotice message={t('common.outdated')} />
                <PushPermissionNotice />
                <InboxSummary />
              </Column>
            ) : undefined
          }
          renderItem={(item) => (
            <InboxRow notification={item} onPress={() => openNotification(item)} />
          )}
          empty={
            <EmptyState
              icon="bell-sleep"
              title={t('notifications.inbox.emptyTitle')}
              message={t('notifications.inbox.emptyMessage')}
              action={{ label: t('follows.add'), onPress: openNewArea }}
            />
          }
        />
      ) : (
        <GuestState
          icon="bell"
          title={t('notifications.inbox.guestTitle')}
          message={t('notifications.inbox.guestMessage')}
        />
      )}
    </Screen>
  );
}
