import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/account/FailureNotice';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Layout';
import { ListGroup } from '../../components/common/ListGroup';
import { SwitchRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { FactRow } from '../../components/onboarding/FactRow';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/routes';
import { matchesConfirmation } from '../../services/account/matchesConfirmation';
import { getFailureCode } from '../../services/api/errors';
import { showToast } from '../../utils/toast';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [deleteContent, setDeleteContent] = useState(false);
  const [typedText, setTypedText] = useState('');
  const { mutate, isPending, error } = useDeleteAccount();
  const word = t('account.deletion.word');
  const isConfirmed = matchesConfirmation(typedText, word);

  function leaveScreen(): void {
    showToast('success', t('account.deletion.done'));
    navigation.popToTop();
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <>
          {error && <FailureNotice code={getFailureCode(error)} />}
          <Button
            label={
              isConfirmed ? t('account.deletion.submit') : t('account.deletion.typeFirst', { word })
            }
            variant="destructive"
            isDisabled={!user || !isConfirmed}
            isLoading={isPending}
            onPress={() =>
              user && mutate({ userId: user.id, deleteContent }, { onSuccess: leaveScreen })
            }
          />
        </>
      }
    >
      <Notice
        tone="danger"
        icon="alert"
        title={t('account.deletion.warning')}
        message={user?.email}
      />
      <Card gap="lg">
        <FactRow
          icon="delete-forever"
          hue="red"
          {...t('account.deletion.erased', { returnObjects: true })}
        />
        <FactRow
          icon={deleteContent ? 'map-marker-remove' : 'account-question'}
          hue={deleteContent ? 'red' : 'gray'}
          {...t(`account.deletion.${deleteContent ? 'postsErased' : 'postsKept'}`, {
            returnObjects: true,
          })}
        />
      </Card>
      <ListGroup>
        <SwitchRow
          title={t('account.deletion.deleteContent')}
          isOn={deleteContent}
          onChange={setDeleteContent}
        />
      </ListGroup>
      <TextField
        label={t('account.deletion.typeWord', { word })}
        value={typedText}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setTypedText}
      />
    </Screen>
  );
}
