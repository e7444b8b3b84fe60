import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescribeError } from '../../hooks/studio/useErrorMessages';
import type { WorldEditor } from '../../hooks/studio/useWorldEditor';
import { Notice } from '../common/Notice';

/** Names the first thing that stops a save or publishing, and leads to where it is fixed. */
export function ErrorSummary({ editor }: { editor: WorldEditor }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeError = useDescribeError();
  const { id: worldId, checkpoints } = editor.draft;
  const [error] = editor.errors;
  if (!error) return null;

  const { checkpointId, field } = error;
  if (checkpointId) {
    const order = checkpoints.findIndex(({ id }) => id === checkpointId) + 1;
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        title={t('studio.errors.checkpoint', { order })}
        message={field === 'point' ? describeError(error) : undefined}
        onPress={() => navigation.navigate('CheckpointEditor', { worldId, checkpointId })}
      />
    );
  }
  if (error.code === 'checkpoint_count_invalid') {
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        title={describeError(error)}
        message={t('studio.errors.addCheckpoint')}
        onPress={() => navigation.navigate('CheckpointLocation', { worldId })}
      />
    );
  }
  const isTextField = field === 'title' || field === 'description' || field === 'epilogue';
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={isTextField ? t(`studio.world.${field}`) : describeError(error)}
      message={isTextField ? describeError(error) : undefined}
    />
  );
}
