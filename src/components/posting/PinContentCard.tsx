import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FONTS, SIZES, SPACING } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { useConfig } from '../../hooks/useConfig';
import type { Pin } from '../../services/api/generated';
import { suggestEventTime } from '../../services/posting/eventTime';
import type { PinFormValues } from '../../services/posting/pinForm';
import { Chip } from '../common/Chip';
import { FormTextField } from '../common/FormTextField';
import { Card, Separator } from '../common/Layout';
import { PhotoAttachment } from '../photos/PhotoAttachment';
import { ChipStrip } from './ChipStrip';
import { CommunityChip } from './CommunityChip';
import { EventTimeField } from './EventTimeField';
import { TitleSuggestions } from './TitleSuggestions';

const DIRTY_OPTIONS = { shouldDirty: true };

interface PinContentCardProps {
  form: UseFormReturn<PinFormValues>;
  /** The posted pin that the form edits. */
  pin?: Pin;
  uploadProgress?: number | null;
}

/** The title, the text, and the optional photo, time and community. */
export function PinContentCard({ form, pin, uploadProgress }: PinContentCardProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const { clock, services } = useRuntime();
  const rules = useConfig().pin;
  const pickPhoto = usePhotoPicker();
  const [category, title, photo, photoUrl, eventAt, communityId] = useWatch({
    control,
    name: ['category', 'title', 'photo', 'photoUrl', 'eventAt', 'communityId'],
  });
  const photoUri = photo ? services.photos.getUri(photo) : photoUrl;
  const isTimeEditable = !pin?.confirmCount;

  async function addPhoto(): Promise<void> {
    const pickedPhoto = await pickPhoto();
    if (pickedPhoto) setValue('photo', pickedPhoto, DIRTY_OPTIONS);
  }

  function removePhoto(): void {
    setValue('photo', null, DIRTY_OPTIONS);
    setValue('photoUrl', null, DIRTY_OPTIONS);
  }

  return (
    <Card gap="xs" style={styles.card}>
      <FormTextField
        control={control}
        name="title"
        label={t('posting.title')}
        placeholder={t('posting.titlePlaceholder')}
        minLength={rules.minTitleLength}
        maxLength={rules.maxTitleLength}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        isBare
        style={styles.title}
      />
      <TitleSuggestions
        category={category}
        title={title}
        onSelect={(suggestion) =>
          setValue('title', suggestion, { ...DIRTY_OPTIONS, shouldValidate: true })
        }
      />
      <Separator />
      <FormTextField
        control={control}
        name="body"
        label={t('posting.body')}
        placeholder={t('posting.bodyPlaceholder')}
        maxLength={rules.maxBodyLength}
        multiline
        isBare
      />
      {isTimeEditable && <EventTimeField form={form} pin={pin} />}
      {photoUri && (
        <PhotoAttachment uri={photoUri} progress={uploadProgress} onRemove={removePhoto} />
      )}
      <ChipStrip>
        {!photoUri && (
          <Chip icon="camera-outline" label={t('posting.photo')} onPress={() => void addPhoto()} />
        )}
        {isTimeEditable && !eventAt && (
          <Chip
            icon="clock-outline"
            label={t('posting.time')}
            onPress={() => setValue('eventAt', suggestEventTime(clock.now()), DIRTY_OPTIONS)}
          />
        )}
        {!pin && (
          <CommunityChip
            communityId={communityId}
            onChange={(id) => setValue('communityId', id, DIRTY_OPTIONS)}
          />
        )}
      </ChipStrip>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  title: { minHeight: SIZES.touchTarget, fontFamily: FONTS.semibold },
});
