import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DisplayNameField } from '../../components/account/DisplayNameField';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { getFailureCode } from '../../services/api/errors';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { mutate, isPending } = useUpdateProfile({ isErrorHandled: true });
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const releaseGuard = useDiscardGuard(formState.isDirty);

  const saveProfile = handleSubmit((changes) =>
    mutate(changes, {
      onSuccess() {
        releaseGuard();
        navigation.goBack();
      },
      onError: (error) =>
        setError('displayName', { message: t(`errors.${getFailureCode(error)}`) }),
    }),
  );

  return (
    <Screen
      header="close"
      title={t('account.editProfile')}
      footer={
        <Button label={t('common.save')} isLoading={isPending} onPress={() => void saveProfile()} />
      }
    >
      <Column align="center">
        <Avatar person={user} size={120} />
      </Column>
      <DisplayNameField control={control} onSubmit={() => void saveProfile()} />
    </Screen>
  );
}
