import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Column } from '../../components/common/Layout';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { Wordmark } from '../../components/onboarding/Wordmark';
import { AccountGroup } from '../../components/settings/AccountGroup';
import { DisplayGroup } from '../../components/settings/DisplayGroup';
import { LegalRow } from '../../components/settings/LegalRow';
import { PrivacyGroup } from '../../components/settings/PrivacyGroup';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useContactSupport } from '../../hooks/settings/useContactSupport';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { ScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useRuntime().services;
  const user = useCurrentUser();
  const requireSignIn = useSignInGate();
  const contactSupport = useContactSupport();
  return (
    <Screen title={t('settings.title')}>
      <ListGroup>
        <ListRow
          leading={<Avatar person={user} size={52} />}
          title={user?.displayName ?? t('common.signIn')}
          subtitle={user?.email ?? t('account.guestTitle')}
          onPress={() => (user ? navigation.navigate('EditProfile') : requireSignIn())}
        />
      </ListGroup>
      <DisplayGroup />
      <PrivacyGroup />
      <ListGroup title={t('settings.about')}>
        <LegalRow document="privacy" />
        <LegalRow document="terms" />
        {contactSupport && (
          <ListRow icon="email" hue="cyan" title={t('settings.contact')} onPress={contactSupport} />
        )}
        <ListRow
          icon="code-braces"
          title={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
      {user && <AccountGroup />}
      <Column>
        <Wordmark size={24} />
        <Text variant="caption" color="textSecondary" isCentered>
          {t('settings.version', { appVersion })}
        </Text>
      </Column>
    </Screen>
  );
}
