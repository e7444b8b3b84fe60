import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { usePhotoUpload } from '../../hooks/photos/usePhotoUpload';
import type { WorldEditor } from '../../hooks/studio/useWorldEditor';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { WorldCover } from '../worlds/WorldCover';

export function CoverField({
  editor: { draft, updateWorld },
}: {
  editor: WorldEditor;
}): ReactElement {
  const { t } = useTranslation();
  const pickPhoto = usePhotoPicker();
  const { upload, progress } = usePhotoUpload();
  const { mutate, isPending } = useMutation({
    mutationFn: upload,
    // The uploaded photo is private until the World is saved with it, so the local file shows.
    onSuccess: ({ id }, { uri }) => updateWorld({ coverPhotoId: id, coverUrl: uri }),
  });
  const hasPhoto = draft.coverPhotoId !== null;

  async function chooseCover(): Promise<void> {
    const photo = await pickPhoto();
    if (photo) mutate(photo);
  }

  return (
    <Column gap="sm">
      <WorldCover world={draft} style={styles.cover} />
      {isPending ? (
        <ProgressBar label={t('studio.cover.uploading')} progress={progress ?? 0} />
      ) : (
        <Row style={styles.actions}>
          <Chip
            isFloating
            icon="camera"
            label={t(hasPhoto ? 'studio.cover.change' : 'studio.cover.add')}
            onPress={() => void chooseCover()}
          />
          {hasPhoto && (
            <IconButton
              variant="glass"
              icon="trash-can-outline"
              label={t('studio.cover.remove')}
              onPress={() => updateWorld({ coverPhotoId: null, coverUrl: null })}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { height: 168, borderRadius: RADII.panel },
  actions: { position: 'absolute', right: SPACING.md, bottom: SPACING.sm },
});
