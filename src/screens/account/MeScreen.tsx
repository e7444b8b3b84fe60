import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GuestHeader } from '../../components/account/GuestHeader';
import { ProfileHeader } from '../../components/account/ProfileHeader';
import { IconButton } from '../../components/common/IconButton';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useDraftCount } from '../../hooks/drafts/useDraftCount';
import { useContactSupport } from '../../hooks/settings/useContactSupport';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignInGate } from '../../hooks/useSignInGate';
import { getMeQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';

const DESTINATIONS = [
  { route: 'MyWorld', icon: 'earth', hue: 'green' },
  { route: 'MyPins', icon: 'map-marker', hue: 'orange' },
  { route: 'Drafts', icon: 'cloud-upload', hue: 'amber' },
  { route: 'Studio', icon: 'palette', hue: 'purple' },
] as const;

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client, queryClient } = useRuntime();
  const user = useCurrentUser();
  const draftCount = useDraftCount();
  const requireSignIn = useSignInGate();
  const contactSupport = useContactSupport();
  return (
    <Screen
      header="tab"
      title={t('tabs.Me')}
      trailing={
        <IconButton
          icon="cog"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      onRefresh={() => queryClient.refetchQueries({ queryKey: getMeQueryKey({ client }) })}
    >
      {user?.isSuspended && (
        <Notice
          tone="danger"
          icon="account-cancel"
          title={t('account.suspended.title')}
          message={t(contactSupport ? 'account.suspended.contact' : 'account.suspended.message')}
          onPress={contactSupport}
        />
      )}
      {user ? <ProfileHeader user={user} /> : <GuestHeader />}
      <ListGroup>
        {DESTINATIONS.map(({ route, ...row }) => (
          <ListRow
            key={route}
            {...row}
            {...t(`account.destinations.${route}`, { returnObjects: true })}
            value={route === 'Drafts' && draftCount > 0 ? String(draftCount) : undefined}
            onPress={() => requireSignIn(() => navigation.navigate(route))}
          />
        ))}
        {user?.role === 'moderator' && (
          <ListRow
            icon="shield-account"
            hue="teal"
            {...t('account.destinations.Moderation', { returnObjects: true })}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
