import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { Glass } from '../common/Glass';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Photo } from './Photo';

interface PhotoAttachmentProps {
  /** A `LocalPhoto`'s URI, or the URL of a photo that is already attached. */
  uri: string;
  /** `usePhotoUpload`'s progress. */
  progress?: number | null;
  onRemove: () => void;
}

/** The photo of a form. */
export function PhotoAttachment({
  uri,
  progress = null,
  onRemove,
}: PhotoAttachmentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Photo uri={uri} style={styles.photo} />
      {progress === null ? (
        <View style={styles.remove}>
          <IconButton icon="close" label={t('photos.remove')} variant="glass" onPress={onRemove} />
        </View>
      ) : (
        <Glass radius={RADII.small} style={styles.progress}>
          <Text variant="captionStrong">{t('photos.uploading')}</Text>
          <ProgressBar label={t('photos.uploading')} progress={progress} />
        </Glass>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 2, borderRadius: RADII.card },
  remove: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  progress: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    gap: SPACING.xs,
    padding: SPACING.md,
  },
});
