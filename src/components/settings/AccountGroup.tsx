import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useDialog } from '../../hooks/useDialog';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function AccountGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useDialog();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
    });
    if (!isConfirmed) return;
    signOut();
    navigation.goBack();
  }

  return (
    <ListGroup title={t('settings.account')}>
      <ListRow
        icon="logout"
        title={t('settings.signOut')}
        trailing={null}
        onPress={() => void confirmSignOut()}
      />
      <ListRow
        icon="delete"
        hue="red"
        title={t('account.deletion.title')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
