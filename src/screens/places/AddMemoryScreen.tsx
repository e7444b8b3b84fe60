import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import { IconDisc } from '../../components/common/IconDisc';
import { Column, Row } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { PhotoAttachment } from '../../components/photos/PhotoAttachment';
import { PLACE_STYLES } from '../../constants/places';
import { SIZES } from '../../constants/theme';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { useCreateMemory, type NewMemory } from '../../hooks/places/useCreateMemory';
import { useConfig } from '../../hooks/useConfig';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocale } from '../../hooks/useFormatter';
import { useFormFailure } from '../../hooks/useFormFailure';
import type { ScreenProps } from '../../navigation/routes';
import { getPlaceName } from '../../services/places/placeName';
import { showToast } from '../../utils/toast';

export function AddMemoryScreen({ navigation, route }: ScreenProps<'AddMemory'>): ReactElement {
  const { place } = route.params;
  const { t } = useTranslation();
  const locale = useLocale();
  const { maxMemoryLength } = useConfig().place;
  const pickPhoto = usePhotoPicker();
  const { mutation, uploadProgress } = useCreateMemory(place.id);
  const { control, handleSubmit, formState, setError, clearErrors } = useForm<NewMemory>({
    defaultValues: { text: '', photo: null },
  });
  const { value: photo, onChange: setPhoto } = useController({ control, name: 'photo' }).field;
  const showFailure = useFormFailure(setError, 'text');
  const releaseDiscardGuard = useDiscardGuard(formState.isDirty);
  const failureMessage = formState.errors.root?.message;

  async function addPhoto(): Promise<void> {
    const pickedPhoto = await pickPhoto();
    if (!pickedPhoto) return;
    setPhoto(pickedPhoto);
    clearErrors('text');
  }

  function closeComposer(): void {
    releaseDiscardGuard();
    showToast('success', t('places.composer.shared'));
    navigation.goBack();
  }

  const submitMemory = handleSubmit((memory) =>
    mutation.mutate(memory, { onSuccess: closeComposer, onError: showFailure }),
  );

  return (
    <Screen
      header="close"
      title={t('places.composer.title')}
      footer={
        <>
          {failureMessage && <Notice tone="danger" icon="alert-circle" title={failureMessage} />}
          <Button
            label={t('places.composer.submit')}
            isLoading={mutation.isPending}
            onPress={() => void submitMemory()}
          />
        </>
      }
    >
      <Row gap="md">
        <IconDisc {...PLACE_STYLES[place.type]} size={SIZES.button} isSolid isSquare />
        <Column isFlexible>
          <Text variant="title" numberOfLines={2}>
            {getPlaceName(place, locale)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('places.composer.publicNote')}
          </Text>
        </Column>
      </Row>
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('places.composer.label')}
        placeholder={t('places.composer.placeholder')}
        maxLength={maxMemoryLength}
        validate={(text) =>
          text.trim() === '' && !photo ? t('places.composer.required') : undefined
        }
        style={styles.text}
      />
      {photo ? (
        <PhotoAttachment
          uri={photo.uri}
          progress={uploadProgress}
          onRemove={() => setPhoto(null)}
        />
      ) : (
        <Button
          variant="secondary"
          icon="camera-plus-outline"
          label={t('photos.add')}
          onPress={() => void addPhoto()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 148 } });
