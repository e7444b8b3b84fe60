import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AvatarPicker } from '../../components/account/AvatarPicker';
import { DisplayNameField } from '../../components/account/DisplayNameField';
import { FailureNotice } from '../../components/account/FailureNotice';
import { Button } from '../../components/common/Button';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { useDisplayNameForm } from '../../hooks/account/useDisplayNameForm';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { usePhotoUpload } from '../../hooks/photos/usePhotoUpload';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { getFailureCode } from '../../services/api/errors';
import type { LocalPhoto } from '../../services/photos/PhotoService';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { upload, progress } = usePhotoUpload();
  const { mutateAsync: updateProfile } = useUpdateProfile({ isErrorHandled: true });
  // As in the request, undefined keeps the avatar and null removes it.
  const [photo, setPhoto] = useState<LocalPhoto | null>();
  const { control, handleSubmit, typedName, isDirty, showNameError } = useDisplayNameForm(
    user?.displayName ?? '',
  );
  const releaseDiscardGuard = useDiscardGuard(isDirty || photo !== undefined);

  const { mutate, isPending, error } = useMutation({
    // `updateProfile` retries by itself.
    retry: false,
    meta: { isErrorHandled: true },
    mutationFn: async (displayName: string) =>
      updateProfile({ displayName, avatarPhotoId: photo ? (await upload(photo)).id : photo }),
    onError: showNameError,
  });
  const failureCode = error ? getFailureCode(error) : null;

  function closeScreen(): void {
    releaseDiscardGuard();
    navigation.goBack();
  }

  const saveProfile = handleSubmit(({ displayName }) => {
    if (!isPending) mutate(displayName, { onSuccess: closeScreen });
  });

  return (
    <Screen
      header="close"
      title={t('account.editProfile')}
      footer={
        <>
          {failureCode && failureCode !== 'text_not_allowed' && (
            <FailureNotice code={failureCode} />
          )}
          {progress !== null && <ProgressBar label={t('account.uploading')} progress={progress} />}
          <Button
            label={t('common.save')}
            isLoading={isPending}
            onPress={() => void saveProfile()}
          />
        </>
      }
    >
      <AvatarPicker
        displayName={typedName}
        avatarUrl={(photo === undefined ? user?.avatarUrl : photo?.uri) ?? null}
        onChange={setPhoto}
      />
      <DisplayNameField control={control} onSubmit={() => void saveProfile()} />
    </Screen>
  );
}
