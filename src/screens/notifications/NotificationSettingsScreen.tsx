import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GuestState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { NotificationSwitches } from '../../components/notifications/NotificationSwitches';
import { PushPermissionCard } from '../../components/notifications/PushPermissionCard';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { getNotificationSettingsOptions } from '../../services/api/generated/@tanstack/react-query.gen';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const isSignedIn = useIsSignedIn();
  const query = useQuery({ ...getNotificationSettingsOptions({ client }), enabled: isSignedIn });
  return (
    <Screen title={t('notifications.settings.title')}>
      {isSignedIn ? (
        <>
          <PushPermissionCard />
          <QueryView query={query} isCompact>
            {(settings) => <NotificationSwitches settings={settings} />}
          </QueryView>
        </>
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
