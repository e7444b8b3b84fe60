import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { User } from '../../services/api/generated';
import { preferencesStore } from '../../stores/preferencesStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow, SwitchRow } from '../common/ListRow';

const DESTINATIONS = [
  { route: 'NotificationSettings', icon: 'bell', hue: 'red' },
  { route: 'PrivateZones', icon: 'shield-home', hue: 'green' },
  { route: 'BlockedUsers', icon: 'account-cancel', hue: 'gray' },
  { route: 'MyData', icon: 'database-eye', hue: 'teal' },
] as const;

export function PrivacyGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const preferences = useStoreApi(preferencesStore);
  const sendsDiagnostics = useAppStore(preferencesStore, (state) => state.sendsDiagnostics);
  return (
    <ListGroup title={t(user ? 'settings.privacyAndNotifications' : 'settings.privacy')}>
      {user && <InvisibleRow user={user} />}
      {user &&
        DESTINATIONS.map(({ route, ...row }) => (
          <ListRow
            key={route}
            {...row}
            title={t(`settings.destinations.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      <SwitchRow
        icon="stethoscope"
        hue="pink"
        title={t('settings.diagnostics')}
        subtitle={t('settings.diagnosticsHint')}
        isOn={sendsDiagnostics}
        onChange={(isOn) => preferences.setState({ sendsDiagnostics: isOn })}
      />
    </ListGroup>
  );
}

function InvisibleRow({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useUpdateProfile();
  return (
    <SwitchRow
      icon="incognito"
      hue="indigo"
      title={t('settings.invisible')}
      subtitle={t('settings.invisibleHint')}
      isOn={isPending ? variables.invisible === true : user.invisible}
      onChange={(invisible) => mutate({ invisible })}
    />
  );
}
